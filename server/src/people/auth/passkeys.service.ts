import { Inject, Injectable } from '@nestjs/common';
import {
  type Credential,
  MOST_PASSKEYS,
  type NewPasskey,
  type PasskeyProof,
} from '@reforco/contract';
import { and, desc, eq } from 'drizzle-orm';
import { Clock } from '../../platform/clock';
import { Database, type Transaction } from '../../platform/database/database';
import type { Submission } from '../../platform/http/call';
import { found, Refusal } from '../../platform/http/refusal';
import type { Answer } from '../../platform/http/serve';
import { Submissions } from '../../platform/http/submissions';
import { Outbox } from '../../platform/mail/outbox';
import { SETTINGS, type Settings } from '../../platform/settings';
import { UsersService } from '../users/users.service';
import { type PasskeyRow, passkeys } from './auth.tables';
import { PasskeyCeremonies } from './passkey-ceremonies';
import { type PasskeyChange, passkeyLetter } from './passkey-letter';
import { SignInsService } from './sign-ins.service';

@Injectable()
export class PasskeysService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly ceremonies: PasskeyCeremonies,
    private readonly signIns: SignInsService,
    private readonly users: UsersService,
    private readonly submissions: Submissions,
    private readonly outbox: Outbox,
    @Inject(SETTINGS) private readonly settings: Settings,
  ) {}

  list(userId: string): Promise<PasskeyRow[]> {
    return this.db
      .select()
      .from(passkeys)
      .where(eq(passkeys.userId, userId))
      .orderBy(desc(passkeys.createdAt));
  }

  async startAdding(userId: string): Promise<Answer<'startAddingPasskey'>> {
    const [user, held] = await Promise.all([this.users.get(userId), this.list(userId)]);
    // Said now as well, before the phone stores a passkey that would then be turned down.
    if (held.length >= MOST_PASSKEYS) throw new Refusal('too_many_passkeys');
    return this.ceremonies.startAdding(user, held);
  }

  async add(userId: string, sent: NewPasskey, submission?: Submission): Promise<PasskeyRow> {
    const id = await this.submissions.createOnce(submission, async (tx) => {
      const [user] = await this.users.lock(tx, [userId]);
      if (user?.deletedAt) throw new Refusal('signed_out');
      const held = await tx.$count(passkeys, eq(passkeys.userId, userId));
      if (held >= MOST_PASSKEYS) throw new Refusal('too_many_passkeys');

      const verified = await this.ceremonies.finishAdding(tx, userId, sent);
      const [added] = await tx
        .insert(passkeys)
        .values({ ...verified, userId, createdAt: this.clock.now() })
        .onConflictDoNothing()
        .returning();
      if (!added) throw new Refusal('passkey_refused');
      await this.announce(tx, userId, 'added');
      return added.id;
    });
    return this.db.select().from(passkeys).where(eq(passkeys.id, id)).then(found);
  }

  remove(userId: string, id: string): Promise<void> {
    return this.db.transaction(async (tx) => {
      await tx
        .delete(passkeys)
        .where(and(eq(passkeys.id, id), eq(passkeys.userId, userId)))
        .returning()
        .then(found);
      await this.announce(tx, userId, 'removed');
    });
  }

  async removeAll(tx: Transaction, userId: string): Promise<void> {
    await tx.delete(passkeys).where(eq(passkeys.userId, userId));
  }

  signIn(proof: PasskeyProof): Promise<Credential> {
    return this.db.transaction(async (tx) => {
      const [passkey] = await tx
        .select()
        .from(passkeys)
        .where(eq(passkeys.credentialId, proof.response.id))
        .for('no key update');
      if (!passkey) throw new Refusal('passkey_refused');
      const counter = await this.ceremonies.finishSignIn(tx, passkey, proof);
      await tx
        .update(passkeys)
        .set({ counter, lastUsedAt: this.clock.now() })
        .where(eq(passkeys.id, passkey.id));
      return this.signIns.begin(tx, passkey.userId);
    });
  }

  private async announce(tx: Transaction, userId: string, change: PasskeyChange): Promise<void> {
    const { email, language } = await this.users.get(userId, tx);
    if (!email) return;
    const letter = passkeyLetter(change, language, this.settings.CONTACT_EMAIL);
    await this.outbox.queue(tx, { to: email, ...letter });
  }
}
