import { Controller } from '@nestjs/common';
import type { Athlete, Page } from '@reforco/contract';
import { type Call, Input } from '../../platform/http/call';
import { Serve } from '../../platform/http/serve';
import { FavouritesService } from './favourites.service';
import { NearbyAthletesService } from './nearby-athletes.service';

@Controller()
export class DiscoveryController {
  constructor(
    private readonly nearby: NearbyAthletesService,
    private readonly favourites: FavouritesService,
  ) {}

  @Serve('nearbyAthletes')
  nearbyAthletes(
    @Input() { viewer, query, language }: Call<'nearbyAthletes'>,
  ): Promise<Page<Athlete>> {
    return this.nearby.around(viewer.id, query, language);
  }

  @Serve('favourites')
  listFavourites(@Input() { viewer, query, language }: Call<'favourites'>): Promise<Page<Athlete>> {
    return this.favourites.of(viewer.id, query, language);
  }

  @Serve('addFavourite')
  addFavourite(@Input() { viewer, params }: Call<'addFavourite'>): Promise<void> {
    return this.favourites.add(viewer.id, params.userId);
  }

  @Serve('removeFavourite')
  removeFavourite(@Input() { viewer, params }: Call<'removeFavourite'>): Promise<void> {
    return this.favourites.remove(viewer.id, params.userId);
  }
}
