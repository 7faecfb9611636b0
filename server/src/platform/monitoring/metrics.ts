import {
  Inject,
  Injectable,
  type OnApplicationBootstrap,
  type OnModuleDestroy,
} from '@nestjs/common';
import { fastify } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import { explainTakenPort } from '../command';
import { SETTINGS, type Settings } from '../settings';

/** Prometheus metrics, on a loopback port of their own so that the API never shows them. */
@Injectable()
export class Metrics implements OnApplicationBootstrap, OnModuleDestroy {
  private readonly registry = new Registry();
  private readonly server = fastify();

  readonly requestSeconds = new Histogram({
    name: 'reforco_request_seconds',
    help: 'Time to answer a request',
    labelNames: ['method', 'route', 'status'],
    registers: [this.registry],
  });

  constructor(@Inject(SETTINGS) private readonly settings: Settings) {}

  /** A figure that is read each time the metrics are. */
  gauge(name: string, help: string, read: () => Promise<number> | number): void {
    const gauge: Gauge = new Gauge({
      name: `reforco_${name}`,
      help,
      registers: [this.registry],
      collect: async () => gauge.set(await read()),
    });
  }

  async onApplicationBootstrap(): Promise<void> {
    const port = this.settings.METRICS_PORT;
    if (port === undefined) return;
    collectDefaultMetrics({ register: this.registry });
    this.server.get('/metrics', async (_, reply) =>
      reply.type(this.registry.contentType).send(await this.registry.metrics()),
    );
    await this.server
      .listen({ host: '127.0.0.1', port })
      .catch(explainTakenPort('METRICS_PORT', port));
  }

  async onModuleDestroy(): Promise<void> {
    await this.server.close();
  }
}
