import type { Language } from '@reforco/contract';
import type { Letter } from '../../platform/letter';

const wording = {
  en: {
    title: 'Your Reforço code',
    paragraphs: ['Enter this code in the app. It works once, in the next ten minutes.'],
    footnote: 'If you did not ask for it, ignore this message. Never share the code.',
  },
  pt: {
    title: 'O teu código Reforço',
    paragraphs: ['Escreve este código na aplicação. Funciona uma vez, nos próximos dez minutos.'],
    footnote: 'Se não o pediste, ignora esta mensagem. Nunca partilhes o código.',
  },
};

export function codeLetter(code: string, language: Language): Letter {
  return { language, figure: code, ...wording[language] };
}
