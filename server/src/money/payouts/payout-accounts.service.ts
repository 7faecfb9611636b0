import { Inject, Injectable } from '@nestjs/common';
import type { Wallet } from '@reforco/contract';
import { and, eq, sql } from 'drizzle-orm';
import { NotificationsService } from '../../people/notifications/notifications.service';
import { UsersService } from '../../people/users/users.service';
import { Database, onlyRow, type Transaction } from '../../platform/database/database';
import { Refusal } from '../../platform/http/refusal';
import { Outbox } from '../../platform/mail/outbox';
import { LOG, type Log } from '../../platform/monitoring/log';
import { SETTINGS, type Settings } from '../../platform/settings';
import { FollowUpsService } from '../follow-ups/follow-ups.service';
import type { Stage } from '../follow-ups/follow-ups.tables';
import {
  type OnboardingOrder,
  PaymentProvider,
  type PayoutAccount,
} from '../provider/payment-provider';
import { onboardingLetter } from './onboarding-letter';
import { type PayoutAccountRow, payoutAccounts } from './payouts.tables';

const notices = { ready: 'payout_account_ready', refused: 'payout_account_refused' } as const;

/** Only the provider's answers make an account ready, or take that back. */
@Injectable()
export class PayoutAccountsService {
  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    @Inject(LOG) private readonly log: Log,
    private readonly db: Database,
    private readonly outbox: Outbox,
    private readonly provider: PaymentProvider,
    private readonly users: UsersService,
    private readonly followUps: FollowUpsService,
    private readonly notifications: NotificationsService,
  ) {
    followUps.define('account', ({ id }) => this.refreshAccount(id));
  }

  async of(userId: string): Promise<Wallet['payoutAccount']> {
    const [account] = await this.db
      .select()
      .from(payoutAccounts)
      .where(eq(payoutAccounts.userId, userId));
    return account ?? { state: 'none', lastDigits: null };
  }

  /** Gives the link to the provider's pages. */
  async startOnboarding(userId: string): Promise<string> {
    const { email, language, payoutAccountId } = await this.users.get(userId);
    if (!email) throw new Refusal('signed_out');
    const order = { userId, email, language, accountRef: payoutAccountId };
    const { accountRef, url } = await this.provider.startOnboarding(order).catch((err: unknown) => {
      this.log.warn({ err }, 'onboarding not started');
      throw new Refusal('provider_unavailable');
    });
    const isOurs = await this.db.transaction((tx) => this.adopt(tx, order, accountRef));
    return isOurs ? url : this.startOnboarding(userId);
  }

  /** For a user who is being deleted. Payouts keep the provider's reference for themselves. */
  async forget(tx: Transaction, userId: string): Promise<void> {
    await tx.delete(payoutAccounts).where(eq(payoutAccounts.userId, userId));
    await this.users.setStanding(tx, userId, { payoutAccountId: null, payoutReady: false });
  }

  /** False if the user was deleted, or given another account, while the provider was answering. */
  private async adopt(
    tx: Transaction,
    order: OnboardingOrder,
    accountRef: string,
  ): Promise<boolean> {
    const { userId, email, language } = order;
    const { payoutAccountId, deletedAt } = await this.users.lock(tx, [userId]).then(onlyRow);
    if (deletedAt || ![order.accountRef, accountRef].includes(payoutAccountId)) return false;
    if (accountRef !== payoutAccountId)
      await this.users.setStanding(tx, userId, { payoutAccountId: accountRef, payoutReady: false });
    await tx.insert(payoutAccounts).values({ userId }).onConflictDoNothing();
    await this.followUps.open(tx, { kind: 'account', id: userId }, 'watched');
    await this.followUps.askSoon(tx, { kind: 'account', id: userId });
    const letter = onboardingLetter(language, this.settings.CONTACT_EMAIL);
    await this.outbox.queue(tx, { ...letter, to: email });
    return true;
  }

  /** Even a pending account is only watched, since many people never finish onboarding. */
  private async refreshAccount(userId: string): Promise<Stage> {
    const [account] = await this.db
      .update(payoutAccounts)
      .set({ readings: sql`${payoutAccounts.readings} + 1` })
      .where(eq(payoutAccounts.userId, userId))
      .returning();
    const { payoutAccountId, payoutReady } = await this.users.get(userId);
    if (!account || !payoutAccountId) return 'closed';
    const answer = await this.provider.getPayoutAccount(payoutAccountId);
    // Most inquiries find no change, and must not contend for the user's lock.
    const isUnchanged =
      answer.state === account.state &&
      answer.lastDigits === account.lastDigits &&
      payoutReady === (answer.state === 'ready');
    if (!isUnchanged) await this.db.transaction((tx) => this.apply(tx, account, answer));
    return 'watched';
  }

  private async apply(
    tx: Transaction,
    asked: PayoutAccountRow,
    { state, lastDigits }: PayoutAccount,
  ): Promise<void> {
    const { userId } = asked;
    await this.users.lock(tx, [userId]);
    const { rowCount: isLatest } = await tx
      .update(payoutAccounts)
      .set({ state, lastDigits })
      .where(and(eq(payoutAccounts.userId, userId), eq(payoutAccounts.readings, asked.readings)));
    if (!isLatest) return;
    await this.users.setStanding(tx, userId, { payoutReady: state === 'ready' });
    if (state === asked.state && lastDigits === asked.lastDigits) return;
    if (state === 'pending') await this.notifications.wake(tx, [userId]);
    else await this.notifications.notify(tx, [userId], notices[state]);
  }
}
