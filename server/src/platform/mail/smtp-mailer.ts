import { SECOND_MS } from '@reforco/contract';
import { createTransport } from 'nodemailer';
import { isLoopback } from '../loopback';
import type { Settings } from '../settings';
import type { Mailer } from './mailer';

/** One connection for each mail, so that a sign-in code never waits behind others. */
export function smtpMailer({
  SMTP_URL,
  CONTACT_EMAIL,
}: Pick<Settings, 'SMTP_URL' | 'CONTACT_EMAIL'>): Mailer {
  const transport = createTransport(
    {
      url: SMTP_URL,
      requireTLS: !isLoopback(new URL(SMTP_URL).hostname),
      connectionTimeout: 5 * SECOND_MS,
      greetingTimeout: 10 * SECOND_MS,
      socketTimeout: 30 * SECOND_MS,
    },
    { from: { name: 'Reforço', address: CONTACT_EMAIL } },
  );
  return {
    async send(mail) {
      await transport.sendMail(mail);
    },
  };
}
