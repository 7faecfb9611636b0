import { Controller, StreamableFile } from '@nestjs/common';
import { Database } from '../../platform/database/database';
import { type Call, Input } from '../../platform/http/call';
import { type Answer, Serve } from '../../platform/http/serve';
import { DeletionService } from './deletion.service';
import { readUserData } from './export.queries';

@Controller()
export class PrivacyController {
  constructor(
    private readonly db: Database,
    private readonly deletion: DeletionService,
  ) {}

  @Serve('deletionOutlook')
  outlook(@Input() { viewer }: Call<'deletionOutlook'>): Promise<Answer<'deletionOutlook'>> {
    return this.deletion.outlook(viewer.id);
  }

  @Serve('deleteAccount')
  delete(@Input() { viewer, query }: Call<'deleteAccount'>): Promise<void> {
    return this.deletion.delete(viewer, query.giveUpCents);
  }

  @Serve('exportData')
  async export(@Input() { viewer }: Call<'exportData'>): Promise<StreamableFile> {
    const data = await this.db.transaction((tx) => readUserData(tx, viewer.id), {
      isolationLevel: 'repeatable read',
    });
    return new StreamableFile(Buffer.from(JSON.stringify(data, null, 2)), {
      disposition: 'attachment; filename="reforco.json"',
    });
  }
}
