import { Injectable } from '@nestjs/common';
import { endOf, formatStart } from '@reforco/contract';
import { and, eq, lt } from 'drizzle-orm';
import { NotificationsService } from '../../people/notifications/notifications.service';
import { areBlocked } from '../../people/users/not-blocked';
import { checkUserActive } from '../../people/users/users.rules';
import { UsersService } from '../../people/users/users.service';
import { Clock } from '../../platform/clock';
import { onlyRow, type Transaction } from '../../platform/database/database';
import { enforceRule, Refusal } from '../../platform/http/refusal';
import { asOf } from '../call-ups/call-ups.rules';
import { CallUpsService } from '../call-ups/call-ups.service';
import { type CallUpRow, callUps } from '../call-ups/call-ups.tables';
import { whyNotApply } from './applications.rules';
import { ApplicationsService } from './applications.service';
import { applications } from './applications.tables';
import { holdsTimeAfter } from './held-time';

@Injectable()
export class ApplyingService {
  constructor(
    private readonly clock: Clock,
    private readonly users: UsersService,
    private readonly callUps: CallUpsService,
    private readonly applications: ApplicationsService,
    private readonly notifications: NotificationsService,
  ) {}

  /** Gives the application's id. */
  async apply(
    tx: Transaction,
    callUpId: string,
    athleteId: string,
    message: string | null,
  ): Promise<string> {
    const callUp = await this.callUps.lock(tx, callUpId);
    await this.requireEligible(tx, callUp, athleteId);
    const fresh = { message, state: 'applied', createdAt: this.clock.now() } as const;
    const { id } = await tx
      .insert(applications)
      .values({ ...fresh, callUpId, athleteId, startsAt: callUp.startsAt, endsAt: endOf(callUp) })
      .onConflictDoUpdate({ target: [applications.callUpId, applications.athleteId], set: fresh })
      .returning({ id: applications.id })
      .then(onlyRow);
    await this.notifications.notify(tx, [callUp.organizerId], 'applied', {
      callUp,
      personId: athleteId,
    });
    return id;
  }

  private async requireEligible(
    tx: Transaction,
    callUp: CallUpRow,
    athleteId: string,
  ): Promise<void> {
    // This lock puts an athlete's applications in single file, so two cannot miss each other.
    const athlete = await this.users.lock(tx, [athleteId]).then(onlyRow);
    enforceRule(checkUserActive(athlete));
    if (await areBlocked(tx, athleteId, callUp.organizerId)) throw new Refusal('not_found');
    const earlier = await this.applications.ofAthlete(callUp.id, athleteId, tx);
    const now = this.clock.now();
    enforceRule(whyNotApply(callUp, earlier, athlete, now));
    const clash = await this.clashWith(tx, callUp, athleteId, now);
    if (!clash) return;
    throw new Refusal('overlap', {
      callUpId: clash.id,
      values: (language) => ({ venue: clash.venueName, start: formatStart(clash, language) }),
    });
  }

  private async clashWith(
    tx: Transaction,
    callUp: CallUpRow,
    athleteId: string,
    now: Date,
  ): Promise<CallUpRow | undefined> {
    const overlapping = await tx
      .select({ game: callUps })
      .from(applications)
      .innerJoin(callUps, eq(callUps.id, applications.callUpId))
      .where(
        and(holdsTimeAfter(athleteId, callUp.startsAt), lt(applications.startsAt, endOf(callUp))),
      )
      .orderBy(applications.startsAt);
    return overlapping.find(({ game }) => asOf(game, now).state !== 'cancelled')?.game;
  }
}
