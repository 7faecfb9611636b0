import { isLoopback } from '@reforco/server/platform/loopback';
import { fastify, type FastifyError, type FastifyInstance, type FastifyRequest } from 'fastify';
import { z } from 'zod';

/** The host's name stops a site that points its own name at this machine; the origin stops the rest. */
function isLocal({ hostname, host, headers }: FastifyRequest): boolean {
  return isLoopback(hostname) && [undefined, `http://${host}`].includes(headers.origin);
}

function describeIssues({ issues }: z.ZodError): string {
  return issues.map(({ path, message }) => [...path, message].join(': ')).join('; ');
}

/** A site for this machine's own programs and pages, which no other website can drive. */
export function createLocalSite(): FastifyInstance {
  const site = fastify({ forceCloseConnections: true });
  site.addHook('onRequest', async (request, reply) => {
    if (!isLocal(request))
      return reply.code(403).send({ code: 'forbidden', message: 'Open the console on localhost' });
  });
  site.setErrorHandler<FastifyError>((error, _, reply) =>
    error instanceof z.ZodError
      ? reply.code(400).send({ code: 'invalid_input', message: describeIssues(error) })
      : reply.code(error.statusCode ?? 500).send({ code: 'refused', message: error.message }),
  );
  return site;
}
