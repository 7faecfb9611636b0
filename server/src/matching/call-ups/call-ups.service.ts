import { Injectable } from '@nestjs/common';
import {
  type Actor,
  type CallUpState,
  callUpTransitions,
  canMove,
  type NewCallUp,
  priceFor,
  timeZoneAt,
  type Venue,
} from '@reforco/contract';
import { and, desc, eq, inArray, isNull, type SQLWrapper } from 'drizzle-orm';
import geohash from 'ngeohash';
import { users } from '../../people/users/users.tables';
import { Clock } from '../../platform/clock';
import { Database, onlyRow, type Reader, type Transaction } from '../../platform/database/database';
import { found } from '../../platform/http/refusal';
import { asOf } from './call-ups.rules';
import { type CallUpRow, callUps } from './call-ups.tables';

const RECENT_VENUES = 3;
const CALL_UPS_SEARCHED_FOR_VENUES = 50;

export type Draft = NewCallUp & { organizerId: string; replacesId?: string };

type Changes = Partial<Omit<CallUpRow, 'id' | 'state' | 'startsAt' | 'durationMin'>>;

@Injectable()
export class CallUpsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  get(id: string, reader: Reader = this.db): Promise<CallUpRow> {
    return reader.select().from(callUps).where(eq(callUps.id, id)).then(found);
  }

  /** Nothing if support has hidden the call-up or suspended its organizer. */
  async findPublic(id: string): Promise<CallUpRow | undefined> {
    const [row] = await this.db
      .select({ callUp: callUps })
      .from(callUps)
      .innerJoin(users, eq(users.id, callUps.organizerId))
      .where(and(eq(callUps.id, id), isNull(callUps.hiddenAt), isNull(users.suspendedAt)));
    return row?.callUp;
  }

  recentVenues(organizerId: string): Promise<Venue[]> {
    const latest = this.db
      .select()
      .from(callUps)
      .where(and(eq(callUps.organizerId, organizerId), isNull(callUps.hiddenAt)))
      .orderBy(desc(callUps.startsAt))
      .limit(CALL_UPS_SEARCHED_FOR_VENUES)
      .as('latest');
    const { venueName, lat, lng, createdAt } = latest;
    const lastUses = this.db
      .selectDistinctOn([venueName], { venueName, lat, lng, createdAt })
      .from(latest)
      .orderBy(venueName, desc(createdAt))
      .as('last_uses');
    return this.db.select().from(lastUses).orderBy(desc(lastUses.createdAt)).limit(RECENT_VENUES);
  }

  create(tx: Transaction, draft: Draft): Promise<CallUpRow> {
    const timeZone = timeZoneAt(draft);
    if (!timeZone) throw new Error('A venue must be in Portugal');
    const now = this.clock.now();
    return tx
      .insert(callUps)
      .values({
        ...draft,
        ...priceFor(draft.payCents, draft.spots),
        notes: draft.notes ?? '',
        geohash: geohash.encode(draft.lat, draft.lng),
        timeZone,
        createdAt: now,
        updatedAt: now,
      })
      .returning()
      .then(onlyRow);
  }

  /** The first lock of any transaction on a call-up. Starts the match if its time has come. */
  async lock(tx: Transaction, id: string): Promise<CallUpRow> {
    const callUp = await tx
      .select()
      .from(callUps)
      .where(eq(callUps.id, id))
      .for('no key update')
      .then(found);
    const isDue = callUp.state === 'paid' && asOf(callUp, this.clock.now()).state === 'in_progress';
    return isDue ? this.move(tx, callUp, { to: 'in_progress', by: 'clock' }) : callUp;
  }

  /** Locks in id order. Unlike `lock`, it applies no `paid` to `in_progress` transition. */
  lockCallUps(tx: Transaction, idSubquery: SQLWrapper): Promise<CallUpRow[]> {
    return tx
      .select()
      .from(callUps)
      .where(inArray(callUps.id, idSubquery))
      .orderBy(callUps.id)
      .for('no key update');
  }

  move(
    tx: Transaction,
    callUp: CallUpRow,
    { to, by }: { to: CallUpState; by: Actor },
    changes: Changes = {},
  ): Promise<CallUpRow> {
    if (!canMove(callUpTransitions, { from: callUp.state, to, by }))
      throw new Error(`The ${by} cannot take a call-up from ${callUp.state} to ${to}`);
    return this.write(tx, callUp.id, { ...changes, state: to });
  }

  change(tx: Transaction, callUp: CallUpRow, changes: Changes): Promise<CallUpRow> {
    return this.write(tx, callUp.id, changes);
  }

  async erase(tx: Transaction, organizerId: string): Promise<void> {
    await tx.update(callUps).set({ notes: '' }).where(eq(callUps.organizerId, organizerId));
  }

  private write(tx: Transaction, id: string, changes: Partial<CallUpRow>): Promise<CallUpRow> {
    return tx
      .update(callUps)
      .set({ ...changes, updatedAt: this.clock.now() })
      .where(eq(callUps.id, id))
      .returning()
      .then(onlyRow);
  }
}
