import { Injectable } from '@nestjs/common';
import type { Credential, Language } from '@reforco/contract';
import { Database, type Transaction } from '../../platform/database/database';
import type { Viewer } from '../../platform/http/call';
import { Refusal } from '../../platform/http/refusal';
import { UsersService } from '../users/users.service';
import type { UserRow } from '../users/users.tables';
import { CodesService } from './codes.service';
import { PasskeysService } from './passkeys.service';
import { SignInsService } from './sign-ins.service';

@Injectable()
export class AuthService {
  constructor(
    private readonly db: Database,
    private readonly codes: CodesService,
    private readonly passkeys: PasskeysService,
    private readonly signIns: SignInsService,
    private readonly users: UsersService,
  ) {}

  async signIn(email: string, code: string, language: Language): Promise<Credential> {
    await this.codes.redeem(email, code);
    return this.db.transaction(async (tx) => {
      const user = await this.users.findOrCreate(tx, email, language);
      return this.signIns.begin(tx, user.id);
    });
  }

  async confirmIdentity(viewer: Viewer, code: string): Promise<void> {
    const { email } = await this.users.get(viewer.id);
    if (!email) throw new Refusal('signed_out');
    await this.codes.redeem(email, code);
    await this.signIns.markProved(viewer.signInId);
  }

  /** Erases every way into an account that is being deleted. */
  async erase(tx: Transaction, { id, email }: Pick<UserRow, 'id' | 'email'>): Promise<void> {
    if (email) await this.codes.revoke(tx, email);
    await this.passkeys.removeAll(tx, id);
    await this.signIns.endAll(id, tx);
  }
}
