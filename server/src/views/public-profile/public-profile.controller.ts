import { Controller } from '@nestjs/common';
import { type Call, Input } from '../../platform/http/call';
import { type Answer, Serve } from '../../platform/http/serve';
import { PublicProfileService } from './public-profile.service';

@Controller()
export class PublicProfileController {
  constructor(private readonly profiles: PublicProfileService) {}

  @Serve('publicProfile')
  profile(
    @Input() { viewer, params, language }: Call<'publicProfile'>,
  ): Promise<Answer<'publicProfile'>> {
    return this.profiles.read(params.id, viewer, language);
  }

  @Serve('reviewsOfUser')
  reviews(
    @Input() { viewer, params, query, language }: Call<'reviewsOfUser'>,
  ): Promise<Answer<'reviewsOfUser'>> {
    return this.profiles.reviews(params.id, viewer, query, language);
  }
}
