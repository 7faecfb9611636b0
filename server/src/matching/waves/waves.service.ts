import { Injectable } from '@nestjs/common';
import { MINUTE_MS, shifted } from '@reforco/contract';
import { eq, lte, sql } from 'drizzle-orm';
import { AlertMail } from '../../people/notifications/mail/alert-mail';
import { NotificationsService } from '../../people/notifications/notifications.service';
import type { AlertKind } from '../../people/notifications/notifications.tables';
import { Clock } from '../../platform/clock';
import { Database, onlyRow, type Transaction } from '../../platform/database/database';
import { type Enqueue, Jobs } from '../../platform/jobs/jobs';
import { Sweeper } from '../../platform/jobs/sweeper';
import { liveStates } from '../applications/applications.rules';
import { applications } from '../applications/applications.tables';
import { ifHidden, unlessIn } from '../call-ups/call-ups.rules';
import { CallUpsService } from '../call-ups/call-ups.service';
import type { CallUpRow } from '../call-ups/call-ups.tables';
import { invitations } from '../invitations/invitations.tables';
import { endOfNight } from './night';
import { type WaveRow, waves } from './waves.tables';

const MOST_WAVES = 4;
const BETWEEN_WAVES_MS = 10 * MINUTE_MS;
/** Enough for the organizer to have a choice. */
const ENOUGH_APPLICANTS_PER_SPOT = 2;
/** So that a notice's mail never has more than one wave ahead of it. */
const AFTER_QUEUED_MAIL = 20;
const NEXT_WAVE_JOB = { payload: {}, key: 'next' };

/** Puts a call-up before athletes: in the app at once, and by mail a few at a time. */
@Injectable()
export class WavesService {
  private readonly sendNextSoon: Enqueue<object>;

  constructor(
    private readonly clock: Clock,
    private readonly callUps: CallUpsService,
    private readonly notifications: NotificationsService,
    private readonly mail: AlertMail,
    db: Database,
    jobs: Jobs,
    sweeper: Sweeper,
  ) {
    const sendNext = (): Promise<void> => db.transaction((tx) => this.sendNext(tx));
    this.sendNextSoon = jobs.define('send_wave', sendNext, AFTER_QUEUED_MAIL);
    sweeper.add('start due waves', async (now) => {
      if (await db.$count(waves, lte(waves.dueAt, now))) await this.sendNextSoon(db, NEXT_WAVE_JOB);
    });
  }

  async announce(tx: Transaction, kind: AlertKind, callUp: CallUpRow): Promise<void> {
    await this.notifications.alert(tx, kind, callUp);
    const first = { number: 1, dueAt: this.clock.now() };
    await tx
      .insert(waves)
      .values({ callUpId: callUp.id, ...first })
      .onConflictDoUpdate({ target: waves.callUpId, set: first });
  }

  /** Whoever has the turn goes on until no wave is due, so the others need not wait for it. */
  private async sendNext(tx: Transaction): Promise<void> {
    const { rows } = await tx.execute<{ ours: boolean }>(
      sql`select pg_try_advisory_xact_lock(hashtext('waves')) as ours`,
    );
    if (!onlyRow(rows).ours) return;
    const now = this.clock.now();
    const [wave] = await tx
      .select()
      .from(waves)
      .where(lte(waves.dueAt, now))
      .orderBy(waves.dueAt)
      .limit(1)
      .for('update');
    if (!wave) return;
    const next = await this.send(tx, wave, now);
    const thisOne = eq(waves.callUpId, wave.callUpId);
    await (next ? tx.update(waves).set(next).where(thisOne) : tx.delete(waves).where(thisOne));
    await this.sendNextSoon(tx, NEXT_WAVE_JOB);
  }

  /** Gives the wave that follows, if one does. */
  private async send(tx: Transaction, wave: WaveRow, now: Date): Promise<WaveRow | undefined> {
    const callUp = await this.callUps.get(wave.callUpId, tx);
    if (ifHidden(callUp) ?? unlessIn(['open'], callUp, now)) return undefined;
    const morning = endOfNight(now, callUp.timeZone);
    if (morning) return { ...wave, dueAt: morning };

    const applied = await tx
      .select()
      .from(applications)
      .where(eq(applications.callUpId, callUp.id));
    const live = applied.filter(({ state }) => liveStates.includes(state));
    if (live.length >= callUp.spots * ENOUGH_APPLICANTS_PER_SPOT) return undefined;
    const invited = await tx.select().from(invitations).where(eq(invitations.callUpId, callUp.id));
    const skipIds = [...applied, ...invited].map(({ athleteId }) => athleteId);
    await this.mail.send(tx, { callUp, skipIds, now });

    if (wave.number === MOST_WAVES) return undefined;
    return { ...wave, number: wave.number + 1, dueAt: shifted(now, BETWEEN_WAVES_MS) };
  }
}
