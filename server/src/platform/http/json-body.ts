import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import type { RawServerDefault } from 'fastify';
import { Refusal } from './refusal';

const DEEPEST_NESTING = 16;

function isDeeperThan(levels: number, value: unknown): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return levels === 0 || Object.values(value).some((inner) => isDeeperThan(levels - 1, inner));
}

/** Fastify's own parser, but taking an empty body, which clients send for a bare action, and limiting depth. */
export function acceptJsonBodies(app: NestFastifyApplication): void {
  const parse = app.getHttpAdapter().getInstance().getDefaultJsonParser('error', 'error');
  app.useBodyParser<RawServerDefault>('application/json', {}, (request, body, done) => {
    if (body.length === 0) return done(null, undefined);
    void parse(request, body.toString(), (error, parsed) =>
      done(isDeeperThan(DEEPEST_NESTING, parsed) ? new Refusal('too_large') : error, parsed),
    );
  });
}
