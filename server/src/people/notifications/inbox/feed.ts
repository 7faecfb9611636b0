import { EventEmitter, once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { Inject, Injectable, type OnModuleDestroy, type OnModuleInit } from '@nestjs/common';
import { SECOND_MS } from '@reforco/contract';
import { sql } from 'drizzle-orm';
import { Pool } from 'pg';
import { Database, wrapConnection, onlyRow } from '../../../platform/database/database';
import { LOG, type Log } from '../../../platform/monitoring/log';
import { type AlertRow, alerts, notices, wakes } from '../notifications.tables';
import { within } from './entries';
import { head } from './head';

const RECONNECT_AFTER_MS = SECOND_MS / 2;

export interface News {
  /** The users who got a notice or a wake. */
  addressed: string[];
  alerts: AlertRow[];
}

/**
 * Follows what every process writes, on one connection. NOTIFY only says when to look: the rows say
 * what happened, so a lost connection delays news and loses none.
 */
@Injectable()
export class Feed extends EventEmitter<{ news: [News] }> implements OnModuleInit, OnModuleDestroy {
  private seenThrough = 0;
  private following?: Promise<void>;
  private readonly stopping = new AbortController();

  constructor(
    private readonly pool: Pool,
    private readonly db: Database,
    @Inject(LOG) private readonly log: Log,
  ) {
    super();
  }

  async onModuleInit(): Promise<void> {
    const { rows } = await this.db.execute<{ head: string }>(sql`select ${head} as head`);
    this.seenThrough = Number(onlyRow(rows).head);
    this.following = this.follow(this.stopping.signal);
  }

  async onModuleDestroy(): Promise<void> {
    this.stopping.abort();
    await this.following;
  }

  private async follow(signal: AbortSignal): Promise<void> {
    while (!signal.aborted) {
      try {
        await this.listen(signal);
      } catch (err) {
        if (signal.aborted) return;
        this.log.warn({ err }, 'listening for news failed');
        await setTimeout(RECONNECT_AFTER_MS);
      }
    }
  }

  /** Reads on the connection that listens, so that news never queues behind requests. */
  private async listen(signal: AbortSignal): Promise<void> {
    const client = await this.pool.connect();
    try {
      const db = wrapConnection(client);
      await client.query("set application_name = 'inbox feed'; listen inbox");
      while (!signal.aborted)
        await Promise.all([once(client, 'notification', { signal }), this.catchUp(db)]);
    } finally {
      client.release(true);
    }
  }

  private async catchUp(db: Database): Promise<void> {
    const after = this.seenThrough;
    const { rows } = await db.execute<{ head: string; addressed: string[] }>(
      sql`select ${head} as head, array(
        select ${notices.userId} from ${notices} where ${notices.seq} > ${after} union
        select ${wakes.userId} from ${wakes} where ${wakes.seq} > ${after}) as addressed`,
    );
    const now = onlyRow(rows);
    const through = Number(now.head);
    const published = await db.select().from(alerts).where(within(alerts.seq, { after, through }));
    this.seenThrough = through;
    this.emit('news', { addressed: now.addressed, alerts: published });
  }
}
