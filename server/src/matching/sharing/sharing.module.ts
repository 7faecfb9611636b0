import { Module } from '@nestjs/common';
import { ApplicationsModule } from '../applications/applications.module';
import { CallUpsModule } from '../call-ups/call-ups.module';
import { SharingController } from './sharing.controller';

@Module({ imports: [CallUpsModule, ApplicationsModule], controllers: [SharingController] })
export class SharingModule {}
