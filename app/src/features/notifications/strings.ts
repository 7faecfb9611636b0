import { defineStrings } from '@/shared/i18n';

export const useNotificationStrings = defineStrings('notifications', {
  en: {
    title: 'Notifications',
    choose: 'Choose what you hear about',
    several: '{{count}} new notifications',
    unread_zero: 'All read',
    unread_one: '{{count}} unread',
    unread_other: '{{count}} unread',
    manyUnread: '{{over}}+ unread',
    unreadItem: 'Unread: {{title}}',
    markAll: 'Mark all as read',
    emptyTitle: 'Nothing new yet',
    emptyText: 'Call-ups near you, applications and payments show up here as they happen.',
  },
  pt: {
    title: 'Notificações',
    choose: 'Escolher o que recebes',
    several: '{{count}} novas notificações',
    unread_zero: 'Tudo lido',
    unread_one: '{{count}} por ler',
    unread_other: '{{count}} por ler',
    manyUnread: '{{over}}+ por ler',
    unreadItem: 'Por ler: {{title}}',
    markAll: 'Marcar todas como lidas',
    emptyTitle: 'Ainda não há novidades',
    emptyText: 'Convocatórias perto de ti, candidaturas e pagamentos aparecem aqui na hora.',
  },
});
