import {
  mustBe,
  portSchema,
  readSettings,
  type Settings,
  settingsSchema,
} from '@reforco/server/platform/settings';
import { z } from 'zod';

export const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/reforco_dev';

export const devSchema = z.object({
  DATABASE_URL: settingsSchema.shape.DATABASE_URL.refine(
    (url) => URL.canParse(url) && new URL(url).pathname.length > 1,
    'must be a postgres:// address that names a database',
  ).default(DEFAULT_DATABASE_URL),
  PORT: portSchema.default(3000),
  DEV_CONSOLE_PORT: portSchema.default(3001),
  DEV_APP_PORT: portSchema.default(8081),
  DEV_APP_WORKERS: z.coerce.number(mustBe('a number from 1 up')).int().min(1).default(2),
  /** With `DEV_HOST`, where a phone finds the bank's pages. */
  DEV_BANK_PORT: portSchema.default(3002),
  DEV_HOST: z
    .hostname(mustBe("this machine's address on the network, like 192.168.1.20"))
    .optional(),
  DEV_SEED: z.stringbool('must be 0 or 1').default(true),
});

export type DevSettings = Settings & z.output<typeof devSchema>;

export function consoleUrl({ DEV_CONSOLE_PORT }: Pick<DevSettings, 'DEV_CONSOLE_PORT'>): string {
  return `http://localhost:${DEV_CONSOLE_PORT}`;
}

/** The release's settings, with a local default for each one that a release must be given. */
export function readDevSettings(environment: NodeJS.ProcessEnv, mailboxUrl: string): DevSettings {
  const dev = readSettings(devSchema, environment);
  const appHosts = [dev.DEV_HOST, 'localhost', '127.0.0.1'].filter(Boolean);
  const settings = readSettings(settingsSchema, {
    PUBLIC_URL: `http://${dev.DEV_HOST ?? 'localhost'}:${dev.PORT}`,
    SECRET_KEY: 'a key for development, which guards nothing',
    SMTP_URL: mailboxUrl,
    CONTACT_EMAIL: 'apoio@reforco.test',
    TERMS_URL: `${consoleUrl(dev)}/terms`,
    PRIVACY_URL: `${consoleUrl(dev)}/privacy`,
    WEB_ORIGINS: appHosts.map((host) => `http://${host}:${dev.DEV_APP_PORT}`).join(),
    LOG_LEVEL: 'warn',
    ...Object.fromEntries(Object.entries(environment).filter(([, value]) => value?.trim())),
    DATABASE_URL: dev.DATABASE_URL,
    HOST: dev.DEV_HOST ? '0.0.0.0' : '127.0.0.1',
  });
  return { ...settings, ...dev };
}
