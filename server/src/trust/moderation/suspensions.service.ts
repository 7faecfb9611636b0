import { Injectable } from '@nestjs/common';
import type { Language, PageQuery } from '@reforco/contract';
import { and, eq, gte, isNull } from 'drizzle-orm';
import { DeparturesService } from '../../money/departures/departures.service';
import { NotificationsService } from '../../people/notifications/notifications.service';
import { personColumns } from '../../people/users/person';
import { checkUserActive } from '../../people/users/users.rules';
import { UsersService } from '../../people/users/users.service';
import { users } from '../../people/users/users.tables';
import { Database, type Transaction } from '../../platform/database/database';
import { timeOrder, toPage } from '../../platform/database/paging';
import { found, Refusal } from '../../platform/http/refusal';
import type { Answer } from '../../platform/http/serve';
import { type LogEntry, ModerationLog } from './moderation-log';
import { moderationLog } from './moderation.tables';

const latestFirst = timeOrder(moderationLog.createdAt, moderationLog.userId, 'desc');

@Injectable()
export class SuspensionsService {
  constructor(
    private readonly db: Database,
    private readonly log: ModerationLog,
    private readonly users: UsersService,
    private readonly departures: DeparturesService,
    private readonly notifications: NotificationsService,
  ) {}

  async inForce({ cursor, limit }: PageQuery, language: Language): Promise<Answer<'suspensions'>> {
    const { userId, action, note, createdAt } = moderationLog;
    const rows = await this.db
      .select({ ...personColumns(language), suspendedAt: createdAt, note })
      .from(moderationLog)
      .innerJoin(users, and(eq(users.id, userId), gte(createdAt, users.suspendedAt)))
      .where(and(eq(action, 'suspend'), isNull(users.deletedAt), latestFirst.after(cursor)))
      .orderBy(...latestFirst.orderBy)
      .limit(limit + 1);
    return toPage(rows, limit, ({ suspendedAt, id }) => [suspendedAt, id]);
  }

  /** Ends their unpaid games. Paid ones go on, and their money stays theirs. */
  async suspend(tx: Transaction, entry: LogEntry): Promise<void> {
    const user = await this.departures.standDown(tx, entry.userId);
    if (checkUserActive(user)) throw new Refusal('account_inactive');
    await this.users.suspend(tx, user.id);
    await this.log.add(tx, 'suspend', entry);
    await this.notifications.notify(tx, [user.id], 'suspended');
  }

  reinstate(entry: LogEntry): Promise<void> {
    return this.db.transaction(async (tx) => {
      const user = await this.users.lock(tx, [entry.userId]).then(found);
      if (!user.suspendedAt) throw new Refusal('not_suspended');
      await this.users.reinstate(tx, user.id);
      await this.log.add(tx, 'reinstate', entry);
      await this.notifications.notify(tx, [user.id], 'reinstated');
    });
  }
}
