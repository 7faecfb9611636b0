import { Controller } from '@nestjs/common';
import { type Call, Input } from '../../platform/http/call';
import { type Answer, Serve } from '../../platform/http/serve';
import { ListingService } from './listing.service';

@Controller()
export class ListingController {
  constructor(private readonly listing: ListingService) {}

  @Serve('nearbyCallUps')
  list(@Input() { viewer, query }: Call<'nearbyCallUps'>): Promise<Answer<'nearbyCallUps'>> {
    return this.listing.list(viewer.id, query);
  }

  @Serve('callUpPins')
  async pins(@Input() { viewer, query }: Call<'callUpPins'>): Promise<Answer<'callUpPins'>> {
    return { items: await this.listing.pins(viewer.id, query), nextCursor: null };
  }
}
