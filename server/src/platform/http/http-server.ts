import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import { FastifyAdapter, type NestFastifyApplication } from '@nestjs/platform-fastify';
import { limits, MINUTE_MS, routes, SECOND_MS, SERVER_TIME_HEADER } from '@reforco/contract';
import { type FastifyInstance, LogController } from 'fastify';
import { Clock } from '../clock';
import type { Log } from '../monitoring/log';
import { Metrics } from '../monitoring/metrics';
import { type Settings, StartError } from '../settings';
import { answerWithError } from './error.filter';
import { acceptJsonBodies } from './json-body';
import { Refusal } from './refusal';

const LARGEST_BODY_BYTES = 128 * 1024;

export type AddressCheck = (address: string) => boolean;

function readPem(settings: Settings, name: 'TLS_CERT_FILE' | 'TLS_KEY_FILE'): Buffer {
  try {
    return readFileSync(settings[name] ?? '');
  } catch {
    throw new StartError(`${name} must name a readable PEM file`);
  }
}

export function createHttpAdapter(settings: Settings, log: Log): FastifyAdapter {
  const servesTls = settings.TLS_CERT_FILE ?? settings.TLS_KEY_FILE;
  return new FastifyAdapter({
    ...(servesTls && {
      https: { cert: readPem(settings, 'TLS_CERT_FILE'), key: readPem(settings, 'TLS_KEY_FILE') },
    }),
    trustProxy: settings.TRUSTED_PROXIES.length > 0 && settings.TRUSTED_PROXIES,
    bodyLimit: LARGEST_BODY_BYTES,
    requestTimeout: 2 * MINUTE_MS,
    loggerInstance: log,
    // Fastify's own lines hold the URL, and with it homes, addresses and callback secrets.
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    frameworkErrors: answerWithError,
  });
}

function admitRequests(server: FastifyInstance, clock: Clock, mayUsePlainHttp: AddressCheck): void {
  server.addHook('onRequest', (request, reply, done) => {
    void reply.headers({
      [SERVER_TIME_HEADER]: clock.now().toISOString(),
      'x-request-id': request.id,
      'cache-control': 'no-store',
    });
    const isPrivate = request.protocol === 'https' || mayUsePlainHttp(request.ip);
    done(isPrivate ? undefined : new Refusal('https_required'));
  });
}

function recordResponses(server: FastifyInstance, metrics: Metrics): void {
  server.addHook('onResponse', (request, reply, done) => {
    const labels = {
      method: request.method,
      route: request.routeOptions.url ?? 'unknown',
      status: reply.statusCode,
    };
    metrics.requestSeconds.observe(labels, reply.elapsedTime / SECOND_MS);
    // Each open app polls every 15 s, which would flood the log at info level.
    const isPoll = labels.route === routes.notifications.path && labels.status === 200;
    const level = isPoll ? 'debug' : 'info';
    request.log[level]({ ...labels, ms: Math.round(reply.elapsedTime) }, 'request completed');
    done();
  });
}

export async function configureHttp(
  app: NestFastifyApplication,
  settings: Settings,
  mayUsePlainHttp: AddressCheck,
): Promise<void> {
  const server = app.getHttpAdapter().getInstance();
  await app.register(helmet, {
    crossOriginResourcePolicy: { policy: 'same-site' },
    // Every response would carry these three, which only discontinued browsers and plug-ins read.
    xDownloadOptions: false,
    xPermittedCrossDomainPolicies: false,
    xXssProtection: false,
  });
  await app.register(multipart, { limits: { fileSize: limits.photoBytes, files: 1, fields: 4 } });
  if (settings.WEB_ORIGINS.length > 0) {
    app.enableCors({
      origin: settings.WEB_ORIGINS,
      methods: '*',
      exposedHeaders: '*',
      maxAge: 7200,
    });
  }
  acceptJsonBodies(app);
  admitRequests(server, app.get(Clock), mayUsePlainHttp);
  recordResponses(server, app.get(Metrics));
}
