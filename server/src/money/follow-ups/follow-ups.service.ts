import { Inject, Injectable } from '@nestjs/common';
import { and, eq, lte, type SQL, sql } from 'drizzle-orm';
import { Clock } from '../../platform/clock';
import { Database, onlyRow, type Transaction } from '../../platform/database/database';
import { type Enqueue, Jobs } from '../../platform/jobs/jobs';
import { Sweeper } from '../../platform/jobs/sweeper';
import { LOG, type Log } from '../../platform/monitoring/log';
import type { CallbackSubject as Subject } from '../provider/payment-provider';
import { type FollowUpRow, followUps, type Stage } from './follow-ups.tables';
import { isOver, nextAsk } from './pacing';

export interface Inquiry extends FollowUpRow {
  startedAt: Date;
}

/** Reads one thing from the provider, applies the answer, and says where the thing then stands. */
type Inquirer = (inquiry: Inquiry) => Promise<Stage>;

export function about({ kind, id }: Subject): SQL | undefined {
  return and(eq(followUps.id, id), eq(followUps.kind, kind));
}

/** Keeps asking the provider until each thing is settled. Callbacks and jobs only bring that forward. */
@Injectable()
export class FollowUpsService {
  private readonly inquirers = new Map<Subject['kind'], Inquirer>();
  private readonly enqueue: Enqueue<Subject>;

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    @Inject(LOG) private readonly log: Log,
    jobs: Jobs,
    sweeper: Sweeper,
  ) {
    this.enqueue = jobs.define('ask_provider', async (subject: Subject) => {
      await this.askNow(subject);
    });
    sweeper.addForEach(
      'ask the provider again',
      (reader, now) => reader.select().from(followUps).where(lte(followUps.dueAt, now)),
      (followUp) => this.queueIfDue(followUp),
    );
  }

  /** Call from a constructor. */
  define(kind: Subject['kind'], inquirer: Inquirer): void {
    this.inquirers.set(kind, inquirer);
  }

  /** Commits with the row that it is about, so a crash at any later moment only delays it. */
  async open(tx: Transaction, subject: Subject, stage: Stage = 'pending'): Promise<void> {
    const now = this.clock.now();
    const fresh = { stage, stageSince: now, dueAt: nextAsk({ stage, stageSince: now }, now) };
    await tx
      .insert(followUps)
      .values({ ...subject, ...fresh })
      .onConflictDoUpdate({ target: [followUps.id, followUps.kind], set: fresh });
  }

  /** Asks in the background. A subject that we never opened is ignored. */
  async askSoon(tx: Transaction | Database, subject: Subject): Promise<void> {
    if (await this.bringForward(tx, subject, this.clock.now())) await this.queue(tx, subject);
  }

  /** False if no answer could be had; the sweep then tries again. */
  async askNow(subject: Subject): Promise<boolean> {
    const startedAt = this.clock.now();
    const followUp = await this.db.select().from(followUps).where(about(subject)).then(onlyRow);
    try {
      const stage = await this.inquirers.get(subject.kind)?.({ ...followUp, startedAt });
      if (stage) await this.record(followUp, stage);
      return true;
    } catch (err) {
      this.log.warn({ err, kind: subject.kind, id: subject.id }, 'provider inquiry failed');
      await this.bringForward(this.db, subject, followUp.stageSince);
      return false;
    }
  }

  private async record(followUp: FollowUpRow, stage: Stage): Promise<void> {
    const now = this.clock.now();
    const isNew = stage !== followUp.stage;
    if (!isNew && !isOver(followUp, now)) return;
    const standing = { stage, stageSince: isNew ? now : followUp.stageSince };
    const dueAt = isOver(standing, now) ? null : nextAsk(standing, now);
    await this.db
      .update(followUps)
      .set({ ...standing, dueAt })
      .where(and(about(followUp), eq(followUps.stageSince, followUp.stageSince)));
  }

  private async bringForward(
    tx: Transaction | Database,
    subject: Subject,
    waitingSince: Date,
  ): Promise<boolean> {
    const latest = nextAsk({ stage: 'pending', stageSince: waitingSince }, this.clock.now());
    const { rowCount } = await tx
      .update(followUps)
      .set({ dueAt: sql`least(${followUps.dueAt}, ${latest})` })
      .where(about(subject));
    return rowCount === 1;
  }

  private async queueIfDue(followUp: FollowUpRow): Promise<void> {
    const now = this.clock.now();
    await this.db.transaction(async (tx) => {
      const { rowCount } = await tx
        .update(followUps)
        .set({ dueAt: nextAsk(followUp, now) })
        .where(and(about(followUp), lte(followUps.dueAt, now)));
      if (rowCount) await this.queue(tx, followUp);
    });
  }

  private queue(tx: Transaction | Database, { kind, id }: Subject): Promise<void> {
    return this.enqueue(tx, { payload: { kind, id }, key: id });
  }
}
