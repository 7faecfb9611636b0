import { Injectable } from '@nestjs/common';
import { DAY_MS, limits, type Page, type PageQuery, shifted } from '@reforco/contract';
import { and, eq, gt, isNull, or } from 'drizzle-orm';
import { NotificationsService } from '../../people/notifications/notifications.service';
import { areBlocked, notBlocked } from '../../people/users/not-blocked';
import { UsersService } from '../../people/users/users.service';
import { users } from '../../people/users/users.tables';
import { Clock } from '../../platform/clock';
import { Database, onlyRow, type Transaction } from '../../platform/database/database';
import { timeOrder, toPage } from '../../platform/database/paging';
import { enforceRule, Refusal } from '../../platform/http/refusal';
import { ApplicationsService } from '../applications/applications.service';
import { applications } from '../applications/applications.tables';
import { unlessOrganizer, whyNotInvite } from '../call-ups/call-ups.rules';
import { CallUpsService } from '../call-ups/call-ups.service';
import type { CallUpRow } from '../call-ups/call-ups.tables';
import { whyNotInvitable } from './invitations.rules';
import { type InvitationRow, invitations } from './invitations.tables';

const latestFirst = timeOrder(invitations.createdAt, invitations.id, 'desc');

@Injectable()
export class InvitationsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly users: UsersService,
    private readonly callUps: CallUpsService,
    private readonly applications: ApplicationsService,
    private readonly notifications: NotificationsService,
  ) {}

  /** Inviting someone again gives the first invitation and tells nobody. */
  invite(callUpId: string, organizerId: string, athleteId: string): Promise<InvitationRow> {
    return this.db.transaction(async (tx) => {
      const callUp = await this.callUps.lock(tx, callUpId);
      enforceRule(whyNotInvite(callUp, organizerId, this.clock.now()));
      const both = await this.users.lock(tx, [organizerId, athleteId]);
      const athlete = both.find(({ id }) => id === athleteId);
      if (!athlete || (await areBlocked(tx, organizerId, athleteId)))
        throw new Refusal('not_found');
      const [earlier] = await tx
        .select()
        .from(invitations)
        .where(and(eq(invitations.callUpId, callUpId), eq(invitations.athleteId, athleteId)));
      if (earlier) return earlier;
      const application = await this.applications.ofAthlete(callUpId, athleteId, tx);
      enforceRule(whyNotInvitable(callUp, application, athlete));
      await this.requireWithinDailyLimit(tx, organizerId);
      return this.send(tx, callUp, [athleteId], organizerId).then(onlyRow);
    });
  }

  /** Invites those who were still waiting when the replaced call-up was paid. */
  async inviteLeftOver(tx: Transaction, replacedId: string, replacement: CallUpRow): Promise<void> {
    const leftOver = await tx
      .select({ id: users.id })
      .from(applications)
      .innerJoin(users, eq(users.id, applications.athleteId))
      .where(
        and(
          eq(applications.callUpId, replacedId),
          eq(applications.state, 'expired'),
          isNull(applications.droppedOutAt),
          isNull(users.deletedAt),
          isNull(users.suspendedAt),
          notBlocked(users.id, replacement.organizerId),
        ),
      );
    const athleteIds = leftOver.map(({ id }) => id);
    if (athleteIds.length > 0) await this.send(tx, replacement, athleteIds, null);
  }

  async sentFor(
    callUpId: string,
    viewerId: string,
    { cursor, limit }: PageQuery,
  ): Promise<Page<InvitationRow>> {
    enforceRule(unlessOrganizer(await this.callUps.get(callUpId), viewerId));
    const rows = await this.db
      .select()
      .from(invitations)
      .where(and(eq(invitations.callUpId, callUpId), latestFirst.after(cursor)))
      .orderBy(...latestFirst.orderBy)
      .limit(limit + 1);
    return toPage(rows, limit, ({ createdAt, id }) => [createdAt, id]);
  }

  async erase(tx: Transaction, userId: string): Promise<void> {
    await tx
      .delete(invitations)
      .where(or(eq(invitations.athleteId, userId), eq(invitations.senderId, userId)));
  }

  private async requireWithinDailyLimit(tx: Transaction, senderId: string): Promise<void> {
    const aDayAgo = shifted(this.clock.now(), -DAY_MS);
    const sent = await tx.$count(
      invitations,
      and(eq(invitations.senderId, senderId), gt(invitations.createdAt, aDayAgo)),
    );
    if (sent < limits.invitationsPerDay) return;
    throw new Refusal('invitation_limit', { values: () => ({ limit: limits.invitationsPerDay }) });
  }

  private async send(
    tx: Transaction,
    callUp: CallUpRow,
    athleteIds: string[],
    senderId: string | null,
  ): Promise<InvitationRow[]> {
    const { id: callUpId, organizerId, startsAt } = callUp;
    const createdAt = this.clock.now();
    await this.notifications.notify(tx, athleteIds, 'invited', { callUp, personId: organizerId });
    return tx
      .insert(invitations)
      .values(
        athleteIds.map((athleteId) => ({ callUpId, athleteId, senderId, startsAt, createdAt })),
      )
      .returning();
  }
}
