import { defineConfig } from 'rolldown';
import manifest from './package.json' with { type: 'json' };

export default defineConfig({
  input: ['src/main.ts', 'src/admin.ts'],
  platform: 'node',
  // Only the contract is inlined, so the build needs no other workspace.
  external: Object.keys(manifest.dependencies).map((name) => new RegExp(`^${name}(/|$)`)),
  output: { dir: 'dist', cleanDir: true, sourcemap: true },
});
