import { defineStrings } from '@/shared/i18n';

export const useModerationStrings = defineStrings('moderation', {
  en: {
    report: {
      title: {
        user: 'Report this person',
        call_up: 'Report this call-up',
        message: 'Report this message',
        review: 'Report this review',
      },
      subtitle: 'Only support will know it was you.',
      reason: 'What is wrong?',
      details: 'Details (optional)',
      placeholder: 'What happened, and when',
      emergency: 'If anyone is in danger, call 112 first.',
      send: 'Send report',
      sent: 'Report sent',
      next: 'Support can hide the content or suspend the account.',
    },
    block: {
      title: 'Block {{name}}?',
      text: 'They are not told, and you can undo it in Settings.',
      hidden: 'Neither of you will get the other’s call-ups or invitations.',
      applications: 'Applications still waiting between you are closed.',
      games: 'Games already agreed, their chat and their money go on as usual.',
      confirm: 'Block',
      done: 'Person blocked',
    },
    blocked: {
      title: 'Blocked people',
      undo: 'Unblock',
      undoFor: 'Unblock {{name}}',
      undone: 'You unblocked {{name}}',
      emptyTitle: 'You have not blocked anyone',
      emptyText:
        'You can block a person from their profile. Neither of you will then get the other’s call-ups.',
    },
  },
  pt: {
    report: {
      title: {
        user: 'Denunciar pessoa',
        call_up: 'Denunciar convocatória',
        message: 'Denunciar mensagem',
        review: 'Denunciar avaliação',
      },
      subtitle: 'Só o apoio fica a saber que foste tu.',
      reason: 'O que se passa?',
      details: 'Pormenores (opcional)',
      placeholder: 'O que aconteceu e quando',
      emergency: 'Se alguém estiver em perigo, liga primeiro para o 112.',
      send: 'Enviar denúncia',
      sent: 'Denúncia enviada',
      next: 'O apoio pode ocultar o conteúdo ou suspender a conta.',
    },
    block: {
      title: 'Bloquear {{name}}?',
      text: 'A pessoa não é avisada e podes desbloqueá-la nas Definições.',
      hidden: 'Deixa de haver convocatórias e convites entre vocês.',
      applications: 'As candidaturas em espera entre vocês são encerradas.',
      games: 'Os jogos já combinados mantêm-se, com a conversa e o pagamento.',
      confirm: 'Bloquear',
      done: 'Pessoa bloqueada',
    },
    blocked: {
      title: 'Pessoas bloqueadas',
      undo: 'Desbloquear',
      undoFor: 'Desbloquear {{name}}',
      undone: 'Desbloqueaste {{name}}',
      emptyTitle: 'Não bloqueaste ninguém',
      emptyText:
        'Podes bloquear uma pessoa a partir do perfil dela. Deixa de haver convocatórias entre vocês.',
    },
  },
});
