import { idParams } from '@reforco/contract';
import { callUps } from '@reforco/server/matching/call-ups/call-ups.tables';
import { Database } from '@reforco/server/platform/database/database';
import { eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { sendApplicants } from '../seed/applicants';
import { Cast } from '../seed/cast';
import type { Parts } from '../server/parts';

export async function applicantRoutes(site: FastifyInstance, { started }: Parts): Promise<void> {
  site.post('/call-ups/:id/applicants', async ({ params }, reply) => {
    const { id } = idParams.parse(params);
    const server = await started();
    const [callUp] = await server.get(Database).select().from(callUps).where(eq(callUps.id, id));
    if (!callUp) return reply.callNotFound();
    const cast = new Cast(server);
    return { applied: await sendApplicants(cast, callUp).finally(() => cast.signOut()) };
  });
}
