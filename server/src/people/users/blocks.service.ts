import { Injectable } from '@nestjs/common';
import type { Language, Page, PageQuery, Person } from '@reforco/contract';
import { and, eq, or } from 'drizzle-orm';
import { Clock } from '../../platform/clock';
import { Database, type Transaction } from '../../platform/database/database';
import { timeOrder, toPage } from '../../platform/database/paging';
import { blocks } from './blocks.tables';
import { personColumns } from './person';
import { users } from './users.tables';

const latestFirst = timeOrder(blocks.createdAt, blocks.blockedId, 'desc');

@Injectable()
export class BlocksService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  async blockedBy(
    blockerId: string,
    { cursor, limit }: PageQuery,
    language: Language,
  ): Promise<Page<Person>> {
    const rows = await this.db
      .select({ ...personColumns(language), blockedAt: blocks.createdAt })
      .from(blocks)
      .innerJoin(users, eq(users.id, blocks.blockedId))
      .where(and(eq(blocks.blockerId, blockerId), latestFirst.after(cursor)))
      .orderBy(...latestFirst.orderBy)
      .limit(limit + 1);
    return toPage(rows, limit, ({ blockedAt, id }) => [blockedAt, id]);
  }

  async add(tx: Transaction, blockerId: string, blockedId: string): Promise<void> {
    await tx
      .insert(blocks)
      .values({ blockerId, blockedId, createdAt: this.clock.now() })
      .onConflictDoNothing();
  }

  async remove(blockerId: string, blockedId: string): Promise<void> {
    await this.db
      .delete(blocks)
      .where(and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId)));
  }

  async erase(tx: Transaction, userId: string): Promise<void> {
    await tx.delete(blocks).where(or(eq(blocks.blockerId, userId), eq(blocks.blockedId, userId)));
  }
}
