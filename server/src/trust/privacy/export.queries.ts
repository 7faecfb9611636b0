import { eq, getTableColumns, inArray, or, type SQL } from 'drizzle-orm';
import { type PgColumn, type PgTable, unionAll } from 'drizzle-orm/pg-core';
import { applications } from '../../matching/applications/applications.tables';
import { callUps } from '../../matching/call-ups/call-ups.tables';
import { messages } from '../../matching/chat/chat.tables';
import { favourites } from '../../matching/discovery/favourites.tables';
import { invitations } from '../../matching/invitations/invitations.tables';
import { bookings } from '../../money/bookings/bookings.tables';
import { wallets } from '../../money/ledger/ledger.tables';
import { payments } from '../../money/payments/payments.tables';
import { payoutAccounts } from '../../money/payouts/payouts.tables';
import { walletTxns } from '../../money/wallet/wallet.tables';
import { passkeys, signIns } from '../../people/auth/auth.tables';
import { notices } from '../../people/notifications/notifications.tables';
import { blocks } from '../../people/users/blocks.tables';
import { photos, users } from '../../people/users/users.tables';
import type { Reader } from '../../platform/database/database';
import { disputes } from '../disputes/disputes.tables';
import { reports } from '../moderation/moderation.tables';
import { countsFor } from '../reviews/reviews.queries';
import { reviews } from '../reviews/reviews.tables';

interface Part {
  table: PgTable;
  columns: Record<string, PgColumn>;
  whose: SQL | undefined;
}

function part<Table extends PgTable>(
  table: Table,
  whose: SQL | undefined,
  { without = [] }: { without?: (keyof Table['_']['columns'])[] } = {},
): Part {
  const kept = Object.entries(getTableColumns(table)).filter(([name]) => !without.includes(name));
  return { table, whose, columns: Object.fromEntries(kept) };
}

/** Left out: secrets, support's notes, and who has blocked, reported or favoured the user. */
function partsOf(reader: Reader, id: string): Record<'single' | 'lists', Record<string, Part>> {
  const isParty = (...columns: PgColumn[]): SQL | undefined =>
    or(...columns.map((column) => eq(column, id)));
  const ownDisputes = unionAll(
    reader.select({ id: bookings.id }).from(bookings).where(isParty(bookings.athleteId)),
    reader.select({ id: disputes.bookingId }).from(disputes).where(isParty(disputes.openedBy)),
  );
  return {
    single: {
      account: part(users, isParty(users.id)),
      wallet: part(wallets, isParty(wallets.userId)),
      payoutAccount: part(payoutAccounts, isParty(payoutAccounts.userId)),
    },
    lists: {
      passkeys: part(passkeys, isParty(passkeys.userId), {
        without: ['credentialId', 'publicKey', 'counter'],
      }),
      signIns: part(signIns, isParty(signIns.userId), { without: ['tokenHash'] }),
      notifications: part(notices, isParty(notices.userId)),
      callUps: part(callUps, isParty(callUps.organizerId)),
      applications: part(applications, isParty(applications.athleteId)),
      invitations: part(invitations, isParty(invitations.athleteId, invitations.senderId)),
      messages: part(messages, isParty(messages.senderId)),
      payments: part(payments, isParty(payments.organizerId), { without: ['actionUrl'] }),
      bookings: part(bookings, isParty(bookings.athleteId)),
      transactions: part(walletTxns, isParty(walletTxns.userId)),
      disputes: part(disputes, inArray(disputes.bookingId, ownDisputes), {
        without: ['note', 'decidedBy'],
      }),
      reviews: part(reviews, or(isParty(reviews.authorId), countsFor(id))),
      favourites: part(favourites, isParty(favourites.ownerId)),
      blocks: part(blocks, isParty(blocks.blockerId)),
      reports: part(reports, isParty(reports.reporterId)),
    },
  };
}

/** Everything that is kept about a user, as they may see it. */
export async function readOwnData(
  reader: Reader,
  userId: string,
): Promise<Record<string, unknown>> {
  const { single, lists } = partsOf(reader, userId);
  const rowsOf = ({ table, columns, whose }: Part): Promise<unknown[]> =>
    reader.select(columns).from(table).where(whose);
  const data: Record<string, unknown> = {};
  for (const [name, one] of Object.entries(single)) data[name] = (await rowsOf(one))[0] ?? null;
  for (const [name, list] of Object.entries(lists)) data[name] = await rowsOf(list);
  const [photo] = await reader.select().from(photos).where(eq(photos.userId, userId));
  return { ...data, photoBase64: photo?.content.toString('base64') ?? null };
}
