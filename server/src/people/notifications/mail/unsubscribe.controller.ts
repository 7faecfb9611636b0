import { Controller } from '@nestjs/common';
import { fillIn, noticeTopicNames, pathOf } from '@reforco/contract';
import { type Call, Input } from '../../../platform/http/call';
import { Refusal } from '../../../platform/http/refusal';
import { Serve } from '../../../platform/http/serve';
import { letterAsHtml } from '../../../platform/letter';
import { UsersService } from '../../users/users.service';
import type { UserRow } from '../../users/users.tables';
import { Letters } from './letters';

const wording = {
  en: {
    question: 'Stop these e-mails?',
    effect: 'You will get no more e-mails under “{topic}”.',
    button: 'Unsubscribe',
    done: 'You are unsubscribed',
    wayBack: 'You can switch them on again in the app, under Settings.',
  },
  pt: {
    question: 'Deixar de receber estes e-mails?',
    effect: 'Não vais receber mais e-mails de “{topic}”.',
    button: 'Deixar de receber',
    done: 'Subscrição anulada',
    wayBack: 'Podes voltar a ativá-los nas definições da aplicação.',
  },
};

@Controller()
export class UnsubscribeController {
  constructor(
    private readonly letters: Letters,
    private readonly users: UsersService,
  ) {}

  /** Only asks, since mail scanners follow links. */
  @Serve('unsubscribePage')
  async ask(@Input() { params }: Call<'unsubscribePage'>): Promise<string> {
    const { language } = await this.ownerOf(params);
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
    const { id, language, mutedByMail, deletedAt } = await this.ownerOf(params);
    if (!deletedAt && !mutedByMail.includes(params.topic))
      await this.users.savePreferences(id, { mutedByMail: [...mutedByMail, params.topic] });
    const { done, effect, wayBack } = wording[language];
    return letterAsHtml({
      language,
      title: done,
      paragraphs: [fillIn(effect, { topic: noticeTopicNames[params.topic][language] }), wayBack],
    });
  }

  private ownerOf({ userId, topic, signature }: Call<'unsubscribe'>['params']): Promise<UserRow> {
    if (!this.letters.isOwnLink(userId, topic, signature)) throw new Refusal('not_found');
    return this.users.get(userId);
  }
}
