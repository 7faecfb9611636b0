import { runCommand } from '@reforco/server/platform/command';
import { startStack } from './stack';

await runCommand(async () => {
  const { settings } = await startStack(process.env);
  console.log(
    `API      ${settings.PUBLIC_URL}\nConsole  http://localhost:${settings.DEV_CONSOLE_PORT}`,
  );
});
