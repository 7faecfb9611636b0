import { type ChildProcess, spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { consoleUrl, type DevSettings } from './settings';

const devApp = new URL('../app/', import.meta.url);

/** Serves the app's dev entry, with no need of a network or a terminal. */
export function startExpo(settings: DevSettings): ChildProcess {
  const { DEV_HOST, DEV_APP_PORT, DEV_APP_WORKERS, PUBLIC_URL } = settings;
  const command = [
    createRequire(devApp).resolve('expo/bin/cli'),
    'start',
    `--host=${DEV_HOST ? 'lan' : 'localhost'}`,
    `--port=${DEV_APP_PORT}`,
    `--max-workers=${DEV_APP_WORKERS}`,
  ];
  return spawn(process.execPath, command, {
    cwd: devApp,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      ...process.env,
      BROWSER: 'none',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_PUBLIC_API_URL: PUBLIC_URL,
      EXPO_PUBLIC_DEV_CONSOLE_URL: consoleUrl(settings),
      REACT_NATIVE_PACKAGER_HOSTNAME: DEV_HOST,
    },
  });
}
