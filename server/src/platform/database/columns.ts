import { timestamp, uuid } from 'drizzle-orm/pg-core';

export const primaryId = () => uuid().primaryKey().defaultRandom();

/** Milliseconds, like a Date, so that a value read back is exact in a cursor. No default: the clock is handed in. */
export const instant = () => timestamp({ withTimezone: true, precision: 3 });
