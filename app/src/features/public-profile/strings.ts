import { defineStrings } from '@/shared/i18n';

export const usePublicProfileStrings = defineStrings('publicProfile', {
  en: {
    title: 'Profile',
    own: 'This is what other people see',
    since: 'On Reforço since {{month}}',
    invite: 'Invite to a call-up',
    more: 'More options',
    report: 'Report this person',
    block: 'Block this person',
    unavailable: { title: 'This profile is not available', back: 'Go back' },
    blocked: {
      title: 'You have blocked this person',
      text: 'Neither of you sees the other’s call-ups.',
      undo: 'Unblock',
    },
    reviews: {
      title: 'Recent reviews',
      emptyTitle: 'Nobody has left a review yet',
      emptyText: 'Organizers and athletes review each other after a match.',
      report: 'Report the review by {{name}}',
    },
  },
  pt: {
    title: 'Perfil',
    own: 'É isto que as outras pessoas veem',
    since: 'Desde {{month}}',
    invite: 'Convidar para um jogo',
    more: 'Mais opções',
    report: 'Denunciar esta pessoa',
    block: 'Bloquear esta pessoa',
    unavailable: { title: 'Este perfil não está disponível', back: 'Voltar atrás' },
    blocked: {
      title: 'Bloqueaste esta pessoa',
      text: 'Não vês as convocatórias dela, nem ela as tuas.',
      undo: 'Desbloquear',
    },
    reviews: {
      title: 'Avaliações recentes',
      emptyTitle: 'Ainda ninguém deixou uma avaliação',
      emptyText: 'Organizadores e atletas avaliam-se depois de cada jogo.',
      report: 'Denunciar a avaliação de {{name}}',
    },
  },
});
