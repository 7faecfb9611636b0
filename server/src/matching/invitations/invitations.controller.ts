import { Controller } from '@nestjs/common';
import type { Page } from '@reforco/contract';
import { type Call, Input } from '../../platform/http/call';
import { Serve } from '../../platform/http/serve';
import { InvitationsService } from './invitations.service';
import type { InvitationRow } from './invitations.tables';

@Controller()
export class InvitationsController {
  constructor(private readonly invitations: InvitationsService) {}

  @Serve('invite')
  invite(@Input() { viewer, params, body }: Call<'invite'>): Promise<InvitationRow> {
    return this.invitations.invite(params.id, viewer.id, body.athleteId);
  }

  @Serve('invitations')
  list(@Input() { viewer, params, query }: Call<'invitations'>): Promise<Page<InvitationRow>> {
    return this.invitations.sentFor(params.id, viewer.id, query);
  }
}
