import { Injectable } from '@nestjs/common';
import { type CallUpFilter, type PageQuery, type Pin, shifted, windowsMs } from '@reforco/contract';
import { z } from 'zod';
import { Clock } from '../../platform/clock';
import { Database } from '../../platform/database/database';
import { cursorInstantSchema, readCursor, toPage } from '../../platform/database/paging';
import type { Answer } from '../../platform/http/serve';
import { CallUpCache } from './call-up-cache';
import { prepareListQuery, preparePinsQuery } from './listing.queries';

const cursorSchema = z.tuple([cursorInstantSchema, z.guid()]);
const beforeEverything = ['-infinity', '00000000-0000-0000-0000-000000000000'];
const noFilter = { sport: null, minPayCents: 0, west: -180, south: -90, east: 180, north: 90 };

/** The call-ups on offer to an athlete. Someone with no sport, or suspended, has no reach and gets none. */
@Injectable()
export class ListingService {
  private readonly listQuery: ReturnType<typeof prepareListQuery>;
  private readonly pinsQuery: ReturnType<typeof preparePinsQuery>;

  constructor(
    private readonly clock: Clock,
    private readonly cache: CallUpCache,
    db: Database,
  ) {
    this.listQuery = prepareListQuery(db);
    this.pinsQuery = preparePinsQuery(db);
  }

  async list(
    athleteId: string,
    { cursor, limit, ...filter }: CallUpFilter & PageQuery,
  ): Promise<Answer<'nearbyCallUps'>> {
    const search = this.searchFor(athleteId, filter, cursor);
    const matches = await this.listQuery.execute({ ...search, limit: limit + 1 });
    await this.cache.refreshRows(matches);
    const rows = matches.map(({ id, distanceKm, applicationState, invited }) => ({
      distanceKm,
      applicationState,
      invited,
      ...this.cache.getRow(id),
    }));
    return toPage(rows, limit, ({ startsAt, id }) => [startsAt, id]);
  }

  /** Not paged: one radius and thirty days bound them, and a map with some missing would mislead. */
  pins(athleteId: string, filter: CallUpFilter): Promise<Pin[]> {
    return this.pinsQuery.execute({ ...this.searchFor(athleteId, filter), limit: null });
  }

  private searchFor(
    athleteId: string,
    filter: CallUpFilter,
    cursor?: string,
  ): Record<string, unknown> {
    const [afterStart, afterId] = cursor ? readCursor(cursor, cursorSchema) : beforeEverything;
    const lapsedUpTo = shifted(this.clock.now(), windowsMs.payBeforeStart).toISOString();
    return { ...noFilter, ...filter, athleteId, afterStart, afterId, lapsedUpTo };
  }
}
