import { hash, randomBytes } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { type Credential, DAY_MS, HOUR_MS, MINUTE_MS, shifted } from '@reforco/contract';
import { and, eq, isNull, lt, sql } from 'drizzle-orm';
import { Database, type Transaction } from '../../platform/database/database';
import type { Viewer } from '../../platform/http/call';
import { Sweeper } from '../../platform/jobs/sweeper';
import { users } from '../users/users.tables';
import { signIns } from './auth.tables';

const IDLE_LIFETIME_MS = 30 * DAY_MS;
const RECENT_MS = 15 * MINUTE_MS;
/** Use is recorded this coarsely so that reading does not write. */
const USE_RECORDED_EVERY_MS = HOUR_MS;

export interface TokenHolder extends Viewer {
  hasProfile: boolean;
  suspended: boolean;
}

const hashOf = (token: string): string => hash('sha256', token, 'base64url');
const ago = (ms: number): Date => shifted(new Date(), -ms);

function prepareHolderQuery(db: Database) {
  return db
    .select({
      id: users.id,
      admin: users.admin,
      hasProfile: sql<boolean>`${users.displayName} is not null`,
      suspended: sql<boolean>`${users.suspendedAt} is not null`,
      signInId: signIns.id,
      provedAt: signIns.provedAt,
      usedAt: signIns.usedAt,
    })
    .from(signIns)
    .innerJoin(users, eq(users.id, signIns.userId))
    .where(and(eq(signIns.tokenHash, sql.placeholder('tokenHash')), isNull(users.deletedAt)))
    .prepare('token_holder');
}

@Injectable()
export class SignInsService {
  private readonly holderQuery: ReturnType<typeof prepareHolderQuery>;

  constructor(
    private readonly db: Database,
    sweeper: Sweeper,
  ) {
    this.holderQuery = prepareHolderQuery(db);
    sweeper.add('forget idle sign-ins', () =>
      db.delete(signIns).where(lt(signIns.usedAt, ago(IDLE_LIFETIME_MS))),
    );
  }

  async begin(tx: Transaction, userId: string): Promise<Credential> {
    const token = randomBytes(32).toString('base64url');
    const now = new Date();
    await tx
      .insert(signIns)
      .values({ tokenHash: hashOf(token), userId, provedAt: now, usedAt: now });
    return { token, userId };
  }

  async holderOf(token: string): Promise<TokenHolder | undefined> {
    const [row] = await this.holderQuery.execute({ tokenHash: hashOf(token) });
    if (!row || row.usedAt < ago(IDLE_LIFETIME_MS)) return undefined;
    if (row.usedAt < ago(USE_RECORDED_EVERY_MS)) {
      await this.db.update(signIns).set({ usedAt: new Date() }).where(eq(signIns.id, row.signInId));
    }
    return { ...row, signedInRecently: row.provedAt > ago(RECENT_MS) };
  }

  async markProved(signInId: string): Promise<void> {
    await this.db.update(signIns).set({ provedAt: new Date() }).where(eq(signIns.id, signInId));
  }

  async end(signInId: string): Promise<void> {
    await this.db.delete(signIns).where(eq(signIns.id, signInId));
  }

  async endAll(userId: string, tx: Transaction | Database = this.db): Promise<void> {
    await tx.delete(signIns).where(eq(signIns.userId, userId));
  }
}
