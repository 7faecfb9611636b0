import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { UsersModule } from '../users/users.module';
import { AccessGuard } from './access.guard';
import { AppLinksController } from './app-links.controller';
import { AuthController } from './auth.controller';
import { AuthService } from './auth.service';
import { CodesService } from './codes.service';
import { PasskeyCeremonies } from './passkey-ceremonies';
import { PasskeysController } from './passkeys.controller';
import { PasskeysService } from './passkeys.service';
import { SignInsService } from './sign-ins.service';

@Module({
  imports: [UsersModule],
  controllers: [AuthController, PasskeysController, AppLinksController],
  providers: [
    AuthService,
    CodesService,
    PasskeyCeremonies,
    PasskeysService,
    SignInsService,
    { provide: APP_GUARD, useClass: AccessGuard },
  ],
  exports: [AuthService, SignInsService],
})
export class AuthModule {}
