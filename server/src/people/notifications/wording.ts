import {
  callUpTitle,
  confirmDeadline,
  fillIn,
  formatEuros,
  formatStart,
  formerUserName,
  type Language,
  type NotificationKind,
  payDeadline,
} from '@reforco/contract';
import type { Game } from './game';
import { texts } from './texts';

export interface Happening {
  kind: NotificationKind;
  game: Game | null;
  personName?: string | null;
  amountCents?: number | null;
}

export interface Words {
  title: string;
  body: string;
}

function gameValues(game: Game, language: Language): Record<string, string> {
  const at = (startsAt: Date | string): string =>
    formatStart({ startsAt, timeZone: game.timeZone }, language);
  return {
    game: callUpTitle(game, language),
    venue: game.venueName,
    pay: formatEuros(game.payCents, language),
    start: at(game.startsAt),
    payBy: at(payDeadline(game)),
    confirmBy: at(confirmDeadline(game)),
  };
}

export function wordsFor(
  { kind, game, personName, amountCents }: Happening,
  language: Language,
): Words {
  const [title, body] = texts[kind][language];
  const values = {
    name: personName ?? formerUserName[language],
    ...(typeof amountCents === 'number' && { amount: formatEuros(amountCents, language) }),
    ...(game && gameValues(game, language)),
  };
  return { title: fillIn(title, values), body: fillIn(body, values) };
}
