import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { UsersModule } from '../users/users.module';
import { AccessGuard } from './access.guard';
import { AuthController } from './auth.controller';
import { AuthService } from './auth.service';
import { CodesService } from './codes.service';
import { SignInsService } from './sign-ins.service';

@Module({
  imports: [UsersModule],
  controllers: [AuthController],
  providers: [
    AuthService,
    CodesService,
    SignInsService,
    { provide: APP_GUARD, useClass: AccessGuard },
  ],
  exports: [SignInsService],
})
export class AuthModule {}
