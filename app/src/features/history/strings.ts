import { defineStrings } from '@/shared/i18n';

export const useHistoryStrings = defineStrings('history', {
  en: {
    title: 'History',
    filter: { all: 'All', athlete: 'As athlete', organizer: 'As organizer' },
    counterpart: { athlete: 'Organized by', organizer: 'You called up' },
    nobody: 'Nobody was booked',
    amount: { earned: 'Earned', paid: 'Paid', held: 'Pending', none: 'Nothing paid' },
    review: 'Rate {{name}}',
    reviewBy: 'You can leave a review until {{deadline}}',
    repeat: 'Repeat',
    invite: 'Invite again',
    inviteWhom: 'Who do you want to invite?',
    empty: {
      title: 'No matches yet',
      all: 'Every match you play or organize is kept here, with what you earned or paid.',
      athlete: 'The matches you play are kept here, with what you earned.',
      organizer: 'The matches you organize are kept here, ready to repeat.',
      find: 'Find a game',
      create: 'New call-up',
    },
  },
  pt: {
    title: 'Histórico',
    filter: { all: 'Tudo', athlete: 'Como atleta', organizer: 'Como organizador' },
    counterpart: { athlete: 'Organizado por', organizer: 'Convocaste' },
    nobody: 'Sem atletas confirmados',
    amount: { earned: 'Recebido', paid: 'Pago', held: 'Pendente', none: 'Sem pagamento' },
    review: 'Avaliar {{name}}',
    reviewBy: 'Podes avaliar até {{deadline}}',
    repeat: 'Repetir',
    invite: 'Convidar de novo',
    inviteWhom: 'Quem queres convidar?',
    empty: {
      title: 'Ainda sem jogos',
      all: 'Os jogos que fizeres ou organizares ficam aqui, com o que ganhaste ou pagaste.',
      athlete: 'Os jogos que fizeres ficam aqui, com o que ganhaste.',
      organizer: 'Os jogos que organizares ficam aqui, prontos a repetir.',
      find: 'Procurar um jogo',
      create: 'Nova convocatória',
    },
  },
});
