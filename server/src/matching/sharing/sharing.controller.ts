import { Controller, Headers, HttpStatus, Inject, Res, StreamableFile } from '@nestjs/common';
import { idSchema } from '@reforco/contract';
import type { FastifyReply } from 'fastify';
import { Clock } from '../../platform/clock';
import { type Call, Input } from '../../platform/http/call';
import { enforceRule } from '../../platform/http/refusal';
import { Serve } from '../../platform/http/serve';
import { letterAsHtml } from '../../platform/letter';
import { SETTINGS, type Settings } from '../../platform/settings';
import { whyNoCalendar } from '../applications/applications.rules';
import { ApplicationsService } from '../applications/applications.service';
import { asOf } from '../call-ups/call-ups.rules';
import { CallUpsService } from '../call-ups/call-ups.service';
import { calendarEntry } from './calendar-entry';
import { sharePage } from './share-page';

@Controller()
export class SharingController {
  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly clock: Clock,
    private readonly callUps: CallUpsService,
    private readonly applications: ApplicationsService,
  ) {}

  @Serve('sharePage')
  async renderSharePage(
    @Input() { params, language: preferredLanguage }: Call<'sharePage'>,
    @Headers('accept-language') acceptLanguage: string | undefined,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<string> {
    // A link-preview crawler may send no Accept-Language, and its readers are in Portugal.
    const language = acceptLanguage ? preferredLanguage : 'pt';
    const id = idSchema.safeParse(params.id).data;
    const callUp = id ? await this.callUps.findPublic(id) : undefined;
    void reply.status(callUp ? HttpStatus.OK : HttpStatus.NOT_FOUND);
    return letterAsHtml(
      sharePage(callUp && asOf(callUp, this.clock.now()), language, this.settings),
    );
  }

  @Serve('calendarEntry')
  async calendar(
    @Input() { viewer, params, language }: Call<'calendarEntry'>,
  ): Promise<StreamableFile> {
    const callUp = await this.callUps.get(params.id);
    const application = await this.applications.ofAthlete(callUp.id, viewer.id);
    enforceRule(whyNoCalendar(callUp, application, viewer.id, this.clock.now()));
    const entry = calendarEntry(callUp, language, `${this.settings.PUBLIC_URL}/c/${callUp.id}`);
    return new StreamableFile(Buffer.from(entry), {
      disposition: 'attachment; filename="reforco.ics"',
    });
  }
}
