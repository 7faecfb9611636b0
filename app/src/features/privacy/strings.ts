import { refusals } from '@reforco/contract';
import { defineStrings } from '@/shared/i18n';

export const usePrivacyStrings = defineStrings('privacy', {
  en: {
    data: {
      title: 'My data',
      intro: 'Get a copy of everything Reforço keeps about you, in one JSON file.',
      contents: 'In the file',
      account: { title: 'Account', detail: 'Profile, photo, settings, sign-ins and notifications' },
      matches: { title: 'Matches', detail: 'Call-ups, applications, invitations and disputes' },
      money: { title: 'Money', detail: 'Payments, earnings, refunds and withdrawals' },
      people: { title: 'People', detail: 'Your messages, reviews, favourites, blocks and reports' },
      caution: 'The file holds your e-mail and your home location, so keep it somewhere safe.',
      download: 'Download my data',
    },
    deletion: {
      title: 'Delete account',
      action: 'Delete my account',
      obstacle: {
        blockers: 'Available once your money is settled',
        remainder: 'First choose what happens to your balance',
      },
      erased: 'Erased for good',
      identity: { title: 'Who you are', detail: 'E-mail, name, photo and home location' },
      access: { title: 'Your access', detail: 'Passkeys, sign-ins and notifications' },
      words: {
        title: 'Messages and notes',
        detail: 'In chats, applications, call-ups and disputes',
      },
      plans: { title: 'Unpaid games', detail: 'Call-ups are cancelled and applications withdrawn' },
      kept: 'Kept, without your name',
      reviews: { title: 'Reviews you wrote', detail: 'They stay under the name “Former user”' },
      books: { title: 'Payment records', detail: 'Refunds on their way will still reach you' },
      copy: 'Download my data first',
      confirmTitle: 'Delete your account?',
      confirmText: 'This cannot be undone. Your rating and your history will not come back.',
      confirmGivingUp:
        'You give up {{amount}}. This cannot be undone, and your rating and your history will not come back.',
      confirm: 'Delete for good',
      keep: 'Keep my account',
      done: 'Your account was deleted',
    },
    blockers: {
      pending: refusals.money_pending.en,
      withdraw: 'Withdraw your balance first',
      why: 'You cannot delete your account while it holds money, so that not a cent is lost.',
      pay_held: {
        title: 'Your pay is held',
        nextStep:
          'It is released when the organizer confirms the match, by {{when}} at the latest.',
      },
      match_unconfirmed: {
        title: 'Pay is held for your athletes',
        nextStep: 'Cancel before the start, or confirm the match after it.',
      },
      dispute_open: {
        title: 'A dispute is open',
        nextStep: 'We will tell you as soon as support decides.',
      },
      payment_pending: {
        title: 'A payment is under way',
        nextStep: 'The bank usually answers within minutes.',
      },
      payout_pending: {
        title: 'A withdrawal is on its way',
        nextStep: 'We will tell you when the bank confirms it.',
      },
      balance: {
        title: 'Money in your wallet',
        nextStep: 'Withdraw all of it to your bank account.',
      },
    },
    remainder: {
      title: '{{amount}} is still in your wallet',
      text: 'That is under the {{minimum}} minimum withdrawal. One more game paying at least {{missing}} would let you withdraw it all.',
      giveUp: 'Give up {{amount}}',
      giveUpDetail: 'It cannot be claimed after the account is deleted',
    },
  },
  pt: {
    data: {
      title: 'Os meus dados',
      intro: 'Recebe uma cópia de tudo o que o Reforço guarda sobre ti, num só ficheiro JSON.',
      contents: 'No ficheiro',
      account: { title: 'Conta', detail: 'Perfil, foto, definições, sessões e notificações' },
      matches: { title: 'Jogos', detail: 'Convocatórias, candidaturas, convites e disputas' },
      money: { title: 'Dinheiro', detail: 'Pagamentos, ganhos, reembolsos e levantamentos' },
      people: {
        title: 'Pessoas',
        detail: 'As tuas mensagens, avaliações, favoritos, bloqueios e denúncias',
      },
      caution: 'O ficheiro inclui o teu e-mail e a tua morada. Guarda-o em lugar seguro.',
      download: 'Descarregar os meus dados',
    },
    deletion: {
      title: 'Eliminar conta',
      action: 'Eliminar a minha conta',
      obstacle: {
        blockers: 'Ainda tens dinheiro por resolver',
        remainder: 'Escolhe primeiro o que fazer ao teu saldo',
      },
      erased: 'O que é apagado para sempre',
      identity: { title: 'Quem és', detail: 'E-mail, nome, foto e morada' },
      access: { title: 'O teu acesso', detail: 'Chaves de acesso, sessões e notificações' },
      words: {
        title: 'Mensagens e notas',
        detail: 'Em conversas, candidaturas, convocatórias e disputas',
      },
      plans: {
        title: 'Jogos por pagar',
        detail: 'As convocatórias são canceladas e as candidaturas retiradas',
      },
      kept: 'O que fica, sem o teu nome',
      reviews: {
        title: 'Avaliações que escreveste',
        detail: 'Ficam com o nome «Antigo utilizador»',
      },
      books: {
        title: 'Registos de pagamentos',
        detail: 'Os reembolsos em curso chegam-te na mesma',
      },
      copy: 'Descarregar primeiro os dados',
      confirmTitle: 'Eliminar a tua conta?',
      confirmText: 'Não é possível voltar atrás. Perdes a tua classificação e o teu histórico.',
      confirmGivingUp:
        'Abdicas de {{amount}}. Não é possível voltar atrás e perdes a tua classificação e o teu histórico.',
      confirm: 'Eliminar para sempre',
      keep: 'Manter a conta',
      done: 'A tua conta foi eliminada',
    },
    blockers: {
      pending: refusals.money_pending.pt,
      withdraw: 'Levanta primeiro o teu saldo',
      why: 'Não podes eliminar a conta enquanto houver dinheiro nela, para que não se perca um cêntimo.',
      pay_held: {
        title: 'Tens um pagamento retido',
        nextStep: 'É libertado quando o jogo for confirmado, o mais tardar até {{when}}.',
      },
      match_unconfirmed: {
        title: 'Há dinheiro retido para atletas',
        nextStep: 'Cancela antes do início ou confirma o jogo depois dele.',
      },
      dispute_open: {
        title: 'Há uma disputa aberta',
        nextStep: 'Avisamos-te assim que o apoio decidir.',
      },
      payment_pending: {
        title: 'Há um pagamento em curso',
        nextStep: 'O banco costuma responder em poucos minutos.',
      },
      payout_pending: {
        title: 'Há um levantamento a caminho',
        nextStep: 'Avisamos-te quando o banco o confirmar.',
      },
      balance: {
        title: 'Tens saldo na carteira',
        nextStep: 'Levanta-o todo para a tua conta bancária.',
      },
    },
    remainder: {
      title: 'Ainda tens {{amount}} na carteira',
      text: 'É menos do que o levantamento mínimo de {{minimum}}. Com mais um jogo de pelo menos {{missing}}, podias levantar tudo.',
      giveUp: 'Abdicar de {{amount}}',
      giveUpDetail: 'Depois de eliminares a conta, não podes reaver este valor',
    },
  },
});
