import { Injectable } from '@nestjs/common';
import { and, eq, or, type SQL } from 'drizzle-orm';
import { ApplicationsService } from '../../matching/applications/applications.service';
import { applications } from '../../matching/applications/applications.tables';
import { holdsTimeAfter } from '../../matching/applications/held-time';
import { callUps } from '../../matching/call-ups/call-ups.tables';
import { BlocksService } from '../../people/users/blocks.service';
import { UsersService } from '../../people/users/users.service';
import { Clock } from '../../platform/clock';
import { Database } from '../../platform/database/database';
import { Refusal } from '../../platform/http/refusal';

@Injectable()
export class BlockingService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly users: UsersService,
    private readonly blocks: BlocksService,
    private readonly applications: ApplicationsService,
  ) {}

  /** Games already agreed go on, so a block strands no booking and excuses no drop-out. */
  async block(blockerId: string, blockedId: string): Promise<void> {
    if (blockerId === blockedId) throw new Refusal('not_oneself');
    await this.db.transaction(async (tx) => {
      // Applying locks the athlete, so each application either sees the block or is found below.
      const pair = await this.users.lock(tx, [blockerId, blockedId]);
      if (pair.filter(({ deletedAt }) => !deletedAt).length < 2) throw new Refusal('not_found');
      await this.blocks.add(tx, blockerId, blockedId);
    });
    for (const { id } of await this.liveBetween(blockerId, blockedId))
      await this.closeIfWaiting(id, blockerId);
  }

  private liveBetween(one: string, other: string): Promise<{ id: string }[]> {
    const sent = (athleteId: string, organizerId: string): SQL | undefined =>
      and(holdsTimeAfter(athleteId, this.clock.now()), eq(callUps.organizerId, organizerId));
    return this.db
      .select({ id: applications.id })
      .from(applications)
      .innerJoin(callUps, eq(callUps.id, applications.callUpId))
      .where(or(sent(one, other), sent(other, one)));
  }

  /** To the other person it looks like any withdrawal or rejection. */
  private closeIfWaiting(applicationId: string, blockerId: string): Promise<void> {
    return this.db.transaction(async (tx) => {
      const { callUp, application } = await this.applications.lock(tx, applicationId);
      if (application.state !== 'applied') return;
      if (application.athleteId === blockerId)
        await this.applications.leave(tx, callUp, application);
      else await this.applications.turnDown(tx, callUp, application);
    });
  }
}
