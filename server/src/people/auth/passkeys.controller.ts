import { Controller } from '@nestjs/common';
import type { Credential } from '@reforco/contract';
import { type Call, Input } from '../../platform/http/call';
import { type Answer, Serve } from '../../platform/http/serve';
import { PasskeyCeremonies } from './passkey-ceremonies';
import { PasskeysService } from './passkeys.service';

@Controller()
export class PasskeysController {
  constructor(
    private readonly passkeys: PasskeysService,
    private readonly ceremonies: PasskeyCeremonies,
  ) {}

  @Serve('listPasskeys')
  async list(@Input() { viewer }: Call<'listPasskeys'>): Promise<Answer<'listPasskeys'>> {
    return { items: await this.passkeys.list(viewer.id), nextCursor: null };
  }

  @Serve('startAddingPasskey')
  startAdding(
    @Input() { viewer }: Call<'startAddingPasskey'>,
  ): Promise<Answer<'startAddingPasskey'>> {
    return this.passkeys.startAdding(viewer.id);
  }

  @Serve('addPasskey')
  add(@Input() { viewer, body, submission }: Call<'addPasskey'>): Promise<Answer<'addPasskey'>> {
    return this.passkeys.add(viewer.id, body, submission);
  }

  @Serve('removePasskey')
  remove(@Input() { viewer, params }: Call<'removePasskey'>): Promise<void> {
    return this.passkeys.remove(viewer.id, params.id);
  }

  @Serve('startPasskeySignIn')
  startSignIn(): Promise<Answer<'startPasskeySignIn'>> {
    return this.ceremonies.startSignIn();
  }

  @Serve('signInWithPasskey')
  signIn(@Input() { body }: Call<'signInWithPasskey'>): Promise<Credential> {
    return this.passkeys.signIn(body);
  }
}
