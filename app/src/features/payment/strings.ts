import { defineStrings } from '@/shared/i18n';

export const usePaymentStrings = defineStrings('payment', {
  en: {
    title: 'Payment',
    held: 'The money is held until you confirm the match.',
    method: { mbway: 'MB Way', card: 'Card' },
    backToCallUp: 'Back to the call-up',
    cancelled: 'The call-up was cancelled',
    nothingToPay: 'Nothing to pay',
    form: {
      method: 'Pay with',
      phone: 'Mobile number',
      phoneHint: 'You will have 4 minutes to approve in your banking app.',
      cardHint: "You enter your card on our payment provider's secure page. We never see it.",
      overLimit: 'MB Way usually allows {{limit}} a day, so your bank may refuse this payment.',
      useCard: 'Pay by card instead',
      emptySpots_one: '{{count}} spot is still empty. Paying now removes it from the call-up.',
      emptySpots_other:
        '{{count}} spots are still empty. Paying now removes them from the call-up.',
      payBy: 'Pay before {{deadline}}, or the call-up is cancelled.',
      freeUntil: 'Cancel by {{deadline}}, and you get it all back.',
      feeKept: 'If you cancel, you get back all but the {{fee}} fee.',
      pay: 'Pay {{amount}}',
      retry: 'Try again · {{amount}}',
    },
    wait: {
      mbway: 'Approve in MB Way',
      card: 'Finish on the card page',
      contacting: 'We are contacting the bank. This screen updates by itself.',
      sentTo: 'We sent a request to',
      approve: 'Open your banking app to approve it.',
      enterCard: 'Enter your card on the secure page. The result shows here by itself.',
      openCardPage: 'Open the card page',
      timeLeft: 'Time left',
      needless:
        'There is no need to approve the payment. If it goes through, we refund it in full.',
      ifLate:
        'With no approval by {{deadline}}, the call-up is cancelled and any charge is refunded in full.',
    },
    overdue: {
      title: 'Still pending',
      text: 'The bank has not answered yet, so do not pay again. You can leave this screen: we will tell you as soon as it does.',
    },
    paid: {
      title: 'Payment received',
      text: 'Your team is set, and we have told the athletes.',
      next: 'The money is held until you confirm the match. If you do nothing, it is released by {{deadline}}.',
      dropOut: 'After a drop-out, {{refund}} goes back to the way you paid.',
      nobodyBooked: 'Nobody was booked',
      goesBack: 'The payment went through, so {{refund}} goes back to the way you paid.',
      receipt: 'View receipt',
    },
    failure: {
      declined: {
        title: 'The payment was declined',
        text: 'Nothing was charged. Try again, or choose another way to pay.',
      },
      expired: {
        title: 'The request expired',
        text: 'It was not approved in time, and nothing was charged.',
      },
      insufficient_funds: {
        title: 'Not enough funds',
        text: 'Nothing was charged. Top up the account, or choose another way to pay.',
      },
      unknown_phone: {
        title: 'This number has no MB Way',
        text: 'Nothing was charged. Check the number, or pay by card.',
      },
      provider_error: {
        title: 'The bank could not take the payment',
        text: 'Nothing was charged. Try again in a moment.',
      },
      wrong_amount: {
        title: 'The bank charged the wrong amount',
        text: 'Nobody was booked. Support refunds that charge, and the refund shows in your Wallet.',
      },
    },
    receipt: { title: 'Receipt', date: 'Date', method: 'Method', reference: 'Reference' },
    refund: {
      heading: 'Refunds',
      to: { mbway: 'your MB Way account', card: 'your card' },
      pending: {
        title: 'Refund on its way',
        text: 'We asked the bank to return it to {{destination}}.',
      },
      done: { title: 'Refund sent', text: 'It can take a few days to show on {{destination}}.' },
      failed: {
        title: 'Refund delayed',
        text: 'The bank could not send it. It is still yours, and support is on it.',
      },
    },
  },
  pt: {
    title: 'Pagamento',
    held: 'O dinheiro fica retido até confirmares o jogo.',
    method: { mbway: 'MB Way', card: 'Cartão' },
    backToCallUp: 'Voltar à convocatória',
    cancelled: 'A convocatória foi cancelada',
    nothingToPay: 'Nada a pagar',
    form: {
      method: 'Pagar com',
      phone: 'Número de telemóvel',
      phoneHint: 'Vais ter 4 minutos para aprovar na app do teu banco.',
      cardHint:
        'Os dados do cartão vão para a página segura do serviço de pagamentos. Nunca os vemos.',
      overLimit:
        'O MB Way costuma permitir {{limit}} por dia, por isso o teu banco pode recusar este pagamento.',
      useCard: 'Pagar com cartão',
      emptySpots_one: 'Ainda há {{count}} vaga livre. Se pagares agora, sai da convocatória.',
      emptySpots_other: 'Ainda há {{count}} vagas livres. Se pagares agora, saem da convocatória.',
      payBy: 'Paga até {{deadline}}, senão a convocatória é cancelada.',
      freeUntil: 'Se cancelares até {{deadline}}, recebes tudo de volta.',
      feeKept: 'Se cancelares, recebes tudo menos a taxa de {{fee}}.',
      pay: 'Pagar {{amount}}',
      retry: 'Tentar de novo · {{amount}}',
    },
    wait: {
      mbway: 'Aprova no MB Way',
      card: 'Conclui na página do cartão',
      contacting: 'Estamos a contactar o banco. Este ecrã atualiza-se sozinho.',
      sentTo: 'Enviámos um pedido para o',
      approve: 'Abre a app do teu banco para o aprovar.',
      enterCard: 'Introduz os dados do cartão na página segura. O resultado aparece aqui sozinho.',
      openCardPage: 'Abrir a página do cartão',
      timeLeft: 'Tempo restante',
      needless: 'Já não precisas de aprovar o pagamento. Se for cobrado, reembolsamos tudo.',
      ifLate:
        'Sem aprovação até {{deadline}}, a convocatória é cancelada e qualquer cobrança é reembolsada por inteiro.',
    },
    overdue: {
      title: 'Ainda pendente',
      text: 'O banco ainda não respondeu, por isso não pagues de novo. Podes sair deste ecrã: avisamos-te assim que responder.',
    },
    paid: {
      title: 'Pagamento recebido',
      text: 'A equipa está fechada e já avisámos os atletas.',
      next: 'O dinheiro fica retido até confirmares o jogo. Se não fizeres nada, é libertado automaticamente até {{deadline}}.',
      dropOut:
        'Houve uma desistência, por isso devolvemos {{refund}} pelo mesmo meio de pagamento.',
      nobodyBooked: 'Ninguém ficou confirmado',
      goesBack: 'O pagamento foi cobrado, por isso devolvemos {{refund}} pelo mesmo meio.',
      receipt: 'Ver recibo',
    },
    failure: {
      declined: {
        title: 'O pagamento foi recusado',
        text: 'Nada foi cobrado. Tenta de novo ou escolhe outra forma de pagar.',
      },
      expired: { title: 'O pedido expirou', text: 'Não foi aprovado a tempo e nada foi cobrado.' },
      insufficient_funds: {
        title: 'Saldo insuficiente',
        text: 'Nada foi cobrado. Reforça a conta ou escolhe outra forma de pagar.',
      },
      unknown_phone: {
        title: 'Este número não tem MB Way',
        text: 'Nada foi cobrado. Confirma o número ou paga com cartão.',
      },
      provider_error: {
        title: 'O banco não conseguiu fazer o pagamento',
        text: 'Nada foi cobrado. Tenta de novo daqui a pouco.',
      },
      wrong_amount: {
        title: 'O banco cobrou um valor errado',
        text: 'Ninguém ficou confirmado. O apoio devolve essa cobrança e o reembolso aparece na Carteira.',
      },
    },
    receipt: {
      title: 'Recibo',
      date: 'Data',
      method: 'Método',
      reference: 'Referência',
    },
    refund: {
      heading: 'Reembolsos',
      to: { mbway: 'à tua conta MB Way', card: 'ao teu cartão' },
      pending: {
        title: 'Reembolso a caminho',
        text: 'Pedimos ao banco que o devolva {{destination}}.',
      },
      done: {
        title: 'Reembolso enviado',
        text: 'Pode demorar alguns dias a chegar {{destination}}.',
      },
      failed: {
        title: 'Reembolso atrasado',
        text: 'O banco não o conseguiu enviar. Continua a ser teu e o apoio está a tratar disso.',
      },
    },
  },
});
