import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { waitUntil } from './wait-until';

export const inCheckout = (path: string) =>
  fileURLToPath(new URL(`../../${path}`, import.meta.url));

export const run = promisify(execFile);

/** Node's arguments for running a TypeScript entry point of this checkout. */
export const fromSource = (entry: string) => ['--import', '@swc-node/register/esm-register', entry];

export function startNode(args: string[], environment: NodeJS.ProcessEnv, cwd = inCheckout('')) {
  const child = spawn(process.execPath, args, { cwd, env: { ...process.env, ...environment } });
  const exited = once(child, 'close').then(([code]) => code as number | null);
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  return {
    pid: child.pid!,
    signal: (signal: NodeJS.Signals) => child.kill(signal),
    exited,
    output: () => output,
    /** Resolves once `probe` does, and fails with the process's output if it ends first. */
    async ready(probe: () => Promise<unknown>) {
      await waitUntil(async () => child.exitCode !== null || (await probe()), {
        timeoutMs: 90_000,
      });
      if (child.exitCode !== null) throw new Error(`The process ended early:\n${output}`);
    },
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}

/** Runs Expo's command line in a workspace, with no network. */
export function expo(workspace: string, args: string[], environment: NodeJS.ProcessEnv) {
  return run(process.execPath, [inCheckout('node_modules/expo/bin/cli'), ...args], {
    cwd: inCheckout(workspace),
    env: {
      ...process.env,
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      ...environment,
    },
  });
}
