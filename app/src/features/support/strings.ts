import { defineStrings } from '@/shared/i18n';

export const useSupportStrings = defineStrings('support', {
  en: {
    title: 'Support',
    tabs: { disputes: 'Disputes', money: 'Money', reports: 'Reports' },
    paymentReference: 'Reference {{reference}}',
    note: 'Internal note (optional)',
    noteHint: 'Only support sees it.',
  },
  pt: {
    title: 'Apoio',
    tabs: { disputes: 'Disputas', money: 'Dinheiro', reports: 'Denúncias' },
    paymentReference: 'Referência {{reference}}',
    note: 'Nota interna (opcional)',
    noteHint: 'Só o apoio a vê.',
  },
});
