import { Injectable } from '@nestjs/common';
import { allowedStartSchema, formatEuros, type NewCallUp, priceFor } from '@reforco/contract';
import { z } from 'zod';
import { checkUserActive } from '../../people/users/users.rules';
import { UsersService } from '../../people/users/users.service';
import { Clock } from '../../platform/clock';
import { Database, onlyRow, type Transaction } from '../../platform/database/database';
import { checked, enforceRule, Refusal } from '../../platform/http/refusal';
import { RosterService } from '../applications/roster.service';
import { spotsToReplace, whyNotRaise, whyNotReplace } from '../call-ups/call-ups.rules';
import { CallUpsService, type Draft } from '../call-ups/call-ups.service';
import type { CallUpRow } from '../call-ups/call-ups.tables';
import { InvitationsService } from '../invitations/invitations.service';
import { VenuesService } from '../places/venues.service';
import { WavesService } from '../waves/waves.service';

function replacementFor(original: CallUpRow, spots: number): Draft {
  const { sport, position, venueName, lat, lng, startsAt, durationMin, payCents, notes } = original;
  const game = { sport, position, venueName, lat, lng, startsAt, durationMin, payCents, notes };
  return { ...game, spots, organizerId: original.organizerId, replacesId: original.id };
}

/** The three ways to put a call-up before the athletes in reach. */
@Injectable()
export class PublishingService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly users: UsersService,
    private readonly venues: VenuesService,
    private readonly callUps: CallUpsService,
    private readonly roster: RosterService,
    private readonly invitations: InvitationsService,
    private readonly waves: WavesService,
  ) {}

  /** Gives the call-up's id. */
  async publish(tx: Transaction, organizerId: string, details: NewCallUp): Promise<string> {
    checked(z.object({ startsAt: allowedStartSchema(this.clock.now()) }), details);
    const { id } = await this.announce(tx, { ...details, organizerId });
    await this.venues.remember(tx, details);
    return id;
  }

  /** Gives the id of a new call-up for the spots that drop-outs have emptied. */
  async findReplacement(tx: Transaction, replacesId: string, organizerId: string): Promise<string> {
    const original = await this.callUps.lock(tx, replacesId);
    const now = this.clock.now();
    enforceRule(whyNotReplace(original, organizerId, now));
    const spots = spotsToReplace(original, now);
    await this.callUps.change(tx, original, { spotsReplaced: original.spotsReplaced + spots });
    const replacement = await this.announce(tx, replacementFor(original, spots));
    await this.invitations.inviteLeftOver(tx, replacesId, replacement);
    return replacement.id;
  }

  raisePay(id: string, viewerId: string, payCents: number): Promise<CallUpRow> {
    return this.db.transaction(async (tx) => {
      const callUp = await this.callUps.lock(tx, id);
      enforceRule(whyNotRaise(callUp, viewerId, this.clock.now()));
      if (payCents <= callUp.payCents) {
        throw new Refusal('raise_not_higher', {
          field: 'payCents',
          values: (language) => ({ pay: formatEuros(callUp.payCents, language) }),
        });
      }
      const raised = await this.callUps.change(tx, callUp, {
        payCents,
        ...priceFor(payCents, callUp.spots),
        raises: callUp.raises + 1,
      });
      if (raised.state === 'open') await this.waves.announce(tx, 'pay_raised', raised);
      return this.roster.wakeParties(tx, raised);
    });
  }

  private async announce(tx: Transaction, draft: Draft): Promise<CallUpRow> {
    enforceRule(checkUserActive(await this.users.lock(tx, [draft.organizerId]).then(onlyRow)));
    const callUp = await this.callUps.create(tx, draft);
    await this.waves.announce(tx, 'call_up_nearby', callUp);
    return callUp;
  }
}
