import { Injectable } from '@nestjs/common';
import { shifted, windowsMs } from '@reforco/contract';
import { lt } from 'drizzle-orm';
import { Database, type Transaction } from '../../../platform/database/database';
import { Sweeper } from '../../../platform/jobs/sweeper';
import { gameOf } from '../game';
import { alertMails } from '../notifications.tables';
import { findWaveRecipients, type Wave } from './audience';
import { Letters } from './letters';

@Injectable()
export class AlertMail {
  constructor(
    private readonly letters: Letters,
    db: Database,
    sweeper: Sweeper,
  ) {
    sweeper.add('forget old call-up mails', (now) =>
      db.delete(alertMails).where(lt(alertMails.sentAt, shifted(now, -windowsMs.longestNotice))),
    );
  }

  /** Send one wave at a time, or two could together take someone past the daily limit. */
  async send(tx: Transaction, wave: Wave): Promise<void> {
    const audience = await findWaveRecipients(tx, wave);
    if (audience.length === 0) return;
    const callUpId = wave.callUp.id;
    const game = gameOf(wave.callUp);
    await tx
      .insert(alertMails)
      .values(audience.map(({ userId }) => ({ userId, callUpId, sentAt: wave.now })));
    const happening = { kind: 'call_up_nearby', callUpId, game } as const;
    await this.letters.queue(
      tx,
      audience.map((addressee) => ({ addressee, happening })),
    );
  }
}
