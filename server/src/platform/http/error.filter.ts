import { type ArgumentsHost, Catch, type ExceptionFilter, HttpException } from '@nestjs/common';
import type { RefusalCode } from '@reforco/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { languageOf } from './language';
import { Refusal } from './refusal';

const codesByStatus: Record<number, RefusalCode> = {
  403: 'forbidden',
  404: 'not_found',
  413: 'too_large',
  415: 'unsupported_type',
};

/** Nest, Fastify and their plug-ins mark the errors that are the client's with a status. */
function statusOf(error: unknown): number {
  if (error instanceof HttpException) return error.getStatus();
  return error instanceof Error && 'statusCode' in error ? Number(error.statusCode) : 500;
}

function asRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  const status = statusOf(error);
  return new Refusal(codesByStatus[status] ?? (status < 500 ? 'invalid_input' : 'internal'));
}

export function answerWithError(
  error: unknown,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const refusal = asRefusal(error);
  if (refusal.code === 'internal') request.log.error({ err: error }, 'request failed');
  const { retryAfterSeconds } = refusal.particulars;
  void reply
    .status(refusal.status)
    .headers({
      'cache-control': 'no-store',
      ...(retryAfterSeconds && { 'retry-after': retryAfterSeconds }),
    })
    .type('application/json')
    .send(refusal.bodyIn(languageOf(request)));
}

@Catch()
export class ErrorFilter implements ExceptionFilter {
  catch(error: unknown, host: ArgumentsHost): void {
    const http = host.switchToHttp();
    answerWithError(error, http.getRequest(), http.getResponse());
  }
}
