import { runCommand } from '@reforco/server/platform/command';
import { readSettings } from '@reforco/server/platform/settings';
import { databaseName } from './database';
import { emptyDatabase } from './own-database';
import { devSchema } from './settings';

await runCommand(async () => {
  const { DATABASE_URL } = readSettings(devSchema, process.env);
  await emptyDatabase(DATABASE_URL);
  console.log(`Emptied "${databaseName(DATABASE_URL)}". The next start seeds it again.`);
});
