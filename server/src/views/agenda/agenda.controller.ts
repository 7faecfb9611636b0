import { Controller } from '@nestjs/common';
import { type Call, Input } from '../../platform/http/call';
import { type Answer, Serve } from '../../platform/http/serve';
import { GamesService } from './games.service';
import { OrganizedService } from './organized.service';

@Controller()
export class AgendaController {
  constructor(
    private readonly organized: OrganizedService,
    private readonly games: GamesService,
  ) {}

  @Serve('organizedCallUps')
  asOrganizer(
    @Input() { viewer, query }: Call<'organizedCallUps'>,
  ): Promise<Answer<'organizedCallUps'>> {
    return this.organized.list(viewer.id, query);
  }

  @Serve('games')
  asAthlete(@Input() { viewer, query }: Call<'games'>): Promise<Answer<'games'>> {
    return this.games.list(viewer.id, query);
  }
}
