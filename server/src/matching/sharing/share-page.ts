import {
  callUpTitle,
  fillIn,
  formatEuros,
  formatShortEuros,
  formatStart,
  type Language,
} from '@reforco/contract';
import type { Letter } from '../../platform/letter';
import type { Settings } from '../../platform/settings';
import type { CallUpRow } from '../call-ups/call-ups.tables';

const APP_LINK = 'reforco://';

const wordings = {
  en: {
    wanted: 'A team is short of players at {venue} on {start}. It pays {pay} a player.',
    when: 'When',
    where: 'Where',
    duration: 'Duration',
    spotsLeft: 'Spots left',
    apply: 'Apply in the app',
    closed:
      'If you are part of this game, everything about it is in the app. It is not taking applications now.',
    view: 'View it in the app',
    missingTitle: 'We could not find this call-up',
    missing:
      'The link may be incomplete, or the call-up was removed. There may be others near you.',
    browse: 'See call-ups near me',
    about:
      'Reforço connects teams that are a player short with athletes nearby, who get paid to play.',
  },
  pt: {
    wanted: 'Uma equipa precisa de reforços em {venue}, a {start}. Paga {pay} por atleta.',
    when: 'Quando',
    where: 'Onde',
    duration: 'Duração',
    spotsLeft: 'Vagas livres',
    apply: 'Candidatar-me na aplicação',
    closed:
      'Se fazes parte deste jogo, tens tudo na aplicação. De momento não aceita candidaturas.',
    view: 'Ver na aplicação',
    missingTitle: 'Não encontrámos esta convocatória',
    missing:
      'O link pode estar incompleto, ou a convocatória foi removida. Pode haver outras perto de ti.',
    browse: 'Ver convocatórias perto de mim',
    about: 'O Reforço liga equipas a que falta alguém a atletas da zona, que recebem para jogar.',
  },
} satisfies Record<Language, Record<string, string>>;

type Content = Omit<Letter, 'language' | 'footnote' | 'footerLinks'>;

function missingContent(language: Language): Content {
  const words = wordings[language];
  return {
    title: words.missingTitle,
    paragraphs: [words.missing],
    action: { label: words.browse, url: APP_LINK },
  };
}

/** Anyone can open this page, so it leaves out the organizer and the notes, which may name people. */
function callUpContent(callUp: CallUpRow, language: Language): Content {
  const words = wordings[language];
  const title = callUpTitle(callUp, language);
  const url = `${APP_LINK}c/${callUp.id}`;
  const start = formatStart(callUp, language);
  const facts: Content['facts'] = [
    [words.when, start],
    [words.where, callUp.venueName],
    [words.duration, `${callUp.durationMin} min`],
  ];
  if (callUp.state !== 'open')
    return { title, paragraphs: [words.closed], facts, action: { label: words.view, url } };
  const pay = formatShortEuros(callUp.payCents, language);
  return {
    title,
    paragraphs: [fillIn(words.wanted, { venue: callUp.venueName, start, pay })],
    figure: formatEuros(callUp.payCents, language),
    facts: [...facts, [words.spotsLeft, String(callUp.spots - callUp.spotsFilled)]],
    action: { label: words.apply, url },
  };
}

export function sharePage(
  callUp: CallUpRow | undefined,
  language: Language,
  { APP_STORE_URL, PLAY_STORE_URL }: Settings,
): Letter {
  const stores = Object.entries({ 'App Store': APP_STORE_URL, 'Google Play': PLAY_STORE_URL });
  return {
    ...(callUp ? callUpContent(callUp, language) : missingContent(language)),
    language,
    footnote: wordings[language].about,
    footerLinks: stores.flatMap(([label, url]) => (url ? [{ label, url }] : [])),
  };
}
