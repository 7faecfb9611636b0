import { Controller } from '@nestjs/common';
import type { Credential } from '@reforco/contract';
import { type Call, Input } from '../../platform/http/call';
import { Serve } from '../../platform/http/serve';
import { AuthService } from './auth.service';
import { CodesService } from './codes.service';
import { SignInsService } from './sign-ins.service';

@Controller()
export class AuthController {
  constructor(
    private readonly auth: AuthService,
    private readonly codes: CodesService,
    private readonly signIns: SignInsService,
  ) {}

  @Serve('requestCode')
  requestCode(@Input() { body, language }: Call<'requestCode'>): Promise<void> {
    return this.codes.send(body.email, language);
  }

  @Serve('signIn')
  signIn(@Input() { body, language }: Call<'signIn'>): Promise<Credential> {
    return this.auth.signIn(body.email, body.code, language);
  }

  @Serve('confirmIdentity')
  confirmIdentity(@Input() { viewer, body }: Call<'confirmIdentity'>): Promise<void> {
    return this.auth.confirmIdentity(viewer, body.code);
  }

  @Serve('signOut')
  signOut(@Input() { viewer }: Call<'signOut'>): Promise<void> {
    return this.signIns.end(viewer.signInId);
  }

  @Serve('signOutEverywhere')
  signOutEverywhere(@Input() { viewer }: Call<'signOutEverywhere'>): Promise<void> {
    return this.signIns.endAll(viewer.id);
  }
}
