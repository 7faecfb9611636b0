import { Module } from '@nestjs/common';
import { ListingController } from './listing.controller';
import { ListingService } from './listing.service';

@Module({ controllers: [ListingController], providers: [ListingService] })
export class ListingModule {}
