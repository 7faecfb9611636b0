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

function formatGameValues(game: Game, language: Language): Record<string, string> {
  const { payCents, timeZone } = game;
  return {
    pay: formatEuros(payCents, language),
    payBy: formatStart({ startsAt: payDeadline(game), timeZone }, language),
    confirmBy: formatStart({ startsAt: confirmDeadline(game), timeZone }, language),
  };
}

export function fillTemplates(
  { kind, game, personName, amountCents }: Happening,
  language: Language,
): { title: string; detail?: string } {
  const [title, detail] = texts[kind][language];
  const values = {
    name: personName ?? formerUserName[language],
    ...(typeof amountCents === 'number' && { amount: formatEuros(amountCents, language) }),
    ...(game && formatGameValues(game, language)),
  };
  return { title: fillIn(title, values), detail: detail && fillIn(detail, values) };
}

/** The in-app text. The body has a line for the call-up and a line for the detail or the venue. */
export function formatNotification(happening: Happening, language: Language): Words {
  const { game } = happening;
  const { title, detail } = fillTemplates(happening, language);
  if (!game) return { title, body: detail ?? '' };
  const gameLine = `${callUpTitle(game, language)}, ${formatStart(game, language)}`;
  return { title, body: `${gameLine}\n${detail ?? game.venueName}` };
}
