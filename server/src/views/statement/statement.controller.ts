import { Controller, StreamableFile } from '@nestjs/common';
import { type Call, Input } from '../../platform/http/call';
import { Serve } from '../../platform/http/serve';
import { StatementService } from './statement.service';

@Controller()
export class StatementController {
  constructor(private readonly statements: StatementService) {}

  @Serve('earningsStatement')
  async downloadStatement(
    @Input() { viewer, query, language }: Call<'earningsStatement'>,
  ): Promise<StreamableFile> {
    const year = query.year ?? this.statements.currentYear();
    const csv = await this.statements.buildEarningsCsv(viewer.id, year, language);
    return new StreamableFile(Buffer.from(csv), {
      disposition: `attachment; filename="reforco-${year}.csv"`,
    });
  }
}
