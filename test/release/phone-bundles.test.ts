import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { minify } from 'vite';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { expo } from '../support/processes';

// Metro's minifier is slow, so the size test uses Vite's instead.
const EXPORT_OPTIONS = ['--no-bytecode', '--no-minify', '--source-maps'];

const outputDirectory = mkdtempSync(join(tmpdir(), 'reforco-bundles-'));
const readOutputFile = (path: string) => readFileSync(join(outputDirectory, path), 'utf8');

beforeAll(async () => {
  await expo('app', ['export', ...EXPORT_OPTIONS, '--output-dir', outputDirectory], {
    EXPO_PUBLIC_API_URL: 'https://api.example.pt',
  });
}, 600_000);

afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe.each(['ios', 'android'])('the release bundle for %s', (platform) => {
  const readMetadata = () => JSON.parse(readOutputFile('metadata.json')).fileMetadata[platform];

  test('has the real adapters, and nothing from dev/ or test/', () => {
    const { bundle } = readMetadata();
    const { sources } = JSON.parse(readOutputFile(`${bundle}.map`));
    const projectSources = sources.filter((path) => !path.includes('node_modules'));
    expect(projectSources).toContain('/app/src/adapters/secure-token-store.ts');
    expect(projectSources.filter((path) => /(^|\/)(dev|test|bench|server)\//.test(path))).toEqual(
      [],
    );
    expect(readOutputFile(bundle)).not.toMatch(/reforco\.test|leaflet/);
  });

  test('is under 6 MB when minified', async () => {
    const { code, errors } = await minify('bundle.js', readOutputFile(readMetadata().bundle));
    expect(errors).toEqual([]);
    expect(Buffer.byteLength(code)).toBeLessThan(6_000_000);
  });

  test('has four weights of Inter and one icon font', () => {
    expect(readMetadata().assets.filter(({ ext }) => ext === 'ttf')).toHaveLength(5);
  });
});
