import { boxAround, DAY_MS, limits, shifted } from '@reforco/contract';
import { and, desc, eq, gt, lt, lte, ne, notExists, notInArray, sql } from 'drizzle-orm';
import type { Reader } from '../../../platform/database/database';
import { distanceKmSql } from '../../../platform/database/distance';
import { hiddenFrom } from '../../users/not-blocked';
import { reaches } from '../../users/reach';
import { athleteReach, users } from '../../users/users.tables';
import type { CallUpFacts } from '../game';
import { alertMails, inboxes } from '../notifications.tables';
import { appIsClosed } from '../presence';
import type { Addressee } from './letters';

const WAVE_SIZE = 50;
const MOST_MAILS_PER_DAY = 3;

/** A city fills a wave from the first ring, which spares reading its whole audience. */
const RINGS_KM = [0.3, 1, 3, 8, 20, limits.radiusKm.max];

export interface Wave {
  callUp: CallUpFacts;
  /** Those who know of it already. */
  skipIds: string[];
  now: Date;
}

function findMostReliableWithin(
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
        sql`point(${athleteReach.lng}, ${athleteReach.lat})
          <@ box(point(${west}, ${south}), point(${east}, ${north}))`,
        reaches(callUp, callUp.sport),
        lte(distance, km),
        ne(athleteReach.userId, callUp.organizerId),
        notInArray(athleteReach.userId, skipIds),
        sql`'callUps' <> all(${users.mutedByMail})`,
        appIsClosed(now),
        notInArray(athleteReach.userId, hiddenFrom(callUp.organizerId)),
        notExists(reader.select().from(alertMails).where(mailedThis)),
        lt(reader.$count(alertMails, mailedToday), MOST_MAILS_PER_DAY),
      ),
    )
    .orderBy(desc(users.reputation), distance)
    .limit(count);
}

/** Who gets the next mails: ring by ring from the venue, and in each the most reliable first. */
export async function findWaveRecipients(reader: Reader, wave: Wave): Promise<Addressee[]> {
  const chosen: Addressee[] = [];
  for (const km of RINGS_KM) {
    const skipIds = [...wave.skipIds, ...chosen.map(({ userId }) => userId)];
    const remainingCount = WAVE_SIZE - chosen.length;
    if (remainingCount === 0) break;
    chosen.push(
      ...(await findMostReliableWithin(reader, km, { ...wave, skipIds }, remainingCount)),
    );
  }
  return chosen;
}
