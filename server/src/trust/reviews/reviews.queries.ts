import type { Language, PageQuery } from '@reforco/contract';
import { and, eq, getTableColumns, isNull, type SQL } from 'drizzle-orm';
import { shownName } from '../../people/users/person';
import { users } from '../../people/users/users.tables';
import { onlyRow, type Reader } from '../../platform/database/database';
import { timeOrder, toPage } from '../../platform/database/paging';
import type { Answer } from '../../platform/http/serve';
import { reviews } from './reviews.tables';

const newestFirst = timeOrder(reviews.createdAt, reviews.id, 'desc');

/** Holds for the reviews that show on a person's profile and make up their rating. */
export function countsFor(targetId: string): SQL | undefined {
  return and(eq(reviews.targetId, targetId), isNull(reviews.hiddenAt));
}

function signedReviews(reader: Reader, language: Language) {
  return reader
    .select({
      ...getTableColumns(reviews),
      authorName: shownName(language),
      authorPhotoUrl: users.photoUrl,
    })
    .from(reviews)
    .innerJoin(users, eq(users.id, reviews.authorId));
}

export function readReview(
  reader: Reader,
  id: string,
  language: Language,
): Promise<Answer<'review'>> {
  return signedReviews(reader, language).where(eq(reviews.id, id)).then(onlyRow);
}

export async function readReviewsOf(
  reader: Reader,
  targetId: string,
  { cursor, limit }: PageQuery,
  language: Language,
): Promise<Answer<'reviewsOfUser'>> {
  const rows = await signedReviews(reader, language)
    .where(and(countsFor(targetId), newestFirst.after(cursor)))
    .orderBy(...newestFirst.orderBy)
    .limit(limit + 1);
  return toPage(rows, limit, ({ createdAt, id }) => [createdAt, id]);
}
