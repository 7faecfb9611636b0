import { Injectable } from '@nestjs/common';
import { type Language, type PageQuery, type TransferState } from '@reforco/contract';
import { and, desc, eq, inArray, lt, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';
import { callUps } from '../../matching/call-ups/call-ups.tables';
import { shownName } from '../../people/users/person';
import { users } from '../../people/users/users.tables';
import { Clock } from '../../platform/clock';
import { Database, onlyRow, type Transaction } from '../../platform/database/database';
import { readCursor, toPage } from '../../platform/database/paging';
import type { Answer } from '../../platform/http/serve';
import { walletTxns } from './wallet.tables';

export type NewWalletTxn = Omit<typeof walletTxns.$inferInsert, 'createdAt'>;

type ShownTxn = Answer<'withdraw'> & { position: number };

const positionKeySchema = z.tuple([z.int()]);

@Injectable()
export class WalletService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  async transactions(
    userId: string,
    { cursor, limit }: PageQuery,
    language: Language,
  ): Promise<Answer<'walletTransactions'>> {
    const older = cursor
      ? lt(walletTxns.position, readCursor(cursor, positionKeySchema)[0])
      : undefined;
    const rows = await this.selectTransactions(
      and(eq(walletTxns.userId, userId), older),
      limit + 1,
      language,
    );
    return toPage(rows, limit, ({ position }) => [position]);
  }

  transaction(id: string, language: Language): Promise<ShownTxn> {
    return this.selectTransactions(eq(walletTxns.id, id), 1, language).then(onlyRow);
  }

  async record(tx: Transaction, ...txns: NewWalletTxn[]): Promise<void> {
    const createdAt = this.clock.now();
    await tx.insert(walletTxns).values(txns.map((txn) => ({ ...txn, createdAt })));
  }

  async setState(tx: Transaction, id: string, state: TransferState): Promise<void> {
    await tx.update(walletTxns).set({ state }).where(eq(walletTxns.id, id));
  }

  async closeHolds(tx: Transaction, bookingIds: string[], state: 'done' | 'failed'): Promise<void> {
    const isOpenHold = and(eq(walletTxns.type, 'hold'), eq(walletTxns.state, 'pending'));
    await tx
      .update(walletTxns)
      .set({ state })
      .where(and(inArray(walletTxns.bookingId, bookingIds), isOpenHold));
  }

  private async selectTransactions(
    condition: SQL | undefined,
    limit: number,
    language: Language,
  ): Promise<ShownTxn[]> {
    const name: SQL<string | null> =
      sql`case when ${users.id} is not null then ${shownName(language)} end`;
    const rows = await this.db
      .select({
        txn: walletTxns,
        sport: callUps.sport,
        startsAt: callUps.startsAt,
        timeZone: callUps.timeZone,
        counterpartName: name,
      })
      .from(walletTxns)
      .leftJoin(callUps, eq(callUps.id, walletTxns.callUpId))
      .leftJoin(users, eq(users.id, walletTxns.counterpartId))
      .where(condition)
      .orderBy(desc(walletTxns.position))
      .limit(limit);
    return rows.map(({ txn, ...joinedColumns }) => ({ ...txn, ...joinedColumns }));
  }
}
