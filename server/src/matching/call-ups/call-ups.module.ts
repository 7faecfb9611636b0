import { Module } from '@nestjs/common';
import { CallUpsService } from './call-ups.service';

@Module({ providers: [CallUpsService], exports: [CallUpsService] })
export class CallUpsModule {}
