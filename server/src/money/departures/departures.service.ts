import { Injectable } from '@nestjs/common';
import { formatEuros, limits } from '@reforco/contract';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { union } from 'drizzle-orm/pg-core';
import { liveStates } from '../../matching/applications/applications.rules';
import {
  ApplicationsService,
  type Candidacy,
} from '../../matching/applications/applications.service';
import { applications } from '../../matching/applications/applications.tables';
import { RosterService } from '../../matching/applications/roster.service';
import { isUnpaid } from '../../matching/call-ups/call-ups.rules';
import { CallUpsService } from '../../matching/call-ups/call-ups.service';
import { type CallUpRow, callUps } from '../../matching/call-ups/call-ups.tables';
import { NotificationsService } from '../../people/notifications/notifications.service';
import { UsersService } from '../../people/users/users.service';
import type { UserRow } from '../../people/users/users.tables';
import type { Reader, Transaction } from '../../platform/database/database';
import { found, Refusal } from '../../platform/http/refusal';
import type { Answer } from '../../platform/http/serve';
import { availableOf, LedgerService } from '../ledger/ledger.service';
import { PayoutAccountsService } from '../payouts/payout-accounts.service';
import { moneyUnderWay } from './blockers';

type Outlook = Answer<'deletionOutlook'>;

/** A locked user with their unpaid games, also locked. */
interface Plans {
  user: UserRow;
  organized: CallUpRow[];
  candidacies: Candidacy[];
}

function requireNothingLeft({ blockers, remainderCents }: Outlook, giveUpCents: number): void {
  const naming = (cents: number): Refusal['particulars'] => ({
    values: (language) => ({ amount: formatEuros(cents, language) }),
  });
  const [first] = blockers;
  if (first?.kind === 'balance') throw new Refusal('balance_left', naming(first.amountCents));
  if (first) throw new Refusal('money_pending');
  if (remainderCents > giveUpCents) throw new Refusal('remainder_left', naming(remainderCents));
}

/** Winds up the games and the money of someone who leaves. Call it before taking any other lock. */
@Injectable()
export class DeparturesService {
  constructor(
    private readonly users: UsersService,
    private readonly callUps: CallUpsService,
    private readonly applications: ApplicationsService,
    private readonly roster: RosterService,
    private readonly ledger: LedgerService,
    private readonly payoutAccounts: PayoutAccountsService,
    private readonly notifications: NotificationsService,
  ) {}

  async outlook(reader: Reader, userId: string): Promise<Outlook> {
    const blockers = await moneyUnderWay(reader, userId);
    const { availableCents: amountCents } = await this.ledger.balancesOf(reader, userId);
    if (amountCents < limits.minPayoutCents) return { blockers, remainderCents: amountCents };
    const balance = { kind: 'balance', amountCents, callUp: null, clearsAt: null } as const;
    return { blockers: [...blockers, balance], remainderCents: 0 };
  }

  /** For a deletion. Refuses while any money is left, beyond a remainder that the user gives up. */
  async closeAccount(
    tx: Transaction,
    userId: string,
    giveUpCents: number,
  ): Promise<UserRow & { givenUpCents: number }> {
    const { user, organized, candidacies } = await this.lockPlans(tx, userId);
    const outlook = await this.outlook(tx, userId);
    requireNothingLeft(outlook, giveUpCents);
    await this.ledger.post(tx, {
      key: `given_up:${userId}`,
      moves: [{ from: availableOf(userId), to: 'given_up', cents: outlook.remainderCents }],
    });
    await this.payoutAccounts.forget(tx, userId);
    for (const callUp of organized) await this.roster.cancel(tx, callUp, 'organizer');
    for (const { callUp, application } of candidacies)
      await this.applications.leave(tx, callUp, application);
    return { ...user, givenUpCents: outlook.remainderCents };
  }

  /** For a suspension. Paid games go on, and losing a spot this way leaves no mark. */
  async standDown(tx: Transaction, userId: string): Promise<UserRow> {
    const { user, organized, candidacies } = await this.lockPlans(tx, userId);
    for (const callUp of organized) await this.roster.cancel(tx, callUp, 'support');
    for (const { callUp, application } of candidacies) {
      await this.applications.turnDown(tx, callUp, application);
      await this.notifications.notify(tx, [callUp.organizerId], 'application_withdrawn', {
        callUp,
        personId: userId,
      });
    }
    return user;
  }

  /**
   * Call-ups are locked before users, yet only the lock on the user stops them joining more. If one
   * slipped in between, every lock is let go and taken again, so none is ever taken out of order.
   */
  private async lockPlans(tx: Transaction, userId: string): Promise<Plans> {
    await tx.execute(sql`savepoint before_plans`);
    const ids = await this.unpaidGamesOf(tx, userId);
    const games: CallUpRow[] = [];
    for (const id of ids) games.push(await this.callUps.lock(tx, id));
    const user = await this.users.lock(tx, [userId]).then(found);
    const holdsAll = (await this.unpaidGamesOf(tx, userId)).every((id) => ids.includes(id));
    if (holdsAll) return this.plansIn(tx, user, games.filter(isUnpaid));
    await tx.execute(sql`rollback to savepoint before_plans`);
    return this.lockPlans(tx, userId);
  }

  private async plansIn(tx: Transaction, user: UserRow, games: CallUpRow[]): Promise<Plans> {
    const candidacies: Candidacy[] = [];
    for (const callUp of games) {
      const application = await this.applications.ofAthlete(callUp.id, user.id, tx);
      if (application && liveStates.includes(application.state))
        candidacies.push({ callUp, application });
    }
    const organized = games.filter(({ organizerId }) => organizerId === user.id);
    return { user, organized, candidacies };
  }

  private async unpaidGamesOf(tx: Transaction, userId: string): Promise<string[]> {
    const unpaid = inArray(callUps.state, ['open', 'filled']);
    const games = await union(
      tx
        .select({ id: callUps.id })
        .from(callUps)
        .where(and(eq(callUps.organizerId, userId), unpaid)),
      tx
        .select({ id: callUps.id })
        .from(applications)
        .innerJoin(callUps, and(eq(callUps.id, applications.callUpId), unpaid))
        .where(and(eq(applications.athleteId, userId), inArray(applications.state, liveStates))),
    );
    return games.map(({ id }) => id).sort();
  }
}
