import { availableParallelism } from 'node:os';
import { expo } from '../../support/processes';

/** Bundles the dev entry once for every worker. `REUSE_EXPORT=1` keeps the last bundle. */
export default async function exportApp() {
  if (process.env.REUSE_EXPORT) return;
  await expo(
    'dev/app',
    ['export', '--platform', 'web', '--max-workers', String(availableParallelism())],
    {
      EXPO_PUBLIC_API_URL: '/api',
      EXPO_PUBLIC_DEV_CONSOLE_URL: '/console',
    },
  );
}
