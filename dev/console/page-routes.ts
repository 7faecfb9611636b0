import { createReadStream } from 'node:fs';
import { createRequire } from 'node:module';
import { palette } from '@reforco/contract';
import type { FastifyInstance } from 'fastify';

const { resolve } = createRequire(import.meta.url);

const HTML = 'text/html; charset=utf-8';
const inter = (weight: string): string => `@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`;

const files: [url: string, type: string, source: string][] = [
  ['/', HTML, './page/index.html'],
  ['/terms', HTML, './page/legal.html'],
  ['/privacy', HTML, './page/legal.html'],
  ['/page/base.css', 'text/css', './page/base.css'],
  ['/page/console.css', 'text/css', './page/console.css'],
  ['/page/icon.png', 'image/png', '../../app/assets/icon.png'],
  ['/page/regular.ttf', 'font/ttf', inter('400Regular')],
  ['/page/semibold.ttf', 'font/ttf', inter('600SemiBold')],
  ['/page/heavy.ttf', 'font/ttf', inter('800ExtraBold')],
];

const colours = Object.entries(palette).map(([name, colour]) => `--${name}: ${colour};`);

/** Takes a fraction of a second, so each load has the page's latest source. */
async function bundlePage(): Promise<string> {
  const { build } = await import('rolldown');
  const { output } = await build({
    input: resolve('./page/main.tsx'),
    write: false,
    checks: { moduleLevelDirective: false },
  });
  return output[0].code;
}

export async function pageRoutes(site: FastifyInstance): Promise<void> {
  for (const [url, type, source] of files)
    site.get(url, (_, reply) => reply.type(type).send(createReadStream(resolve(source))));
  site.get('/page/colours.css', (_, reply) =>
    reply.type('text/css').send(`:root { ${colours.join(' ')} }`),
  );
  site.get('/page/main.js', async (_, reply) =>
    reply.type('text/javascript').send(await bundlePage()),
  );
}
