import { defineStrings } from '@/shared/i18n';

export const useStuckMoneyStrings = defineStrings('support-money', {
  en: {
    emptyTitle: 'No stuck money',
    emptyText: 'Failed refunds, wrong amounts and transfers that take too long appear here.',
    since: 'Since {{when}}',
    reference: 'Provider’s reference',
    kind: {
      refund_failed: 'Refund failed',
      refund_pending: 'Refund overdue',
      payment_pending: 'Payment unanswered',
      payout_pending: 'Withdrawal overdue',
      wrong_amount: 'Wrong amount',
      payout_returned: 'Withdrawal returned',
    },
    cause: {
      refund_failed: 'The provider could not make this refund, so we still owe it.',
      refund_pending: 'The provider has not confirmed this refund yet.',
      payment_pending: 'The provider has not said whether this payment was approved.',
      payout_pending: 'The bank has not confirmed this transfer yet.',
      wrong_amount: 'The provider processed {{difference}} than we asked for.',
      payout_returned: 'The bank returned it after the account was deleted, so we still owe it.',
    },
    excess: '{{amount}} more',
    shortfall: '{{amount}} less',
    ask_again: {
      label: 'Check with the provider',
      done: 'Checked. It stays on the list only while it is pending',
    },
    retry: {
      label: 'Send again',
      text: '{{amount}} is sent to {{name}} again, the same way as before.',
      confirm: 'Send {{amount}}',
      done: '{{amount}} is on its way',
    },
    refund: {
      label: 'Refund in full',
      text: '{{name}} gets back all the {{amount}} that was charged.',
      confirm: 'Refund {{amount}}',
      done: '{{amount}} is on its way back',
    },
    paid_outside: {
      label: 'Paid another way',
      text: 'Records that {{name}} has already received {{amount}} outside the app. No money is sent. Say how in the note.',
      confirm: 'Record {{amount}} as paid',
      done: '{{amount}} recorded as paid',
    },
    settle_difference: {
      label: 'Settle the difference',
      text: 'Records that the {{amount}} difference has already been settled with {{name}} outside the app. No money is sent. Say how in the note.',
      confirm: 'Record {{amount}} as settled',
      done: 'Difference of {{amount}} settled',
    },
  },
  pt: {
    emptyTitle: 'Sem dinheiro parado',
    emptyText:
      'Os reembolsos falhados, os valores errados e as transferências demoradas aparecem aqui.',
    since: 'Desde {{when}}',
    reference: 'Referência do prestador',
    kind: {
      refund_failed: 'Reembolso falhado',
      refund_pending: 'Reembolso em atraso',
      payment_pending: 'Pagamento sem resposta',
      payout_pending: 'Levantamento em atraso',
      wrong_amount: 'Valor errado',
      payout_returned: 'Levantamento devolvido',
    },
    cause: {
      refund_failed: 'O prestador não conseguiu fazer este reembolso, que continua em dívida.',
      refund_pending: 'O prestador ainda não confirmou este reembolso.',
      payment_pending: 'O prestador ainda não indicou se este pagamento foi aprovado.',
      payout_pending: 'O banco ainda não confirmou esta transferência.',
      wrong_amount: 'O prestador processou {{difference}} do que pedimos.',
      payout_returned: 'O banco devolveu-o depois de a conta ser eliminada. Continua em dívida.',
    },
    excess: 'mais {{amount}}',
    shortfall: 'menos {{amount}}',
    ask_again: {
      label: 'Consultar o prestador',
      done: 'Consulta feita. Só fica na lista enquanto estiver pendente',
    },
    retry: {
      label: 'Enviar de novo',
      text: 'Voltamos a enviar {{amount}} a {{name}}, pela mesma via.',
      confirm: 'Enviar {{amount}}',
      done: '{{amount}} a caminho',
    },
    refund: {
      label: 'Reembolsar tudo',
      text: '{{name}} recebe de volta os {{amount}} cobrados.',
      confirm: 'Reembolsar {{amount}}',
      done: 'Reembolso de {{amount}} a caminho',
    },
    paid_outside: {
      label: 'Pago por outra via',
      text: 'Regista que {{name}} já recebeu {{amount}} fora da aplicação. Não é enviado dinheiro. Explica como na nota.',
      confirm: 'Registar {{amount}} como pagos',
      done: '{{amount}} registados como pagos',
    },
    settle_difference: {
      label: 'Acertar a diferença',
      text: 'Regista que a diferença de {{amount}} já foi acertada com {{name}} fora da aplicação. Não é enviado dinheiro. Explica como na nota.',
      confirm: 'Registar acerto de {{amount}}',
      done: 'Diferença de {{amount}} acertada',
    },
  },
});
