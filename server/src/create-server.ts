import 'reflect-metadata';
import { Module } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { Pool } from 'pg';
import { MatchingModule } from './matching/matching.module';
import { MoneyModule } from './money/money.module';
import { PaymentProvider } from './money/provider/payment-provider';
import { openDatabase } from './open-database';
import { PeopleModule } from './people/people.module';
import { Clock } from './platform/clock';
import { explainTakenPort } from './platform/command';
import { type AddressCheck, configureHttp, createHttpAdapter } from './platform/http/http-server';
import { Mailer } from './platform/mail/mailer';
import { LOG, type Log } from './platform/monitoring/log';
import { PlatformModule } from './platform/platform.module';
import { SETTINGS, type Settings } from './platform/settings';
import { TrustModule } from './trust/trust.module';
import { ViewsModule } from './views/views.module';

export interface Adapters {
  clock: Clock;
  log: Log;
  mailer: Mailer;
  mayUsePlainHttp: AddressCheck;
  provider: PaymentProvider;
}

export type Server = NestFastifyApplication;

@Module({ imports: [PeopleModule, MatchingModule, MoneyModule, TrustModule, ViewsModule] })
class ServerModule {}

/** Migrates the database, then starts the API, the job worker and the sweeper. */
export async function createServer(settings: Settings, adapters: Adapters): Promise<Server> {
  const http = createHttpAdapter(settings, adapters.log);
  const platform = PlatformModule.with([
    { provide: SETTINGS, useValue: settings },
    { provide: Pool, useValue: await openDatabase(settings, adapters.log) },
    { provide: Clock, useValue: adapters.clock },
    { provide: LOG, useValue: adapters.log },
    { provide: Mailer, useValue: adapters.mailer },
    { provide: PaymentProvider, useValue: adapters.provider },
  ]);
  const server = await NestFactory.create<Server>(
    { module: ServerModule, imports: [platform] },
    http,
    { logger: false, abortOnError: false, rawBody: true },
  );
  await configureHttp(server, settings, adapters.mayUsePlainHttp);
  await server.listen(settings.PORT, settings.HOST).catch(explainTakenPort('PORT', settings.PORT));
  return server;
}
