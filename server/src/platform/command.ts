import { existsSync } from 'node:fs';
import { StartError } from './settings';

/** Runs an entry point with `.env` loaded, ending in one line if it cannot start. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  if (existsSync('.env')) process.loadEnvFile();
  try {
    await command();
  } catch (error) {
    if (!(error instanceof StartError)) throw error;
    process.stderr.write(`${error.message}\n`);
    process.exit(1);
  }
}

/** Names the setting to change when a port is taken. */
export function explainTakenPort(
  setting: string,
  port: number,
): (error: NodeJS.ErrnoException) => never {
  return (error) => {
    throw error.code === 'EADDRINUSE'
      ? new StartError(`Port ${port} is taken: set ${setting} to a free one.`)
      : error;
  };
}
