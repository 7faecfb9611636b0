import { Controller, HttpStatus, Res } from '@nestjs/common';
import { fillIn, type Language, noticeTopicNames, pathOf } from '@reforco/contract';
import type { FastifyReply } from 'fastify';
import { type Call, Input } from '../../../platform/http/call';
import { Refusal } from '../../../platform/http/refusal';
import { Serve } from '../../../platform/http/serve';
import { letterAsHtml } from '../../../platform/letter';
import { UsersService } from '../../users/users.service';
import { Letters } from './letters';

const wording = {
  en: {
    question: 'Stop these e-mails?',
    effect: 'You will get no more e-mails under “{topic}”.',
    button: 'Unsubscribe',
    done: 'You are unsubscribed',
    undo: 'You can switch them on again in the app, under Settings.',
    invalidLink: 'This link does not work',
    useSettings:
      'It may be incomplete. You can also switch e-mails off in the app, under Settings.',
  },
  pt: {
    question: 'Deixar de receber estes e-mails?',
    effect: 'Não vais receber mais e-mails de «{topic}».',
    button: 'Deixar de receber',
    done: 'Subscrição anulada',
    undo: 'Podes voltar a ativá-los nas definições da aplicação.',
    invalidLink: 'Este link não funciona',
    useSettings:
      'Pode estar incompleto. Também podes desativar os e-mails nas definições da aplicação.',
  },
};

function renderInvalidLinkPage(language: Language): string {
  const { invalidLink, useSettings } = wording[language];
  return letterAsHtml({ language, title: invalidLink, paragraphs: [useSettings] });
}

@Controller()
export class UnsubscribeController {
  constructor(
    private readonly letters: Letters,
    private readonly users: UsersService,
  ) {}

  /** A GET changes nothing, because mail scanners follow links. */
  @Serve('unsubscribePage')
  async renderConfirmationPage(
    @Input() { params, language: browserLanguage }: Call<'unsubscribePage'>,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<string> {
    if (!this.letters.hasValidSignature(params)) {
      void reply.status(HttpStatus.NOT_FOUND);
      return renderInvalidLinkPage(browserLanguage);
    }
    const { language } = await this.users.get(params.userId);
    const { question, effect, button } = wording[language];
    return letterAsHtml({
      language,
      title: question,
      paragraphs: [fillIn(effect, { topic: noticeTopicNames[params.topic][language] })],
      action: { label: button, url: pathOf('unsubscribe', params), method: 'post' },
    });
  }

  @Serve('unsubscribe')
  async unsubscribe(@Input() { params }: Call<'unsubscribe'>): Promise<string> {
    if (!this.letters.hasValidSignature(params)) throw new Refusal('not_found');
    const { id, language, mutedByMail, deletedAt } = await this.users.get(params.userId);
    if (!deletedAt && !mutedByMail.includes(params.topic))
      await this.users.savePreferences(id, { mutedByMail: [...mutedByMail, params.topic] });
    const { done, effect, undo } = wording[language];
    return letterAsHtml({
      language,
      title: done,
      paragraphs: [fillIn(effect, { topic: noticeTopicNames[params.topic][language] }), undo],
    });
  }
}
