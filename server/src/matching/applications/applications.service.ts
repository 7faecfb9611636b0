import { Injectable } from '@nestjs/common';
import type { Actor, ApplicationState } from '@reforco/contract';
import { and, eq } from 'drizzle-orm';
import { NotificationsService } from '../../people/notifications/notifications.service';
import { checkUserActive } from '../../people/users/users.rules';
import { UsersService } from '../../people/users/users.service';
import { Clock } from '../../platform/clock';
import { Database, onlyRow, type Reader, type Transaction } from '../../platform/database/database';
import { enforceRule, found, Refusal } from '../../platform/http/refusal';
import { CallUpsService } from '../call-ups/call-ups.service';
import type { CallUpRow } from '../call-ups/call-ups.tables';
import { whyNotAccept, whyNotReject } from './applications.rules';
import { type ApplicationRow, applications } from './applications.tables';
import { RosterService } from './roster.service';

/** An application with its locked call-up. */
export interface Candidacy {
  callUp: CallUpRow;
  application: ApplicationRow;
}

@Injectable()
export class ApplicationsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly users: UsersService,
    private readonly callUps: CallUpsService,
    private readonly roster: RosterService,
    private readonly notifications: NotificationsService,
  ) {}

  get(id: string, reader: Reader = this.db): Promise<ApplicationRow> {
    return reader.select().from(applications).where(eq(applications.id, id)).then(found);
  }

  async ofAthlete(
    callUpId: string,
    athleteId: string,
    reader: Reader = this.db,
  ): Promise<ApplicationRow | undefined> {
    const [application] = await reader
      .select()
      .from(applications)
      .where(and(eq(applications.callUpId, callUpId), eq(applications.athleteId, athleteId)));
    return application;
  }

  /** A call-up's lock covers its applications, so the row is read again once that is held. */
  async lock(tx: Transaction, id: string): Promise<Candidacy> {
    const { callUpId } = await this.get(id, tx);
    const callUp = await this.callUps.lock(tx, callUpId);
    return { callUp, application: await this.get(id, tx) };
  }

  accept(id: string, viewerId: string): Promise<Candidacy> {
    return this.db.transaction(async (tx) => {
      const { callUp, application } = await this.lock(tx, id);
      enforceRule(whyNotAccept(callUp, application, viewerId, this.clock.now()));
      const athlete = await this.users.lock(tx, [application.athleteId]).then(onlyRow);
      if (checkUserActive(athlete)) throw new Refusal('applicant_unavailable');
      const latest = (await this.roster.accepted(tx, callUp.id)).at(-1);
      await this.notifications.notify(tx, [athlete.id], 'accepted', { callUp });
      return this.move(tx, { callUp, application }, 'organizer', {
        state: 'accepted',
        acceptanceOrder: (latest?.acceptanceOrder ?? 0) + 1,
        droppedOutAt: null,
      });
    });
  }

  reject(id: string, viewerId: string): Promise<Candidacy> {
    return this.db.transaction(async (tx) => {
      const { callUp, application } = await this.lock(tx, id);
      enforceRule(whyNotReject(callUp, application, viewerId, this.clock.now()));
      return this.turnDown(tx, callUp, application);
    });
  }

  async turnDown(
    tx: Transaction,
    callUp: CallUpRow,
    application: ApplicationRow,
  ): Promise<Candidacy> {
    await this.notifications.notify(tx, [application.athleteId], 'rejected', { callUp });
    return this.move(tx, { callUp, application }, 'organizer', { state: 'rejected' });
  }

  /** `seenState` is what the athlete's screen showed: nobody is marked for an acceptance they missed. */
  async leave(
    tx: Transaction,
    callUp: CallUpRow,
    application: ApplicationRow,
    seenState: ApplicationState = application.state,
  ): Promise<Candidacy & { droppedOut: boolean }> {
    const droppedOut = application.state === 'accepted';
    if (droppedOut && seenState !== 'accepted') throw new Refusal('accepted_meanwhile');
    if (droppedOut) await this.users.addToRecord(tx, application.athleteId, 'noShows', 'dropOuts');
    await this.notifications.notify(
      tx,
      [callUp.organizerId],
      droppedOut ? 'dropped_out' : 'application_withdrawn',
      { callUp, personId: application.athleteId },
    );
    const left = await this.move(tx, { callUp, application }, 'athlete', {
      state: 'withdrawn',
      droppedOutAt: droppedOut ? this.clock.now() : application.droppedOutAt,
    });
    return { ...left, droppedOut };
  }

  async erase(tx: Transaction, athleteId: string): Promise<void> {
    await tx
      .update(applications)
      .set({ message: null })
      .where(eq(applications.athleteId, athleteId));
  }

  /** Changes an application, and keeps its call-up's spots in step. */
  private async move(
    tx: Transaction,
    before: Candidacy,
    by: Actor,
    changes: Partial<ApplicationRow>,
  ): Promise<Candidacy> {
    const application = await tx
      .update(applications)
      .set(changes)
      .where(eq(applications.id, before.application.id))
      .returning()
      .then(onlyRow);
    const concernsASpot = [before.application.state, application.state].includes('accepted');
    const callUp = concernsASpot ? await this.roster.recount(tx, before.callUp, by) : before.callUp;
    return { callUp, application };
  }
}
