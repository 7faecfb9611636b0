import { defineStrings } from '@/shared/i18n';

export const useRootStrings = defineStrings('root', {
  en: {
    loadingAccount: 'Opening your account',
    signOut: 'Sign out',
    crash: {
      title: 'Something went wrong',
      text: 'This screen could not be shown. Your account and your money are not affected.',
      restart: 'Start again',
    },
  },
  pt: {
    loadingAccount: 'A abrir a tua conta',
    signOut: 'Terminar sessão',
    crash: {
      title: 'Algo correu mal',
      text: 'Não foi possível mostrar este ecrã. A tua conta e o teu dinheiro não foram afetados.',
      restart: 'Recomeçar',
    },
  },
});
