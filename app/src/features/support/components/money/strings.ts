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
      wrong_amount: 'Wrong amount charged',
      payout_returned: 'Withdrawal returned',
    },
    ask_again: {
      label: 'Ask the provider again',
      text: 'We ask what became of the {{amount}} and apply the answer. Nothing is charged or sent twice.',
      confirm: 'Ask now',
      done: 'Asked. It leaves the list once it is settled',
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
      wrong_amount: 'Valor errado cobrado',
      payout_returned: 'Levantamento devolvido',
    },
    ask_again: {
      label: 'Consultar o prestador',
      text: 'Perguntamos o que aconteceu aos {{amount}} e aplicamos a resposta. Nada é cobrado nem enviado duas vezes.',
      confirm: 'Consultar agora',
      done: 'Consulta feita. Sai da lista quando ficar resolvido',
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
  },
});
