import { randomInt } from 'node:crypto';
import { Inject, Injectable } from '@nestjs/common';
import {
  type Language,
  MINUTE_MS,
  type Rate,
  shifted,
  SIGN_IN_CODE_DIGITS,
} from '@reforco/contract';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { Database, type Transaction } from '../../platform/database/database';
import { RateLimits } from '../../platform/http/rate-limits';
import { Refusal } from '../../platform/http/refusal';
import { Sweeper } from '../../platform/jobs/sweeper';
import { KeyedHash } from '../../platform/keyed-hash';
import { Outbox } from '../../platform/mail/outbox';
import { LOG, type Log } from '../../platform/monitoring/log';
import { signInCodes } from './auth.tables';
import { codeLetter } from './code-letter';

const LIFETIME_MS = 10 * MINUTE_MS;
const TRIES_PER_CODE = 5;
const codesPerAddress: Rate = { calls: 30, perMinutes: 60 };
const failuresPerAddress: Rate = { calls: 15, perMinutes: 60 };

@Injectable()
export class CodesService {
  constructor(
    private readonly db: Database,
    private readonly hash: KeyedHash,
    private readonly outbox: Outbox,
    private readonly rateLimits: RateLimits,
    @Inject(LOG) private readonly log: Log,
    sweeper: Sweeper,
  ) {
    sweeper.add('forget expired codes', () =>
      db.delete(signInCodes).where(lt(signInCodes.expiresAt, new Date())),
    );
  }

  async send(email: string, language: Language): Promise<void> {
    await this.rateLimits.spend('code sent', email, codesPerAddress);
    const code = String(randomInt(10 ** SIGN_IN_CODE_DIGITS)).padStart(SIGN_IN_CODE_DIGITS, '0');
    const fresh = {
      codeHash: this.hashOf(email, code),
      tries: 0,
      expiresAt: shifted(new Date(), LIFETIME_MS),
    };
    await this.db
      .insert(signInCodes)
      .values({ email, ...fresh })
      .onConflictDoUpdate({ target: signInCodes.email, set: fresh });
    await this.outbox
      .sendNow({ to: email, ...codeLetter(code, language) })
      .catch((err: unknown) => {
        this.log.warn({ err }, 'sign-in code not sent');
        throw new Refusal('mail_unavailable');
      });
  }

  /** Uses the code up, or refuses. */
  async redeem(email: string, code: string): Promise<void> {
    // Each try is counted before it is judged, so that guesses sent together all count.
    await this.rateLimits.spend('code tried', email, failuresPerAddress);
    const ofAddress = eq(signInCodes.email, email);
    const counted = await this.db
      .update(signInCodes)
      .set({ tries: sql`${signInCodes.tries} + 1` })
      .where(
        and(
          ofAddress,
          lt(signInCodes.tries, TRIES_PER_CODE),
          gt(signInCodes.expiresAt, new Date()),
        ),
      );
    const used = counted.rowCount
      ? await this.db
          .delete(signInCodes)
          .where(and(ofAddress, eq(signInCodes.codeHash, this.hashOf(email, code))))
      : undefined;
    if (!used?.rowCount) throw new Refusal('wrong_code', { field: 'code' });
    await Promise.all([
      this.rateLimits.reset('code tried', email),
      this.rateLimits.reset('code sent', email),
    ]);
  }

  async revoke(tx: Transaction, email: string): Promise<void> {
    await tx.delete(signInCodes).where(eq(signInCodes.email, email));
  }

  private hashOf(email: string, code: string): string {
    return this.hash.of('sign-in code', `${email} ${code}`);
  }
}
