import { preview } from 'vite';
import { inCheckout } from '../../support/processes';

/** Serves the exported app, with its API under /api. */
export function serveApp(port: number, apiUrl: string) {
  return preview({
    configFile: false,
    logLevel: 'silent',
    root: inCheckout('dev/app'),
    preview: {
      host: '127.0.0.1',
      port,
      strictPort: true,
      proxy: { '/api': { target: apiUrl, rewrite: (path) => path.slice('/api'.length) } },
    },
  });
}
