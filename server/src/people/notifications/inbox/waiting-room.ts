import { Injectable, type OnModuleDestroy } from '@nestjs/common';
import { type Language, MOST_WAITING_POLLS } from '@reforco/contract';
import { Refusal } from '../../../platform/http/refusal';
import { Metrics } from '../../../platform/monitoring/metrics';
import type { AlertRow } from '../notifications.tables';
import { type Words, formatNotification } from '../wording';
import { Feed, type News } from './feed';

/** Worded once, however many athletes it goes to. */
export interface FreshAlert extends AlertRow {
  read: false;
  words: Record<Language, Words>;
}

/** One held poll. It gathers news from the moment it enters, so none slips by while it reads. */
export class Waiter {
  alerts: FreshAlert[] = [];
  addressed = false;
  released = false;
  private resolveWait?: () => void;

  async waitForEvents(): Promise<void> {
    if (this.released || this.addressed || this.alerts.length > 0) return;
    await new Promise<void>((resolve) => (this.resolveWait = resolve));
  }

  addEvents(alerts: FreshAlert[], addressed: boolean): void {
    this.alerts = this.alerts.concat(alerts);
    this.addressed ||= addressed;
  }

  wake(): void {
    this.resolveWait?.();
  }

  readonly release = (): void => {
    this.released = true;
    this.wake();
  };
}

/**
 * Wakes one waiter per microtask. Woken all at once, none would respond until all were serialized.
 * Yielding to the event loop would put the first clients' next requests ahead of the remaining waiters.
 */
async function wakeInSequence(waiters: Waiter[]): Promise<void> {
  for (const waiter of waiters) {
    waiter.wake();
    await Promise.resolve();
  }
}

/** The polls that this process holds. */
@Injectable()
export class WaitingRoom implements OnModuleDestroy {
  private readonly waiters = new Map<string, Set<Waiter>>();
  private closed = false;

  constructor(feed: Feed, metrics: Metrics) {
    feed.on('news', (news) => this.dispatchEvents(news));
    metrics.gauge('waiting_polls', 'Polls held open for news', () => this.size);
  }

  get size(): number {
    return [...this.waiters.values()].reduce((sum, own) => sum + own.size, 0);
  }

  /** The limit guards this process's memory, so it is counted here and costs no query. */
  enter(userId: string): Waiter {
    const own = this.waiters.get(userId) ?? new Set();
    if (own.size >= MOST_WAITING_POLLS)
      throw new Refusal('too_many_polls', { retryAfterSeconds: 5 });
    const waiter = new Waiter();
    this.waiters.set(userId, own.add(waiter));
    if (this.closed) waiter.release();
    return waiter;
  }

  leave(userId: string, waiter: Waiter): void {
    const own = this.waiters.get(userId);
    own?.delete(waiter);
    if (own?.size === 0) this.waiters.delete(userId);
  }

  onModuleDestroy(): void {
    this.closed = true;
    this.waiters.forEach((own) => own.forEach((waiter) => waiter.release()));
  }

  private dispatchEvents(news: News): void {
    const addressed = new Set(news.addressed);
    const alerts = news.alerts.map((alert): FreshAlert => ({
      ...alert,
      read: false,
      words: { en: formatNotification(alert, 'en'), pt: formatNotification(alert, 'pt') },
    }));
    const userIds = alerts.length > 0 ? this.waiters.keys() : addressed;
    const affectedWaiters: Waiter[] = [];
    for (const userId of userIds) {
      for (const waiter of this.waiters.get(userId) ?? []) {
        waiter.addEvents(alerts, addressed.has(userId));
        affectedWaiters.push(waiter);
      }
    }
    void wakeInSequence(affectedWaiters);
  }
}
