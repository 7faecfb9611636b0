import { Controller, type RawBodyRequest, Req } from '@nestjs/common';
import { idSchema } from '@reforco/contract';
import type { FastifyRequest } from 'fastify';
import { Database } from '../../platform/database/database';
import { type Call, Input } from '../../platform/http/call';
import { Refusal } from '../../platform/http/refusal';
import { Serve } from '../../platform/http/serve';
import { letterAsHtml } from '../../platform/letter';
import { PaymentProvider } from '../provider/payment-provider';
import { FollowUpsService } from './follow-ups.service';

type CallbackHttpRequest = RawBodyRequest<FastifyRequest<{ Querystring: Record<string, unknown> }>>;

const returnPage = {
  en: {
    title: 'Go back to Reforço',
    paragraphs: ['You can close this page. The app shows the result as soon as the bank sends it.'],
  },
  pt: {
    title: 'Volta ao Reforço',
    paragraphs: [
      'Podes fechar esta página. A aplicação mostra o resultado assim que o banco o enviar.',
    ],
  },
};

@Controller()
export class CallbacksController {
  constructor(
    private readonly db: Database,
    private readonly provider: PaymentProvider,
    private readonly followUps: FollowUpsService,
  ) {}

  /** A callback only names what to read again, so nothing that it claims is believed. */
  @Serve('providerCallback')
  async receive(@Req() request: CallbackHttpRequest): Promise<string> {
    const { method, query, headers, rawBody = Buffer.alloc(0) } = request;
    const callback = await this.provider.parseCallback({ method, query, headers, rawBody });
    if (!callback) throw new Refusal('forbidden');
    const ours = callback.subjects.filter(({ id }) => idSchema.safeParse(id).success);
    for (const subject of ours) await this.followUps.askSoon(this.db, subject);
    return callback.reply;
  }

  @Serve('providerCallbackByGet')
  receiveByGet(@Req() request: CallbackHttpRequest): Promise<string> {
    return this.receive(request);
  }

  @Serve('providerReturn')
  returnPage(@Input() { language }: Call<'providerReturn'>): string {
    return letterAsHtml({ language, ...returnPage[language] });
  }
}
