import { Controller } from '@nestjs/common';
import { type Call, Input } from '../../platform/http/call';
import { type Answer, Serve } from '../../platform/http/serve';
import { HistoryService } from './history.service';

@Controller()
export class HistoryController {
  constructor(private readonly history: HistoryService) {}

  @Serve('history')
  list(@Input() { viewer, query, language }: Call<'history'>): Promise<Answer<'history'>> {
    return this.history.read(viewer.id, query, language);
  }
}
