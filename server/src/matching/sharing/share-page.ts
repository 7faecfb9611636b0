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
    preview: '{pay} to play on {start}. {venue}.',
    offer: 'A team is short of players. Each one gets:',
    when: 'When',
    where: 'Where',
    duration: 'Duration',
    spotsLeft: 'Spots left',
    apply: 'Apply in the app',
    closed:
      'This call-up is not taking applications now. If you are part of it, the latest is in the app.',
    view: 'View it in the app',
    missingTitle: 'We could not find this call-up',
    missing:
      'The link may be incomplete, or the call-up was removed. There may be others near you.',
    browse: 'See call-ups near me',
    about:
      'Reforço connects teams that are a player short with athletes nearby, who get paid to play.',
  },
  pt: {
    preview: '{pay} para jogar a {start}. {venue}.',
    offer: 'Uma equipa precisa de reforços. Cada atleta recebe:',
    when: 'Quando',
    where: 'Onde',
    duration: 'Duração',
    spotsLeft: 'Vagas',
    apply: 'Candidatar-me',
    closed:
      'Esta convocatória não está a aceitar candidaturas. Se fazes parte dela, acompanha-a na aplicação.',
    view: 'Ver na aplicação',
    missingTitle: 'Não encontrámos esta convocatória',
    missing:
      'O link pode estar incompleto, ou a convocatória foi removida. Pode haver outras perto de ti.',
    browse: 'Ver convocatórias',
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
function buildCallUpContent(callUp: CallUpRow, language: Language): Content {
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
    previewText: fillIn(words.preview, { venue: callUp.venueName, start, pay }),
    paragraphs: [words.offer],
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
    ...(callUp ? buildCallUpContent(callUp, language) : missingContent(language)),
    language,
    footnote: wordings[language].about,
    footerLinks: stores.flatMap(([label, url]) => (url ? [{ label, url }] : [])),
  };
}
