import { Module } from '@nestjs/common';
import { CallUpCache } from './call-up-cache';
import { ListingController } from './listing.controller';
import { ListingService } from './listing.service';

@Module({ controllers: [ListingController], providers: [CallUpCache, ListingService] })
export class ListingModule {}
