import { defineStrings } from '@/shared/i18n';

export const usePasskeyStrings = defineStrings('passkeys', {
  en: {
    title: 'Passkeys',
    about:
      'Sign in with your face, fingerprint or screen lock, with no code to wait for. E-mail codes keep working.',
    none: 'No passkeys yet',
    unnamed: 'Passkey',
    addedOn: 'Added: {{when}}',
    lastUsed: 'Last used: {{when}}',
    neverUsed: 'Not used yet',
    add: 'Add a passkey',
    added: 'Passkey added',
    remove: {
      label: 'Remove passkey added {{when}}',
      title: 'Remove this passkey?',
      text: 'It stops working for Reforço at once. You can still sign in with an e-mail code.',
      confirm: 'Remove',
      done: 'Passkey removed',
    },
    offer: {
      title: 'Skip the code next time',
      text: 'Sign in with your face or fingerprint.',
      accept: 'Set up',
      decline: 'Not now',
    },
  },
  pt: {
    title: 'Chaves de acesso',
    about:
      'Entra com o rosto, a impressão digital ou o bloqueio do ecrã, sem esperar por um código. Os códigos por e-mail continuam a funcionar.',
    none: 'Ainda sem chaves de acesso',
    unnamed: 'Chave de acesso',
    addedOn: 'Adicionada: {{when}}',
    lastUsed: 'Última utilização: {{when}}',
    neverUsed: 'Ainda não foi usada',
    add: 'Adicionar chave de acesso',
    added: 'Chave de acesso adicionada',
    remove: {
      label: 'Remover chave de acesso adicionada {{when}}',
      title: 'Remover esta chave de acesso?',
      text: 'Deixa de funcionar no Reforço de imediato. Podes continuar a entrar com um código por e-mail.',
      confirm: 'Remover',
      done: 'Chave de acesso removida',
    },
    offer: {
      title: 'Entra sem código',
      text: 'Com o rosto ou a impressão digital.',
      accept: 'Ativar',
      decline: 'Agora não',
    },
  },
});
