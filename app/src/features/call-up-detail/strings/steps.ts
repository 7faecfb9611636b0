import { defineStrings } from '@/shared/i18n';

export const useStepStrings = defineStrings('callUpSteps', {
  en: {
    awaitApplicants: {
      title: 'Waiting for applicants',
      text: 'Athletes nearby have been alerted, and show here as they apply. Inviting or sharing the link speeds things up.',
    },
    pick: { title: 'Pick who plays', text: 'You pay only for the athletes you accept.' },
    payOrWait: {
      title: 'Pay now, or wait for more',
      text: 'Paying removes the spots still empty.',
    },
    pay: { title: 'Pay to secure your team', text: 'You have until {{payBy}}.' },
    paying: {
      title: 'Your payment is waiting for approval',
      text: 'The team stays as it is meanwhile. Approval must come before {{payBy}}.',
    },
    payAgain: {
      title: 'The payment did not go through',
      text: 'Try again before {{payBy}}, or the call-up is cancelled.',
    },
    teamSet: {
      title: 'Your team is set',
      text: 'We hold the money until you confirm the match, which you can do once it starts.',
    },
    replace: {
      title: 'Someone dropped out',
      text: 'What you paid for them is refunded. You can call a replacement until {{replaceBy}}.',
    },
    cannotReplace: {
      title: 'We cannot call a replacement',
      text: "{{whyNotReplace}}. The drop-out's share goes back to you.",
    },
    replacing: {
      title: 'You called a replacement',
      text: 'It is a call-up of its own, where you pick and pay as usual.',
    },
    confirm: {
      title: 'Confirm who played',
      text: 'Report any problem before {{confirmBy}}. After that, the pay is released automatically.',
    },
    reviewAthletes: {
      title: 'How did it go?',
      text: 'Your reviews help other organizers choose. You have until {{reviewBy}}.',
    },
    settled: { title: 'All settled', text: 'There is nothing left to do for this game.' },
    youCancelled: {
      title: 'You cancelled this call-up',
      text: 'Everyone who was waiting on it has been told.',
    },
    apply: {
      title: 'How you get paid',
      text: 'The organizer picks and pays by {{payBy}}. We hold your {{pay}} and release it after the match.',
    },
    invited: {
      title: '{{organizer}} invited you',
      text: 'Apply if you can play. The team is picked and paid for by {{payBy}}.',
    },
    cannotApply: { title: 'You cannot apply now', text: '{{whyNotApply}}.' },
    applied: {
      title: 'Waiting for the organizer',
      text: 'We will tell you as soon as {{organizer}} decides, by {{payBy}} at the latest.',
    },
    reserve: {
      title: 'You are in reserve',
      text: 'The spots are taken, but one may open up until the organizer pays. You will know by {{payBy}}.',
    },
    passedOver: {
      title: 'Not this time',
      text: 'The organizer did not pick you for this game. Your record is unchanged.',
    },
    accepted: {
      title: 'You are in',
      text: 'The game is certain once {{organizer}} pays, which must be by {{payBy}}.',
    },
    droppedOut: { title: 'You dropped out', text: 'It counts as a no-show on your profile.' },
    booked: {
      title: 'Your {{pay}} is secured',
      text: 'It is yours when the organizer confirms the match, or automatically by {{confirmBy}}.',
    },
    awaitRelease: {
      title: 'Waiting for the organizer to confirm',
      text: 'Unless a problem is reported, your {{pay}} is released by {{confirmBy}}.',
    },
    answer: {
      title: 'The organizer reported a problem',
      text: 'Your {{pay}} is frozen. Give your side soon, as support can decide without it.',
    },
    reviewOrganizer: {
      title: 'You earned {{pay}}',
      text: 'It has gone to your wallet. You can review the organizer until {{reviewBy}}.',
    },
    released: { title: 'You earned {{pay}}', text: 'It has gone to your wallet.' },
    refunded: {
      title: 'Support refunded the organizer',
      text: 'You are not paid for this game, and your record is unchanged.',
    },
    absent: {
      title: 'Support found that you were absent',
      text: 'The organizer was refunded, and it counts as a no-show on your profile.',
    },
    organizerCancelled: {
      title: 'The organizer cancelled',
      text: 'There is no game and no pay. Your record is unchanged.',
    },
    withSupport: {
      title: 'Support is looking into it',
      text: 'The pay stays frozen until they decide. We will tell you as soon as they do.',
    },
    cancelledUnpaid: {
      title: 'Not paid in time',
      text: 'It was still unpaid 30 minutes before the start, so it was cancelled.',
    },
    cancelledBySupport: {
      title: 'Support cancelled this call-up',
      text: 'If you have questions, the contact address is in Settings.',
    },
  },
  pt: {
    awaitApplicants: {
      title: 'À espera de candidaturas',
      text: 'Os atletas da zona já foram alertados e aparecem aqui assim que se candidatarem. Convidar ou partilhar o link ajuda.',
    },
    pick: { title: 'Escolhe quem joga', text: 'Só pagas pelos atletas que aceitares.' },
    payOrWait: {
      title: 'Paga já ou espera por mais',
      text: 'Ao pagar, as vagas livres são retiradas.',
    },
    pay: {
      title: 'Paga para garantir a equipa',
      text: 'Tens até {{payBy}}.',
    },
    paying: {
      title: 'O pagamento aguarda aprovação',
      text: 'Entretanto, a equipa fica como está. A aprovação tem de chegar até {{payBy}}.',
    },
    payAgain: {
      title: 'O pagamento não foi concluído',
      text: 'Tenta de novo até {{payBy}}, ou a convocatória é cancelada.',
    },
    teamSet: {
      title: 'A equipa está fechada',
      text: 'O dinheiro fica retido até confirmares o jogo, o que podes fazer assim que ele começar.',
    },
    replace: {
      title: 'Houve uma desistência',
      text: 'Devolvemos o que pagaste por essa vaga. Podes procurar substituto até {{replaceBy}}.',
    },
    cannotReplace: {
      title: 'Não é possível procurar substituto',
      text: '{{whyNotReplace}}. A parte de quem desistiu volta para ti.',
    },
    replacing: {
      title: 'Pediste um substituto',
      text: 'É uma convocatória à parte, onde escolhes e pagas como de costume.',
    },
    confirm: {
      title: 'Confirma quem jogou',
      text: 'Reporta qualquer problema até {{confirmBy}}. Depois disso, o valor é libertado automaticamente.',
    },
    reviewAthletes: {
      title: 'Como correu?',
      text: 'As tuas avaliações ajudam outros organizadores a escolher. Tens até {{reviewBy}}.',
    },
    settled: { title: 'Contas feitas', text: 'Não há mais nada a fazer neste jogo.' },
    youCancelled: {
      title: 'Cancelaste esta convocatória',
      text: 'Quem contava com ela já foi avisado.',
    },
    apply: {
      title: 'Como recebes',
      text: 'O organizador escolhe e paga até {{payBy}}. Guardamos os teus {{pay}} e libertamo-los depois do jogo.',
    },
    invited: {
      title: '{{organizer}} convidou-te',
      text: 'Candidata-te se puderes jogar. A equipa é escolhida e paga até {{payBy}}.',
    },
    cannotApply: { title: 'Não podes candidatar-te agora', text: '{{whyNotApply}}.' },
    applied: {
      title: 'À espera do organizador',
      text: 'Avisamos-te assim que {{organizer}} decidir, o mais tardar até {{payBy}}.',
    },
    reserve: {
      title: 'Estás como suplente',
      text: 'As vagas estão ocupadas, mas pode abrir uma enquanto o organizador não pagar. Ficas a saber até {{payBy}}.',
    },
    passedOver: {
      title: 'Desta vez não deu',
      text: 'O organizador não te escolheu para este jogo. O teu perfil não é afetado.',
    },
    accepted: {
      title: 'Estás na equipa',
      text: 'O jogo fica garantido quando {{organizer}} pagar, o que tem de acontecer até {{payBy}}.',
    },
    droppedOut: { title: 'Desististe deste jogo', text: 'Conta como falta no teu perfil.' },
    booked: {
      title: 'Os teus {{pay}} estão garantidos',
      text: 'Recebes quando o organizador confirmar o jogo, ou automaticamente até {{confirmBy}}.',
    },
    awaitRelease: {
      title: 'À espera da confirmação do jogo',
      text: 'Se não for reportado nenhum problema, os teus {{pay}} são libertados até {{confirmBy}}.',
    },
    answer: {
      title: 'O organizador reportou um problema',
      text: 'Os teus {{pay}} estão congelados. Dá a tua versão quanto antes, porque o apoio pode decidir sem ela.',
    },
    reviewOrganizer: {
      title: 'Ganhaste {{pay}}',
      text: 'O valor já entrou na tua carteira. Podes avaliar o organizador até {{reviewBy}}.',
    },
    released: { title: 'Ganhaste {{pay}}', text: 'O valor já entrou na tua carteira.' },
    refunded: {
      title: 'O apoio reembolsou o organizador',
      text: 'Não recebes por este jogo e o teu perfil não é afetado.',
    },
    absent: {
      title: 'O apoio concluiu que faltaste',
      text: 'O organizador foi reembolsado e fica uma falta no teu perfil.',
    },
    organizerCancelled: {
      title: 'O organizador cancelou',
      text: 'Não há jogo nem pagamento. O teu perfil não é afetado.',
    },
    withSupport: {
      title: 'O apoio está a analisar',
      text: 'O valor fica congelado até haver decisão. Depois avisamos-te.',
    },
    cancelledUnpaid: {
      title: 'Não foi paga a tempo',
      text: 'Continuava por pagar 30 minutos antes do início, por isso foi cancelada.',
    },
    cancelledBySupport: {
      title: 'O apoio cancelou esta convocatória',
      text: 'Se tiveres dúvidas, o contacto está nas Definições.',
    },
  },
});
