import { Module } from '@nestjs/common';
import { GeocoderService } from './geocoder.service';
import { Photon } from './photon';
import { PlacesController } from './places.controller';
import { VenuesService } from './venues.service';

@Module({
  controllers: [PlacesController],
  providers: [GeocoderService, Photon, VenuesService],
  exports: [VenuesService],
})
export class PlacesModule {}
