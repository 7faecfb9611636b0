import {
  portSchema,
  readSettings,
  type Settings,
  settingsSchema,
} from '@reforco/server/platform/settings';
import { z } from 'zod';

export const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/reforco_dev';

const devSchema = z.object({
  PORT: portSchema.default(3000),
  DEV_CONSOLE_PORT: portSchema.default(3001),
  DEV_APP_PORT: portSchema.default(8081),
  DEV_HOST: z.string().optional(),
  DEV_SEED: z.stringbool('must be 0 or 1').default(true),
});

export type DevSettings = Settings & z.output<typeof devSchema>;

/** The release's settings, with a local default for each one that a release must be given. */
export function readDevSettings(environment: NodeJS.ProcessEnv, mailboxUrl: string): DevSettings {
  const dev = readSettings(devSchema, environment);
  const consoleUrl = `http://localhost:${dev.DEV_CONSOLE_PORT}`;
  const appHosts = ['localhost', '127.0.0.1', dev.DEV_HOST].filter(Boolean);
  const settings = readSettings(settingsSchema, {
    DATABASE_URL: DEFAULT_DATABASE_URL,
    PUBLIC_URL: `http://${dev.DEV_HOST ?? 'localhost'}:${dev.PORT}`,
    SECRET_KEY: 'a key for development, which guards nothing',
    SMTP_URL: mailboxUrl,
    CONTACT_EMAIL: 'apoio@reforco.test',
    TERMS_URL: `${consoleUrl}/terms`,
    PRIVACY_URL: `${consoleUrl}/privacy`,
    WEB_ORIGINS: appHosts.map((host) => `http://${host}:${dev.DEV_APP_PORT}`).join(),
    LOG_LEVEL: 'warn',
    ...environment,
    HOST: dev.DEV_HOST ? '0.0.0.0' : '127.0.0.1',
  });
  return { ...settings, ...dev };
}
