import { sql } from 'drizzle-orm';
import { alerts, notices, wakes } from '../notifications.tables';

/** The last place in the order. Whoever reads it can also see everything up to it. */
export const head = sql`greatest(0,
  (select max(seq) from ${notices}), (select max(seq) from ${alerts}), (select max(seq) from ${wakes})
)`.mapWith(Number);
