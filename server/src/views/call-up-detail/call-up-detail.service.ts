import { Inject, Injectable } from '@nestjs/common';
import {
  type ApiErrorBody,
  applicationActions,
  bookingActions,
  callUpActions,
  distanceKm,
  type Language,
  pathOf,
} from '@reforco/contract';
import { asOf, spotsToReplace } from '../../matching/call-ups/call-ups.rules';
import { ChatService } from '../../matching/chat/chat.service';
import { PaymentsService } from '../../money/payments/payments.service';
import { Clock } from '../../platform/clock';
import { Database } from '../../platform/database/database';
import { type Objection, Refusal } from '../../platform/http/refusal';
import type { Answer } from '../../platform/http/serve';
import { SETTINGS, type Settings } from '../../platform/settings';
import {
  type Participant,
  readParticipants,
  readViewing,
  type Viewing,
} from './call-up-detail.queries';
import {
  applicationObjections,
  bookingObjections,
  callUpObjections,
  type Occasion,
  openAmong,
} from './objections';

type Detail = Answer<'callUp'>;

function maySee(viewing: Viewing, participants: Participant[]): boolean {
  const { callUp, viewer, organizer, unblocked } = viewing;
  const isParty = viewer.id === organizer.id || participants.length > 0;
  return isParty || viewer.admin || (unblocked && !callUp.hiddenAt && !organizer.suspendedAt);
}

function explained(objection: Objection, language: Language): ApiErrorBody | undefined {
  return objection && new Refusal(objection).bodyIn(language);
}

function distanceFromHome({ callUp, viewer: { homeLat, homeLng } }: Viewing): number | null {
  return homeLat === null || homeLng === null
    ? null
    : distanceKm({ lat: homeLat, lng: homeLng }, callUp);
}

function applicationsOf(
  participants: Participant[],
  occasion: Occasion,
  language: Language,
): Detail['applications'] {
  return participants.map(({ application, athlete, latestReview }) => {
    const objections = applicationObjections(application, occasion);
    return {
      ...application,
      athlete,
      latestReview,
      droppedOut: application.state === 'withdrawn' && application.droppedOutAt !== null,
      actions: openAmong(applicationActions, objections),
      whyNot: { accept: explained(objections.accept, language) },
    };
  });
}

function bookingsOf(participants: Participant[], occasion: Occasion): Detail['bookings'] {
  return participants.flatMap((participant) => {
    const { booking, athlete, dispute, starsGiven } = participant;
    if (!booking) return [];
    const actions = openAmong(bookingActions, bookingObjections(booking, participant, occasion));
    return { ...booking, athlete, dispute, starsGiven, actions };
  });
}

@Injectable()
export class CallUpDetailService {
  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly chat: ChatService,
    private readonly payments: PaymentsService,
  ) {}

  async read(id: string, viewerId: string, language: Language): Promise<Detail> {
    const viewing = await readViewing(this.db, id, viewerId, language);
    const participants = await readParticipants(this.db, viewing, language);
    if (!maySee(viewing, participants)) throw new Refusal('not_found');

    const { callUp, viewer, organizer, invited, replacementId } = viewing;
    const now = this.clock.now();
    const occasion = { callUp, viewer, now };
    const objections = callUpObjections(participants, occasion);
    const [payment, unreadMessages] = await Promise.all([
      viewerId === organizer.id ? this.payments.latestOf(this.db, id, language) : null,
      objections.chat ? 0 : this.chat.unreadCount(id, viewerId),
    ]);
    return {
      ...asOf(callUp, now),
      organizer,
      applications: applicationsOf(participants, occasion, language),
      bookings: bookingsOf(participants, occasion),
      payment,
      actions: openAmong(callUpActions, objections),
      whyNot: {
        apply: explained(objections.apply, language),
        pay: explained(objections.pay, language),
        raise: explained(objections.raise, language),
        replace: explained(objections.replace, language),
      },
      invited,
      distanceKm: distanceFromHome(viewing),
      spotsToReplace: spotsToReplace(callUp, now),
      replacementId,
      unreadMessages,
      shareUrl: this.settings.PUBLIC_URL + pathOf('sharePage', { id }),
    };
  }
}
