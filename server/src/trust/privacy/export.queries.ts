import { and, eq, getTableColumns, inArray, ne, or, type SQL } from 'drizzle-orm';
import { type PgColumn, type PgTable, unionAll } from 'drizzle-orm/pg-core';
import { applications } from '../../matching/applications/applications.tables';
import { callUps } from '../../matching/call-ups/call-ups.tables';
import { messages, threadReads } from '../../matching/chat/chat.tables';
import { favourites } from '../../matching/discovery/favourites.tables';
import { invitations } from '../../matching/invitations/invitations.tables';
import { bookings } from '../../money/bookings/bookings.tables';
import { wallets } from '../../money/ledger/ledger.tables';
import { payments } from '../../money/payments/payments.tables';
import { payoutAccounts } from '../../money/payouts/payouts.tables';
import { transfers } from '../../money/transfers/transfers.tables';
import { walletTxns } from '../../money/wallet/wallet.tables';
import { passkeys, signIns } from '../../people/auth/auth.tables';
import {
  alertMails,
  alertReads,
  inboxes,
  notices,
} from '../../people/notifications/notifications.tables';
import { blocks } from '../../people/users/blocks.tables';
import { photos, users } from '../../people/users/users.tables';
import type { Reader } from '../../platform/database/database';
import { disputes } from '../disputes/disputes.tables';
import { moderationLog, reports } from '../moderation/moderation.tables';
import { countsFor } from '../reviews/reviews.queries';
import { reviews } from '../reviews/reviews.tables';

/**
 * Returns the data export of `userId`. It omits credentials, support's notes and identity, and the
 * blocks, reports and favourites that other users made. Waves and sent reminders belong to a
 * call-up; the user's copies are in `callUpMails` and `notifications`.
 */
export async function readUserData(
  reader: Reader,
  userId: string,
): Promise<Record<string, unknown>> {
  const isUser = (column: PgColumn): SQL => eq(column, userId);

  function readRows<Table extends PgTable>(
    table: Table,
    condition: SQL | undefined,
    { omit = [] }: { omit?: (keyof Table['_']['columns'])[] } = {},
  ): Promise<unknown[]> {
    const columns = Object.entries(getTableColumns(table)).filter(([name]) => !omit.includes(name));
    return reader.select(Object.fromEntries(columns)).from<PgTable>(table).where(condition);
  }

  async function readRow(table: PgTable, condition: SQL): Promise<unknown> {
    const [row] = await readRows(table, condition);
    return row ?? null;
  }

  const bookingIds = unionAll(
    reader.select({ id: bookings.id }).from(bookings).where(isUser(bookings.athleteId)),
    reader.select({ id: disputes.bookingId }).from(disputes).where(isUser(disputes.openedBy)),
  );
  const transactionIds = reader
    .select({ id: walletTxns.id })
    .from(walletTxns)
    .where(isUser(walletTxns.userId));
  // A dismissal would reveal a report that the user was never notified of.
  const isNotifiedAction = and(isUser(moderationLog.userId), ne(moderationLog.action, 'dismiss'));
  const [photo] = await reader.select().from(photos).where(isUser(photos.userId));

  return {
    account: await readRow(users, isUser(users.id)),
    wallet: await readRow(wallets, isUser(wallets.userId)),
    payoutAccount: await readRow(payoutAccounts, isUser(payoutAccounts.userId)),
    inbox: await readRow(inboxes, isUser(inboxes.userId)),
    passkeys: await readRows(passkeys, isUser(passkeys.userId), {
      omit: ['credentialId', 'publicKey', 'counter'],
    }),
    signIns: await readRows(signIns, isUser(signIns.userId), { omit: ['tokenHash'] }),
    notifications: await readRows(notices, isUser(notices.userId)),
    alertReads: await readRows(alertReads, isUser(alertReads.userId)),
    callUpMails: await readRows(alertMails, isUser(alertMails.userId)),
    callUps: await readRows(callUps, isUser(callUps.organizerId)),
    applications: await readRows(applications, isUser(applications.athleteId)),
    invitations: await readRows(
      invitations,
      or(isUser(invitations.athleteId), isUser(invitations.senderId)),
    ),
    messages: await readRows(messages, isUser(messages.senderId)),
    threadReads: await readRows(threadReads, isUser(threadReads.userId)),
    payments: await readRows(payments, isUser(payments.organizerId), { omit: ['actionUrl'] }),
    bookings: await readRows(bookings, isUser(bookings.athleteId)),
    transactions: await readRows(walletTxns, isUser(walletTxns.userId)),
    transfers: await readRows(transfers, inArray(transfers.id, transactionIds)),
    disputes: await readRows(disputes, inArray(disputes.bookingId, bookingIds), {
      omit: ['note', 'decidedBy'],
    }),
    reviews: await readRows(reviews, or(isUser(reviews.authorId), countsFor(userId))),
    favourites: await readRows(favourites, isUser(favourites.ownerId)),
    blocks: await readRows(blocks, isUser(blocks.blockerId)),
    reports: await readRows(reports, isUser(reports.reporterId)),
    moderationActions: await readRows(moderationLog, isNotifiedAction, {
      omit: ['adminId', 'reportId', 'note'],
    }),
    photoBase64: photo?.content.toString('base64') ?? null,
  };
}
