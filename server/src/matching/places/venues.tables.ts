import { customType, doublePrecision, index, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

const searchWords = customType<{ data: string }>({ dataType: () => 'tsvector' });

/** One row for each venue however often it is played at, so a search does not grow with history. */
export const venues = pgTable(
  'venues',
  {
    nameKey: text().notNull(),
    town: text().notNull(),
    name: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    /** The words of its name, at weight A, and those of its town. */
    words: searchWords().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.nameKey, table.town] }),
    index('venues_by_words').using('gin', table.words).with({ fastupdate: false }),
  ],
);
