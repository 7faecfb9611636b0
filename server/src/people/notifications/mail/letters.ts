import { Inject, Injectable } from '@nestjs/common';
import {
  fillIn,
  type Language,
  type NoticeTopic,
  noticeTopicNames,
  pathOf,
} from '@reforco/contract';
import type { Transaction } from '../../../platform/database/database';
import type { Call } from '../../../platform/http/call';
import { KeyedHash } from '../../../platform/keyed-hash';
import { type AddressedLetter, Outbox } from '../../../platform/mail/outbox';
import { SETTINGS, type Settings } from '../../../platform/settings';
import { handling } from '../topics';
import type { Happening } from '../wording';
import { buildNoticeLetter } from './notice-letter';

export interface Addressee {
  userId: string;
  email: string | null;
  language: Language;
}

export interface Delivery {
  addressee: Addressee;
  happening: Happening & { callUpId: string | null };
}

const wording = {
  en: {
    why: 'You get this because “{topic}” is switched on for e-mail in your settings.',
    stop: 'Unsubscribe',
  },
  pt: {
    why: 'Recebes este e-mail porque tens a opção «{topic}» ativa nas definições.',
    stop: 'Deixar de receber',
  },
};

const PURPOSE = 'unsubscribe';

@Injectable()
export class Letters {
  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly hash: KeyedHash,
    private readonly outbox: Outbox,
  ) {}

  queue(tx: Transaction, deliveries: Delivery[]): Promise<void> {
    const letters = deliveries.flatMap((delivery) => this.composeLetter(delivery) ?? []);
    return this.outbox.queue(tx, ...letters);
  }

  private composeLetter({ addressee, happening }: Delivery): AddressedLetter | undefined {
    const { email, language } = addressee;
    if (!email) return undefined;
    const { topic } = handling[happening.kind];
    return {
      to: email,
      ...buildNoticeLetter(happening, language, this.settings),
      ...(topic && this.buildUnsubscribeParts(addressee, topic)),
    };
  }

  hasValidSignature({ userId, topic, signature }: Call<'unsubscribe'>['params']): boolean {
    return this.hash.matches(PURPOSE, `${userId} ${topic}`, signature);
  }

  /** A link for the reader, and RFC 8058's headers for their mail app. */
  private buildUnsubscribeParts(
    { userId, language }: Addressee,
    topic: NoticeTopic,
  ): Partial<AddressedLetter> {
    const signature = this.hash.of(PURPOSE, `${userId} ${topic}`);
    const url = this.settings.PUBLIC_URL + pathOf('unsubscribe', { userId, topic, signature });
    return {
      footnote: fillIn(wording[language].why, { topic: noticeTopicNames[topic][language] }),
      footerLinks: [{ label: wording[language].stop, url }],
      headers: {
        'List-Unsubscribe': `<${url}>`,
        'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
      },
    };
  }
}
