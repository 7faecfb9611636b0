import { Injectable } from '@nestjs/common';
import type { Athlete, AthleteFilter, Language, Page } from '@reforco/contract';
import { and, eq, isNull, or, sql } from 'drizzle-orm';
import { areBlocked, notBlocked } from '../../people/users/not-blocked';
import { personColumns } from '../../people/users/person';
import { includesSport } from '../../people/users/sport-bits';
import { UsersService } from '../../people/users/users.service';
import { users } from '../../people/users/users.tables';
import { Clock } from '../../platform/clock';
import { Database, type Transaction } from '../../platform/database/database';
import { timeOrder, toPage } from '../../platform/database/paging';
import { Refusal } from '../../platform/http/refusal';
import { favourites } from './favourites.tables';

const { ownerId: owner, athleteId: athlete, createdAt: addedAt } = favourites;
const latestFirst = timeOrder(addedAt, athlete, 'desc');

@Injectable()
export class FavouritesService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly users: UsersService,
  ) {}

  async of(
    ownerId: string,
    { sport, cursor, limit }: AthleteFilter,
    language: Language,
  ): Promise<Page<Athlete>> {
    const rows = await this.db
      .select({
        ...personColumns(language),
        sports: users.sports,
        favourite: sql<boolean>`true`,
        addedAt,
      })
      .from(favourites)
      .innerJoin(users, eq(users.id, athlete))
      .where(
        and(
          eq(owner, ownerId),
          isNull(users.suspendedAt),
          notBlocked(athlete, ownerId),
          sport && includesSport(users.sportBits, sport),
          latestFirst.after(cursor),
        ),
      )
      .orderBy(...latestFirst.orderBy)
      .limit(limit + 1);
    return toPage(rows, limit, (row) => [row.addedAt, row.id]);
  }

  async add(ownerId: string, athleteId: string): Promise<void> {
    if (athleteId === ownerId) throw new Refusal('own_favourite');
    await this.db.transaction(async (tx) => {
      const both = await this.users.lock(tx, [ownerId, athleteId]);
      const members = both.filter(({ displayName, suspendedAt }) => displayName && !suspendedAt);
      if (members.length < 2 || (await areBlocked(tx, ownerId, athleteId)))
        throw new Refusal('not_found');
      await tx
        .insert(favourites)
        .values({ ownerId, athleteId, createdAt: this.clock.now() })
        .onConflictDoNothing();
    });
  }

  async remove(ownerId: string, athleteId: string): Promise<void> {
    await this.db.delete(favourites).where(and(eq(owner, ownerId), eq(athlete, athleteId)));
  }

  async erase(tx: Transaction, userId: string): Promise<void> {
    await tx.delete(favourites).where(or(eq(owner, userId), eq(athlete, userId)));
  }
}
