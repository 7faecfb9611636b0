import { fillIn, type Language, type Wording } from '@reforco/contract';
import type { Letter } from '../../platform/letter';

const changes = {
  added: {
    title: { en: 'A passkey was added', pt: 'Foi adicionada uma chave de acesso' },
    text: {
      en: 'A new passkey can now sign in to your Reforço account.',
      pt: 'Há uma nova chave de acesso que permite entrar na tua conta Reforço.',
    },
  },
  removed: {
    title: { en: 'A passkey was removed', pt: 'Foi removida uma chave de acesso' },
    text: {
      en: 'That passkey can no longer sign in to your Reforço account.',
      pt: 'Essa chave de acesso já não permite entrar na tua conta Reforço.',
    },
  },
};
export type PasskeyChange = keyof typeof changes;

const ifNotYou: Wording = {
  en: 'If this was not you, open Settings, remove any passkey that you do not know and sign out everywhere. Then write to {contact}.',
  pt: 'Se não foste tu, abre as Definições, remove as chaves de acesso que não conheces e termina a sessão em todos os dispositivos. Depois escreve para {contact}.',
};

export function passkeyLetter(change: PasskeyChange, language: Language, contact: string): Letter {
  const { title, text } = changes[change];
  return {
    language,
    title: title[language],
    paragraphs: [text[language], fillIn(ifNotYou[language], { contact })],
  };
}
