import { type ChildProcess, spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { setTimeout } from 'node:timers/promises';
import { consoleUrl, type DevSettings } from './settings';

const devApp = new URL('../app/', import.meta.url);

/** Needs no network and no terminal. */
function spawnExpo(settings: DevSettings): ChildProcess {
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

/** Serves the app's dev entry, and resolves once it answers. Expo and the rest stop together. */
export async function startExpo(settings: DevSettings, stop: AbortController): Promise<void> {
  const expo = spawnExpo(settings);
  stop.signal.addEventListener('abort', () => expo.kill());
  process.on('exit', () => expo.kill());
  expo.on('exit', (code) => {
    if (!stop.signal.aborted) process.exitCode = code ?? 1;
    stop.abort();
  });
  const status = `http://localhost:${settings.DEV_APP_PORT}/status`;
  while (!stop.signal.aborted && !(await fetch(status).catch(() => null))) await setTimeout(100);
}
