import { Inject, Injectable } from '@nestjs/common';
import { DeparturesService } from '../../money/departures/departures.service';
import { Database } from '../../platform/database/database';
import type { Viewer } from '../../platform/http/call';
import { Refusal } from '../../platform/http/refusal';
import type { Answer } from '../../platform/http/serve';
import { Outbox } from '../../platform/mail/outbox';
import { SETTINGS, type Settings } from '../../platform/settings';
import { deletionLetter } from './deletion-letter';
import { ErasureService } from './erasure.service';

@Injectable()
export class DeletionService {
  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly db: Database,
    private readonly outbox: Outbox,
    private readonly departures: DeparturesService,
    private readonly erasure: ErasureService,
  ) {}

  outlook(userId: string): Promise<Answer<'deletionOutlook'>> {
    return this.departures.outlook(this.db, userId);
  }

  delete(viewer: Viewer, giveUpCents: number): Promise<void> {
    return this.db.transaction(async (tx) => {
      const user = await this.departures.closeAccount(tx, viewer.id, giveUpCents);
      if (!user.email) throw new Refusal('signed_out');
      // Only now, so that nobody signs in again just to learn that their money is in the way.
      if (!viewer.signedInRecently) throw new Refusal('recent_sign_in_required');
      await this.erasure.erase(tx, user);
      await this.outbox.discardAllTo(tx, user.email);
      const letter = deletionLetter(user.language, user.givenUpCents, this.settings.CONTACT_EMAIL);
      await this.outbox.queue(tx, { to: user.email, ...letter });
    });
  }
}
