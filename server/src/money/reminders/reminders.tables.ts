import type { NotificationKind } from '@reforco/contract';
import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { callUps } from '../../matching/call-ups/call-ups.tables';
import { instant } from '../../platform/database/columns';

export type ReminderKind = Extract<NotificationKind, 'pay_reminder' | 'game_reminder'>;

export const sentReminders = pgTable(
  'sent_reminders',
  {
    callUpId: uuid()
      .notNull()
      .references(() => callUps.id),
    kind: text().$type<ReminderKind>().notNull(),
    sentAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.callUpId, table.kind] }),
    index('sent_reminders_by_age').on(table.sentAt),
  ],
);
