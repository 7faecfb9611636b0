import { Injectable } from '@nestjs/common';
import { type Language, reviewDeadline } from '@reforco/contract';
import { asOf } from '../../matching/call-ups/call-ups.rules';
import type { CallUpRow } from '../../matching/call-ups/call-ups.tables';
import { UsersService } from '../../people/users/users.service';
import type { UserRow } from '../../people/users/users.tables';
import { Clock } from '../../platform/clock';
import { Database, onlyRow } from '../../platform/database/database';
import type { Answer } from '../../platform/http/serve';
import { whyNotReview } from '../../trust/reviews/reviews.rules';
import {
  type Dealing,
  type HistoryQuery,
  readCosts,
  readDealings,
  readPastCallUps,
} from './history.queries';
import { athleteResult, organizerResult } from './results';

type Entry = Answer<'history'>['items'][number];
type Counterpart = Entry['counterparts'][number];

interface Occasion {
  callUp: CallUpRow;
  viewer: UserRow;
  now: Date;
}

function counterpartOf(dealing: Dealing, { callUp, viewer, now }: Occasion): Counterpart {
  const { counterpart, booking, reviewId, reachable } = dealing;
  const actions: Counterpart['actions'] = [];
  if (!reviewId && !whyNotReview(callUp, booking, now)) actions.push('review');
  if (reachable && viewer.id === callUp.organizerId) actions.push('invite');
  return { ...counterpart, actions: viewer.suspendedAt || counterpart.deleted ? [] : actions };
}

function entryOf(occasion: Occasion, dealings: Dealing[], costCents?: number): Entry {
  const { callUp, viewer } = occasion;
  const counterparts = dealings.map((dealing) => counterpartOf(dealing, occasion));
  const mayReview = counterparts.some(({ actions }) => actions.includes('review'));
  return {
    ...callUp,
    ...(viewer.id === callUp.organizerId
      ? organizerResult(callUp, dealings, costCents)
      : athleteResult(callUp, onlyRow(dealings))),
    callUpId: callUp.id,
    counterparts,
    reviewBy: mayReview && callUp.completedAt ? reviewDeadline(callUp.completedAt) : null,
  };
}

@Injectable()
export class HistoryService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly users: UsersService,
  ) {}

  async read(
    viewerId: string,
    query: HistoryQuery,
    language: Language,
  ): Promise<Answer<'history'>> {
    const now = this.clock.now();
    const { items: past, nextCursor } = await readPastCallUps(this.db, viewerId, query, now);
    const ids = past.map(({ id }) => id);
    const [viewer, dealings, costs] = await Promise.all([
      this.users.get(viewerId),
      readDealings(this.db, ids, viewerId, language),
      readCosts(this.db, ids),
    ]);
    const items = past.map((callUp) =>
      entryOf(
        { callUp: asOf(callUp, now), viewer, now },
        dealings.filter(({ callUpId }) => callUpId === callUp.id),
        costs.get(callUp.id),
      ),
    );
    return { items, nextCursor };
  }
}
