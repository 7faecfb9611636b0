import { Controller } from '@nestjs/common';
import type { Place } from '@reforco/contract';
import { type Call, Input } from '../../platform/http/call';
import { Serve } from '../../platform/http/serve';
import { GeocoderService } from './geocoder.service';
import { asPlace, nearestTown } from './towns';

@Controller()
export class PlacesController {
  constructor(private readonly geocoder: GeocoderService) {}

  @Serve('geocode')
  geocode(@Input() { viewer, query }: Call<'geocode'>): Promise<Place[]> {
    return this.geocoder.search(query.q, viewer.id);
  }

  @Serve('nearestPlace')
  nearest(@Input() { query }: Call<'nearestPlace'>): Place {
    return asPlace(nearestTown(query));
  }
}
