import { defineStrings } from '@/shared/i18n';

export const useAuthStrings = defineStrings('auth', {
  en: {
    pitch: 'Short of a player? Call one up.\nFree tonight? Get paid to play.',
    lapsed: 'You were signed out. Sign in again to continue.',
    email: 'E-mail',
    emailExample: 'name@example.pt',
    sendCode: 'Send me a code',
    usePasskey: 'Sign in with a passkey',
    legal: {
      consent: 'By continuing you confirm that you are 18 or over and accept these conditions:',
      terms: 'Terms',
      privacy: 'Privacy notice',
    },
    code: {
      title: 'Check your e-mail',
      sentTo: 'We sent a 6-digit code to',
      label: 'Code',
      hint: 'It works once, for 10 minutes.',
      signIn: 'Sign in',
      resend: 'Send a new code',
      resent: 'New code sent. The one before no longer works',
      changeEmail: 'Use another e-mail',
    },
    identity: {
      title: 'Confirm it is you',
      why: 'This change needs a fresh code. Look for it in the inbox of {{email}}.',
      confirm: 'Confirm',
    },
  },
  pt: {
    pitch: 'Falta um jogador? Convoca-o.\nTens a noite livre? Ganha a jogar.',
    lapsed: 'A tua sessão terminou. Entra de novo para continuar.',
    email: 'E-mail',
    emailExample: 'nome@exemplo.pt',
    sendCode: 'Enviar-me um código',
    usePasskey: 'Usar chave de acesso',
    legal: {
      consent: 'Ao continuar, confirmas que tens 18 anos ou mais e aceitas estas condições:',
      terms: 'Termos',
      privacy: 'Política de privacidade',
    },
    code: {
      title: 'Vê o teu e-mail',
      sentTo: 'Enviámos um código de 6 dígitos para',
      label: 'Código',
      hint: 'Funciona uma vez, durante 10 minutos.',
      signIn: 'Entrar',
      resend: 'Enviar novo código',
      resent: 'Novo código enviado. O anterior já não funciona',
      changeEmail: 'Usar outro e-mail',
    },
    identity: {
      title: 'És mesmo tu?',
      why: 'Esta alteração precisa de um código novo. Procura-o na caixa de correio de {{email}}.',
      confirm: 'Confirmar',
    },
  },
});
