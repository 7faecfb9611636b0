import { Controller } from '@nestjs/common';
import { BlocksService } from '../../people/users/blocks.service';
import { type Call, Input } from '../../platform/http/call';
import { type Answer, Serve } from '../../platform/http/serve';
import { BlockingService } from './blocking.service';

@Controller()
export class BlockingController {
  constructor(
    private readonly blocks: BlocksService,
    private readonly blocking: BlockingService,
  ) {}

  @Serve('blockedPeople')
  list(
    @Input() { viewer, query, language }: Call<'blockedPeople'>,
  ): Promise<Answer<'blockedPeople'>> {
    return this.blocks.blockedBy(viewer.id, query, language);
  }

  @Serve('block')
  block(@Input() { viewer, params }: Call<'block'>): Promise<void> {
    return this.blocking.block(viewer.id, params.userId);
  }

  @Serve('unblock')
  unblock(@Input() { viewer, params }: Call<'unblock'>): Promise<void> {
    return this.blocks.remove(viewer.id, params.userId);
  }
}
