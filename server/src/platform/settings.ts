import { z } from 'zod';

export const mustBe = (what: string) => ({
  error: ({ input }: { input: unknown }): string =>
    input === undefined ? `is not set (${what})` : `must be ${what}`,
});

const commaList = <Item extends z.ZodType<string, string>>(item: Item) =>
  z
    .string()
    .transform((text) =>
      text
        .split(',')
        .map((part) => part.trim())
        .filter(Boolean),
    )
    .pipe(z.array(item))
    .default([]);

export const portSchema = z.coerce.number(mustBe('a port number')).int().min(0).max(65_535);

const webAddress = z.url({ protocol: /^https?$/, ...mustBe('an http(s) address') });

export const settingsSchema = z.object({
  DATABASE_URL: z.string(mustBe('a postgres:// address')).regex(/^postgres(ql)?:\/\//),
  DATABASE_CONNECTIONS: z.coerce.number(mustBe('a number from 4 up')).int().min(4).default(20),
  HOST: z.string().default('0.0.0.0'),
  PORT: portSchema.default(3000),
  PUBLIC_URL: webAddress.transform((url) => url.replace(/\/+$/, '')),
  SECRET_KEY: z.string(mustBe('at least 32 random characters')).min(32),
  SMTP_URL: z.url({ protocol: /^smtps?$/, ...mustBe('an smtp:// or smtps:// address') }),
  CONTACT_EMAIL: z.email(mustBe('an e-mail address')),
  TERMS_URL: webAddress,
  PRIVACY_URL: webAddress,
  TLS_CERT_FILE: z.string().optional(),
  TLS_KEY_FILE: z.string().optional(),
  TRUSTED_PROXIES: commaList(
    z.union(
      [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
      mustBe('IP addresses or ranges, with commas between'),
    ),
  ),
  GEOCODER_URL: webAddress.optional(),
  METRICS_PORT: portSchema.optional(),
  LOG_LEVEL: z
    .enum(
      ['debug', 'info', 'warn', 'error', 'silent'],
      mustBe('debug, info, warn, error or silent'),
    )
    .default('info'),
  APP_ID: z.string().default('pt.reforco.app'),
  APPLE_TEAM_ID: z.string().optional(),
  ANDROID_CERT_SHA256: commaList(
    z.string(mustBe('SHA-256 fingerprints like AB:CD:…')).regex(/^([\da-f]{2}:){31}[\da-f]{2}$/i),
  ),
  APP_STORE_URL: webAddress.optional(),
  PLAY_STORE_URL: webAddress.optional(),
  WEB_ORIGINS: commaList(webAddress),
});

export type Settings = z.output<typeof settingsSchema>;
export const SETTINGS = Symbol('settings');

/** A reason not to start that the operator can fix. Its message is one line. */
export class StartError extends Error {}

export function readSettings<Schema extends z.ZodType>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): z.output<Schema> {
  const filledIn = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const result = schema.safeParse(Object.fromEntries(filledIn));
  if (result.success) return result.data;
  throw new StartError(
    result.error.issues.map(({ path, message }) => `${String(path[0])} ${message}`).join('; '),
  );
}
