import { Injectable } from '@nestjs/common';
import { formatEuros, isUnpaid, limits } from '@reforco/contract';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { union } from 'drizzle-orm/pg-core';
import { liveStates } from '../../matching/applications/applications.rules';
import {
  ApplicationsService,
  type Candidacy,
} from '../../matching/applications/applications.service';
import { applications } from '../../matching/applications/applications.tables';
import { RosterService } from '../../matching/applications/roster.service';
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

/** A locked user, with the locked unpaid call-ups that they organize or have applied to. */
interface Commitments {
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

/** Includes the user's own finished call-ups, because a deletion erases their `notes`. */
function selectAffectedCallUpIds(tx: Transaction, userId: string) {
  const organized = tx
    .select({ id: callUps.id })
    .from(callUps)
    .where(eq(callUps.organizerId, userId));
  const appliedTo = tx
    .select({ id: callUps.id })
    .from(applications)
    .innerJoin(callUps, eq(callUps.id, applications.callUpId))
    .where(
      and(
        eq(applications.athleteId, userId),
        inArray(applications.state, liveStates),
        inArray(callUps.state, ['open', 'filled']),
      ),
    );
  return union(organized, appliedTo);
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
    const { user, organized, candidacies } = await this.lockCommitments(tx, userId);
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
    const { user, organized, candidacies } = await this.lockCommitments(tx, userId);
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
   * Call-ups precede users in the lock order, but only the user lock prevents new call-ups and
   * applications. If one commits between the two locks, both are released and acquired again.
   */
  private async lockCommitments(tx: Transaction, userId: string): Promise<Commitments> {
    await tx.execute(sql`savepoint before_locks`);
    const lockedCallUps = await this.callUps.lockCallUps(tx, selectAffectedCallUpIds(tx, userId));
    const user = await this.users.lock(tx, [userId]).then(found);
    const lockedIds = new Set(lockedCallUps.map(({ id }) => id));
    const affectedCallUps = await selectAffectedCallUpIds(tx, userId);
    if (affectedCallUps.every(({ id }) => lockedIds.has(id)))
      return this.readCommitments(tx, user, lockedCallUps.filter(isUnpaid));
    await tx.execute(sql`rollback to savepoint before_locks`);
    return this.lockCommitments(tx, userId);
  }

  private async readCommitments(
    tx: Transaction,
    user: UserRow,
    unpaidCallUps: CallUpRow[],
  ): Promise<Commitments> {
    const candidacies: Candidacy[] = [];
    for (const callUp of unpaidCallUps) {
      const application = await this.applications.ofAthlete(callUp.id, user.id, tx);
      if (application && liveStates.includes(application.state))
        candidacies.push({ callUp, application });
    }
    const organized = unpaidCallUps.filter(({ organizerId }) => organizerId === user.id);
    return { user, organized, candidacies };
  }
}
