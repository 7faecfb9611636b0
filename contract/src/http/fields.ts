import { z } from 'zod';
import { inQuery, wholeNumber } from '../input/numbers';
import { problem } from '../input/problems';
import { limits } from '../rules/limits';
import { sports } from '../rules/sports';

/** An id in a request. Ids are compared as text, so their case is settled here. */
export const idSchema = z.guid().toLowerCase();
export const idParams = z.object({ id: idSchema });
export const userIdParams = z.object({ userId: idSchema });

/** An instant in an answer: a Date on the server, ISO text on the wire. */
export const instantSchema = z
  .date()
  .transform((date) => date.toISOString())
  .pipe(z.string().meta({ format: 'date-time' }));

export const sportSchema = z.enum(
  sports,
  problem({ en: 'Choose a sport', pt: 'Escolhe um desporto' }),
);

export const pageQuerySchema = z.object({
  cursor: z.string().max(300).optional(),
  limit: inQuery(wholeNumber(limits.pageSize)).default(limits.pageSize.usual),
});
export type PageQuery = z.output<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(item: Item) {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
