import { Injectable } from '@nestjs/common';
import { ApplicationsService } from '../../matching/applications/applications.service';
import { CallUpsService } from '../../matching/call-ups/call-ups.service';
import { ChatService } from '../../matching/chat/chat.service';
import { FavouritesService } from '../../matching/discovery/favourites.service';
import { InvitationsService } from '../../matching/invitations/invitations.service';
import { RemediesService } from '../../money/stuck-money/remedies.service';
import { AuthService } from '../../people/auth/auth.service';
import { NotificationsService } from '../../people/notifications/notifications.service';
import { BlocksService } from '../../people/users/blocks.service';
import { UsersService } from '../../people/users/users.service';
import type { UserRow } from '../../people/users/users.tables';
import type { Transaction } from '../../platform/database/database';
import { DisputesService } from '../disputes/disputes.service';
import { ModerationLog } from '../moderation/moderation-log';
import { ReportsService } from '../moderation/reports.service';
import { ReviewsService } from '../reviews/reviews.service';

interface PersonalDataStore {
  erase(tx: Transaction, userId: string): Promise<void>;
}

/** Erases a user's personal data from every module that stores any. */
@Injectable()
export class ErasureService {
  private readonly stores: PersonalDataStore[];

  constructor(
    private readonly users: UsersService,
    private readonly auth: AuthService,
    blocks: BlocksService,
    notifications: NotificationsService,
    callUps: CallUpsService,
    applications: ApplicationsService,
    invitations: InvitationsService,
    chat: ChatService,
    favourites: FavouritesService,
    remedies: RemediesService,
    reviews: ReviewsService,
    disputes: DisputesService,
    reports: ReportsService,
    moderationLog: ModerationLog,
  ) {
    this.stores = [
      blocks,
      notifications,
      callUps,
      applications,
      invitations,
      chat,
      favourites,
      remedies,
      reviews,
      disputes,
      reports,
      moderationLog,
    ];
  }

  async erase(tx: Transaction, user: UserRow): Promise<void> {
    await this.auth.erase(tx, user);
    for (const store of this.stores) await store.erase(tx, user.id);
    // Last, because changing the e-mail, a unique key, holds up every insert that refers to the user.
    await this.users.anonymise(tx, user.id);
  }
}
