import { Injectable } from '@nestjs/common';
import type { Language, PageQuery } from '@reforco/contract';
import { and, eq, isNotNull, not } from 'drizzle-orm';
import { isFavourite } from '../../matching/discovery/is-favourite';
import { hasBlocked } from '../../people/users/not-blocked';
import { personColumns } from '../../people/users/person';
import { users } from '../../people/users/users.tables';
import { Database } from '../../platform/database/database';
import type { Viewer } from '../../platform/http/call';
import { found } from '../../platform/http/refusal';
import type { Answer } from '../../platform/http/serve';
import { readReviewsOf } from '../../trust/reviews/reviews.queries';

const RECENT_REVIEWS = 5;

type Profile = Answer<'publicProfile'>;

@Injectable()
export class PublicProfileService {
  constructor(private readonly db: Database) {}

  async read(id: string, viewer: Viewer, language: Language): Promise<Profile> {
    const [person, recent] = await Promise.all([
      this.visiblePerson(id, viewer, language),
      readReviewsOf(this.db, id, { limit: RECENT_REVIEWS }, language),
    ]);
    return { ...person, reviews: recent.items };
  }

  async reviews(
    id: string,
    viewer: Viewer,
    page: PageQuery,
    language: Language,
  ): Promise<Answer<'reviewsOfUser'>> {
    await this.visiblePerson(id, viewer, language);
    return readReviewsOf(this.db, id, page, language);
  }

  /** An account with no name is either deleted or not yet set up, and has no profile. */
  private visiblePerson(
    id: string,
    viewer: Viewer,
    language: Language,
  ): Promise<Omit<Profile, 'reviews'>> {
    const isOpenToViewer = viewer.admin ? undefined : not(hasBlocked(id, viewer.id));
    return this.db
      .select({
        ...personColumns(language),
        sports: users.sports,
        createdAt: users.createdAt,
        favourite: isFavourite(viewer.id, id),
        blocked: hasBlocked(viewer.id, id),
      })
      .from(users)
      .where(and(eq(users.id, id), isNotNull(users.displayName), isOpenToViewer))
      .then(found);
  }
}
