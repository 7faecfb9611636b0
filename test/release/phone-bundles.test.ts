import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { expo } from '../support/processes';

const folder = mkdtempSync(join(tmpdir(), 'reforco-bundles-'));
const read = (path: string) => readFileSync(join(folder, path), 'utf8');

beforeAll(async () => {
  await expo('app', ['export', '--no-bytecode', '--source-maps', '--output-dir', folder], {
    EXPO_PUBLIC_API_URL: 'https://api.example.pt',
  });
}, 600_000);

afterAll(() => rmSync(folder, { recursive: true }));

describe.each(['ios', 'android'])('the release bundle for %s', (platform) => {
  const exported = () => JSON.parse(read('metadata.json')).fileMetadata[platform];

  test('holds the real adapters, and nothing from dev/ or test/', () => {
    const { sources } = JSON.parse(read(`${exported().bundle}.map`));
    const ours = sources.filter((path) => !path.includes('node_modules'));
    expect(ours).toContain('/app/src/adapters/secure-token-store.ts');
    expect(ours.filter((path) => /(^|\/)(dev|test|bench|server)\//.test(path))).toEqual([]);
    expect(read(exported().bundle)).not.toMatch(/reforco\.test|leaflet/);
  });

  test('is under 6 MB, with four weights of Inter and one icon font', () => {
    const { bundle, assets } = exported();
    expect(statSync(join(folder, bundle)).size).toBeLessThan(6_000_000);
    expect(assets.filter(({ ext }) => ext === 'ttf')).toHaveLength(5);
  });
});
