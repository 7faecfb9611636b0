import { Injectable } from '@nestjs/common';
import { DAY_MS, shifted } from '@reforco/contract';
import { eq, lt } from 'drizzle-orm';
import { Database, onlyRow, type Transaction } from '../database/database';
import { Sweeper } from '../jobs/sweeper';
import { KeyedHash } from '../keyed-hash';
import type { Submission } from './call';
import { submissions } from './http.tables';
import { Refusal } from './refusal';

const REMEMBERED_MS = 7 * DAY_MS;

@Injectable()
export class Submissions {
  constructor(
    private readonly db: Database,
    private readonly hash: KeyedHash,
    sweeper: Sweeper,
  ) {
    sweeper.add('forget old submissions', () =>
      db.delete(submissions).where(lt(submissions.createdAt, shifted(new Date(), -REMEMBERED_MS))),
    );
  }

  /**
   * Runs `create` in a transaction and gives the id of what it made. The Idempotency-Key commits
   * with it, so a repeat, even a concurrent one, gets that id and creates nothing.
   */
  createOnce(
    submission: Submission | undefined,
    create: (tx: Transaction) => Promise<string>,
  ): Promise<string> {
    if (!submission) return this.db.transaction(create);
    const keyHash = this.hash.of('submission key', `${submission.userId} ${submission.key}`);
    const contentHash = this.hash.of('submission content', JSON.stringify(submission.content));
    return this.db.transaction(async (tx) => {
      const first = await tx
        .insert(submissions)
        .values({ keyHash, contentHash, createdAt: new Date() })
        .onConflictDoUpdate({ target: submissions.keyHash, set: { keyHash } })
        .returning()
        .then(onlyRow);
      if (first.contentHash !== contentHash) throw new Refusal('key_reused');
      if (first.createdId) return first.createdId;
      const createdId = await create(tx);
      await tx.update(submissions).set({ createdId }).where(eq(submissions.keyHash, keyHash));
      return createdId;
    });
  }
}
