import { Injectable } from '@nestjs/common';
import { isUnpaid, type NewReport } from '@reforco/contract';
import { RosterService } from '../../matching/applications/roster.service';
import { asOf } from '../../matching/call-ups/call-ups.rules';
import { CallUpsService } from '../../matching/call-ups/call-ups.service';
import { ChatService } from '../../matching/chat/chat.service';
import { UsersService } from '../../people/users/users.service';
import { Clock } from '../../platform/clock';
import type { Transaction } from '../../platform/database/database';
import { ReviewsService } from '../reviews/reviews.service';

type Subject = Pick<NewReport, 'subject' | 'subjectId'>;

/** What differs between the kinds of thing that can be reported. */
@Injectable()
export class SubjectsService {
  constructor(
    private readonly clock: Clock,
    private readonly users: UsersService,
    private readonly callUps: CallUpsService,
    private readonly roster: RosterService,
    private readonly chat: ChatService,
    private readonly reviews: ReviewsService,
  ) {}

  async authorOf(
    tx: Transaction,
    { subject, subjectId }: Subject,
    reporterId: string,
  ): Promise<string> {
    switch (subject) {
      case 'user':
        return (await this.users.get(subjectId, tx)).id;
      case 'call_up':
        return (await this.callUps.get(subjectId, tx)).organizerId;
      case 'message':
        return (await this.chat.messageSeenBy(subjectId, reporterId, tx)).senderId;
      case 'review':
        return (await this.reviews.get(subjectId, tx)).authorId;
    }
  }

  hide(tx: Transaction, { subject, subjectId }: Subject): Promise<void> {
    switch (subject) {
      case 'user':
        return this.users.removePhoto(tx, subjectId);
      case 'call_up':
        return this.hideCallUp(tx, subjectId);
      case 'message':
        return this.chat.hide(tx, subjectId);
      case 'review':
        return this.reviews.hide(tx, subjectId);
    }
  }

  /** A paid one goes ahead for those already in it, so that its money settles as usual. */
  private async hideCallUp(tx: Transaction, id: string): Promise<void> {
    const callUp = await this.roster.hide(tx, await this.callUps.lock(tx, id));
    if (isUnpaid(asOf(callUp, this.clock.now()))) await this.roster.cancel(tx, callUp, 'support');
  }
}
