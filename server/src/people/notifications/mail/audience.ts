import { boxAround, DAY_MS, limits, shifted } from '@reforco/contract';
import { and, between, desc, eq, gt, lt, lte, ne, notExists, notInArray, sql } from 'drizzle-orm';
import type { Reader } from '../../../platform/database/database';
import { distanceKmSql } from '../../../platform/database/distance';
import { notBlocked } from '../../users/not-blocked';
import { reaches } from '../../users/reach';
import { athleteReach, users } from '../../users/users.tables';
import type { CallUpFacts } from '../game';
import { alertMails, inboxes } from '../notifications.tables';
import { appIsClosed } from '../presence';
import type { Addressee } from './letters';

const WAVE_SIZE = 50;
const MOST_MAILS_PER_DAY = 3;

/** A city fills a wave from the first ring, which spares reading its whole audience. */
const RINGS_KM = [1, 3, 8, 20, limits.radiusKm.max];

export interface Wave {
  callUp: CallUpFacts;
  /** Those who know of it already. */
  skipIds: string[];
  now: Date;
}

function mostReliableWithin(
  reader: Reader,
  km: number,
  { callUp, skipIds, now }: Wave,
  count: number,
): Promise<Addressee[]> {
  const { south, north, west, east } = boxAround(callUp, km);
  const distance = distanceKmSql(athleteReach, callUp);
  const mailed = eq(alertMails.userId, users.id);
  const mailedToday = and(mailed, gt(alertMails.sentAt, shifted(now, -DAY_MS)));
  const mailedThis = and(mailed, eq(alertMails.callUpId, callUp.id));
  return reader
    .select({ userId: users.id, email: users.email, language: users.language })
    .from(athleteReach)
    .innerJoin(users, eq(users.id, athleteReach.userId))
    .leftJoin(inboxes, eq(inboxes.userId, users.id))
    .where(
      and(
        between(athleteReach.lat, south, north),
        between(athleteReach.lng, west, east),
        reaches(callUp, callUp.sport),
        lte(distance, km),
        ne(athleteReach.userId, callUp.organizerId),
        notInArray(athleteReach.userId, skipIds),
        sql`'callUps' <> all(${users.mutedByMail})`,
        appIsClosed(now),
        notBlocked(users.id, callUp.organizerId),
        notExists(reader.select().from(alertMails).where(mailedThis)),
        lt(reader.$count(alertMails, mailedToday), MOST_MAILS_PER_DAY),
      ),
    )
    .orderBy(desc(users.reputation), distance)
    .limit(count);
}

/** Who gets the next mails: ring by ring from the venue, and in each the most reliable first. */
export async function audienceOf(reader: Reader, wave: Wave): Promise<Addressee[]> {
  const chosen: Addressee[] = [];
  for (const km of RINGS_KM) {
    const skipIds = [...wave.skipIds, ...chosen.map(({ userId }) => userId)];
    const wanted = WAVE_SIZE - chosen.length;
    if (wanted === 0) break;
    chosen.push(...(await mostReliableWithin(reader, km, { ...wave, skipIds }, wanted)));
  }
  return chosen;
}
