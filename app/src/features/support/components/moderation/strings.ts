import { refusals } from '@reforco/contract';
import { defineStrings } from '@/shared/i18n';

export const useReportStrings = defineStrings('support-moderation', {
  en: {
    reports: {
      tab: 'To review',
      emptyTitle: 'No open reports',
      emptyText: 'Reported people, call-ups, messages and reviews appear here.',
    },
    suspensions: {
      tab: 'Suspended accounts',
      emptyTitle: 'Nobody is suspended',
      emptyText: 'An account suspended over a report appears here, to be reinstated.',
    },
    subject: { user: 'Profile', call_up: 'Call-up', message: 'Message', review: 'Review' },
    reportedBy: 'Reported by {{name}}',
    ownCase: refusals.own_case.en,
    since: 'Suspended since {{when}}',
    dismiss: {
      label: 'Dismiss',
      text: 'Nothing changes, and {{name}} is not told.',
      confirm: 'Dismiss report',
      done: 'Report dismissed',
    },
    hide: {
      label: 'Hide',
      text: '{{name}} is told, but not who reported it.',
      confirm: 'Hide content',
      done: 'Content hidden',
    },
    suspend: {
      label: 'Suspend',
      text: '{{name}} can no longer publish, apply or write, and leaves all unpaid games. They can still get their money.',
      confirm: 'Suspend account',
      done: 'Account suspended',
    },
    hiding: {
      user: 'The profile photo is removed.',
      call_up: 'The call-up leaves every list, and is cancelled if unpaid.',
      message: 'The message is removed from the chat.',
      review: 'The review is removed, and no longer counts in the rating.',
    },
    reinstate: {
      label: 'Reinstate',
      text: '{{name}} is told, and can use the whole app again.',
      confirm: 'Reinstate account',
      done: 'Account reinstated',
    },
  },
  pt: {
    reports: {
      tab: 'Por tratar',
      emptyTitle: 'Sem denúncias por tratar',
      emptyText: 'As pessoas, convocatórias, mensagens e avaliações denunciadas aparecem aqui.',
    },
    suspensions: {
      tab: 'Contas suspensas',
      emptyTitle: 'Sem contas suspensas',
      emptyText: 'As contas suspensas após uma denúncia aparecem aqui, para as poderes reativar.',
    },
    subject: { user: 'Perfil', call_up: 'Convocatória', message: 'Mensagem', review: 'Avaliação' },
    reportedBy: 'Denúncia de {{name}}',
    ownCase: refusals.own_case.pt,
    since: 'Conta suspensa desde {{when}}',
    dismiss: {
      label: 'Arquivar',
      text: 'Nada muda e {{name}} não recebe aviso.',
      confirm: 'Arquivar denúncia',
      done: 'Denúncia arquivada',
    },
    hide: {
      label: 'Ocultar',
      text: '{{name}} recebe um aviso, sem saber quem denunciou.',
      confirm: 'Ocultar conteúdo',
      done: 'Conteúdo ocultado',
    },
    suspend: {
      label: 'Suspender',
      text: '{{name}} deixa de poder publicar, candidatar-se ou escrever, e sai dos jogos por pagar. Continua a poder levantar o seu dinheiro.',
      confirm: 'Suspender conta',
      done: 'Conta suspensa',
    },
    hiding: {
      user: 'A foto de perfil é removida.',
      call_up: 'A convocatória sai de todas as listas e, se estiver por pagar, é cancelada.',
      message: 'A mensagem é removida da conversa.',
      review: 'A avaliação é removida e deixa de contar para a classificação.',
    },
    reinstate: {
      label: 'Reativar',
      text: '{{name}} recebe um aviso e volta a poder usar toda a aplicação.',
      confirm: 'Reativar conta',
      done: 'Conta reativada',
    },
  },
});
