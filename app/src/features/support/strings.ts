import { defineStrings } from '@/shared/i18n';

export const useSupportStrings = defineStrings('support', {
  en: {
    title: 'Support',
    tabs: { disputes: 'Disputes', money: 'Stuck money', moderation: 'Moderation' },
    note: 'Note for the log',
  },
  pt: {
    title: 'Apoio',
    tabs: { disputes: 'Disputas', money: 'Dinheiro', moderation: 'Moderação' },
    note: 'Nota para o registo',
  },
});
