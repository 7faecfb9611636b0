import {
  type DynamicModule,
  Module,
  type OnApplicationShutdown,
  StandardSchemaSerializerInterceptor,
  type ValueProvider,
} from '@nestjs/common';
import { APP_FILTER, APP_INTERCEPTOR } from '@nestjs/core';
import { Pool } from 'pg';
import { createDatabase, Database } from './database/database';
import { ErrorFilter } from './http/error.filter';
import { RateLimits } from './http/rate-limits';
import { ServiceController } from './http/service.controller';
import { Submissions } from './http/submissions';
import { Jobs } from './jobs/jobs';
import { Sweeper } from './jobs/sweeper';
import { KeyedHash } from './keyed-hash';
import { Outbox } from './mail/outbox';
import { Metrics } from './monitoring/metrics';

const services = [
  { provide: Database, useFactory: createDatabase, inject: [Pool] },
  Jobs,
  KeyedHash,
  Metrics,
  Outbox,
  RateLimits,
  Submissions,
  Sweeper,
];

@Module({
  controllers: [ServiceController],
  providers: [
    ...services,
    { provide: APP_FILTER, useClass: ErrorFilter },
    { provide: APP_INTERCEPTOR, useClass: StandardSchemaSerializerInterceptor },
  ],
  exports: services,
})
export class PlatformModule implements OnApplicationShutdown {
  /** Makes the platform, and what the entry point hands in, available to every module. */
  static with(handedIn: ValueProvider[]): DynamicModule {
    return { module: PlatformModule, global: true, providers: handedIn, exports: handedIn };
  }

  constructor(private readonly pool: Pool) {}

  async onApplicationShutdown(): Promise<void> {
    await this.pool.end();
  }
}
