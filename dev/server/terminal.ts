import { people, support } from '../seed/people';
import { type ReceivedMail, signInCodeIn } from './mailbox';
import { consoleUrl, type DevSettings } from './settings';

export function printWelcome(settings: DevSettings, withApp: boolean): void {
  const { DEV_HOST, DEV_APP_PORT, DEV_SEED, PUBLIC_URL } = settings;
  const logins = DEV_SEED ? [people.rui, people.tiago, people.beatriz, support] : [support];
  console.log();
  if (withApp) console.log(`App      http://localhost:${DEV_APP_PORT}`);
  if (withApp && DEV_HOST) console.log(`Phone    exp://${DEV_HOST}:${DEV_APP_PORT}`);
  console.log(`Console  ${consoleUrl(settings)}\nAPI      ${PUBLIC_URL}\n`);
  console.log('Sign up with any address, or use a test login. Codes show here and in the console.');
  for (const { email, note } of logins) console.log(`  ${email.padEnd(22)}${note}`);
}

export function printCode(mail: ReceivedMail): void {
  const code = signInCodeIn(mail);
  if (code) console.log(`Code for ${mail.to}: ${code}`);
}
