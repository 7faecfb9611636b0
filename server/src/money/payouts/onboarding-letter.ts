import { fillIn, type Language } from '@reforco/contract';
import type { Letter } from '../../platform/letter';

const words = {
  en: {
    title: 'Your bank account is being set up',
    what: 'Someone signed in to your Reforço account has started to set up or change the bank account that your withdrawals go to.',
    ifNotYou:
      'If this was not you, open Settings and sign out everywhere. Then write to {contact}.',
  },
  pt: {
    title: 'A tua conta bancária está a ser configurada',
    what: 'Alguém com sessão iniciada na tua conta Reforço começou a configurar ou a alterar a conta bancária que recebe os teus levantamentos.',
    ifNotYou:
      'Se não foste tu, abre as Definições e termina a sessão em todos os dispositivos. Depois escreve para {contact}.',
  },
};

export function onboardingLetter(language: Language, contact: string): Letter {
  const { title, what, ifNotYou } = words[language];
  return { language, title, paragraphs: [what, fillIn(ifNotYou, { contact })] };
}
