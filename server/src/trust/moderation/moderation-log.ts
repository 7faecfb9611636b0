import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { Clock } from '../../platform/clock';
import type { Transaction } from '../../platform/database/database';
import { moderationLog } from './moderation.tables';

type LogRow = typeof moderationLog.$inferInsert;

export type LogEntry = Pick<LogRow, 'adminId' | 'userId' | 'reportId' | 'note'>;

@Injectable()
export class ModerationLog {
  constructor(private readonly clock: Clock) {}

  async add(tx: Transaction, action: LogRow['action'], entry: LogEntry): Promise<void> {
    await tx.insert(moderationLog).values({ ...entry, action, createdAt: this.clock.now() });
  }

  /** Erases support's notes about `userId`. Each action and its author remain. */
  async erase(tx: Transaction, userId: string): Promise<void> {
    await tx.update(moderationLog).set({ note: null }).where(eq(moderationLog.userId, userId));
  }
}
