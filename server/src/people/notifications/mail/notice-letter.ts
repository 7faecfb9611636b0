import { callUpTitle, fillIn, formatStart, type Language, pathOf } from '@reforco/contract';
import type { Letter } from '../../../platform/letter';
import type { Settings } from '../../../platform/settings';
import type { Game } from '../game';
import { fillTemplates, type Happening } from '../wording';

const labels = {
  en: {
    game: 'Game',
    start: 'When',
    venue: 'Where',
    open: 'Open the call-up',
    contact: 'Questions? Write to {email}.',
  },
  pt: {
    game: 'Jogo',
    start: 'Quando',
    venue: 'Onde',
    open: 'Abrir a convocatória',
    contact: 'Dúvidas? Escreve para {email}.',
  },
};

function formatGameFacts(game: Game, language: Language): Letter['facts'] {
  return [
    [labels[language].game, callUpTitle(game, language)],
    [labels[language].start, formatStart(game, language)],
    [labels[language].venue, game.venueName],
  ];
}

export function buildNoticeLetter(
  notice: Happening & { callUpId: string | null },
  language: Language,
  { PUBLIC_URL, CONTACT_EMAIL }: Settings,
): Letter {
  const { game, callUpId } = notice;
  const { open, contact } = labels[language];
  const { title, detail } = fillTemplates(notice, language);
  const callUpUrl = callUpId && PUBLIC_URL + pathOf('sharePage', { id: callUpId });
  return {
    language,
    title,
    paragraphs: detail ? [detail] : [],
    facts: game ? formatGameFacts(game, language) : undefined,
    action: callUpUrl ? { label: open, url: callUpUrl } : undefined,
    footnote: fillIn(contact, { email: CONTACT_EMAIL }),
  };
}
