import type { Remedy, StuckMoney } from '@reforco/contract';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../../people/users/users.tables';
import { instant, primaryId } from '../../platform/database/columns';

/** Who in support moved money by hand, and why. */
export const appliedRemedies = pgTable(
  'applied_remedies',
  {
    id: primaryId(),
    /** A payment or a transfer. */
    itemId: uuid().notNull(),
    kind: text().$type<StuckMoney['kind']>().notNull(),
    remedy: text().$type<Remedy>().notNull(),
    adminId: uuid()
      .notNull()
      .references(() => users.id),
    note: text(),
    createdAt: instant().notNull(),
  },
  (table) => [index('applied_remedies_by_item').on(table.itemId)],
);
