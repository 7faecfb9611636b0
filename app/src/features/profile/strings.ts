import { defineStrings } from '@/shared/i18n';

export const useProfileStrings = defineStrings('profile', {
  en: {
    setup: {
      title: 'Set up your profile',
      subtitle: 'You can change all of this later',
      submit: 'Save profile',
      signOut: 'Sign out',
    },
    edit: { title: 'Edit profile', submit: 'Save changes', saved: 'Profile saved' },
    reach: { title: 'Your area', subtitle: 'Where you hear of call-ups', submit: 'Save' },
    photo: {
      add: 'Add a photo',
      change: 'Change photo',
      remove: 'Remove photo',
      hint: 'Optional. It helps a team to spot you at the pitch.',
    },
    name: { label: 'Display name', hint: 'Organizers and athletes see this name.' },
    home: { label: 'Home location', hint: 'Nobody else sees where you live.' },
    radius: {
      label: 'Search radius',
      hint: 'You hear of call-ups up to this far from home.',
      km: '{{km}} km',
    },
    sports: {
      label: 'Sports you play',
      onlyOrganizing: 'Only organizing? Choose none: you can still post call-ups.',
      positions: 'Positions',
      level: 'Level',
      noneTitle: 'Get paid to play',
      noneText: 'Add a sport to hear of call-ups near you',
    },
    tab: {
      title: 'Profile',
      settings: 'Settings',
      publicProfile: 'Public profile and reviews',
      favourites: 'Favourites',
      favouritesDetail: 'Athletes to invite again',
      support: 'Support',
      supportDetail: 'Disputes, reports and stuck money',
      suspendedTitle: 'Your account is suspended',
      suspendedText:
        'You cannot post or apply, but you can still withdraw your money. Our contact is in Settings.',
    },
  },
  pt: {
    setup: {
      title: 'Cria o teu perfil',
      subtitle: 'Podes alterar tudo mais tarde',
      submit: 'Guardar perfil',
      signOut: 'Terminar sessão',
    },
    edit: { title: 'Editar perfil', submit: 'Guardar alterações', saved: 'Perfil guardado' },
    reach: { title: 'A tua zona', subtitle: 'De onde recebes convocatórias', submit: 'Guardar' },
    photo: {
      add: 'Adicionar foto',
      change: 'Mudar foto',
      remove: 'Remover foto',
      hint: 'Opcional. Ajuda a equipa a reconhecer-te no campo.',
    },
    name: { label: 'Nome', hint: 'É o nome que organizadores e atletas veem.' },
    home: { label: 'Onde moras', hint: 'Mais ninguém vê onde moras.' },
    radius: {
      label: 'Raio de pesquisa',
      hint: 'Recebes convocatórias até esta distância de casa.',
      km: '{{km}} km',
    },
    sports: {
      label: 'Desportos que praticas',
      onlyOrganizing: 'Só organizas? Não escolhas nenhum: podes publicar convocatórias na mesma.',
      positions: 'Posições',
      level: 'Nível',
      noneTitle: 'Recebe para jogar',
      noneText: 'Adiciona um desporto para receberes convocatórias perto de ti',
    },
    tab: {
      title: 'Perfil',
      settings: 'Definições',
      publicProfile: 'Perfil público e avaliações',
      favourites: 'Favoritos',
      favouritesDetail: 'Atletas para voltar a convidar',
      support: 'Apoio',
      supportDetail: 'Disputas, denúncias e dinheiro parado',
      suspendedTitle: 'A tua conta está suspensa',
      suspendedText:
        'Não podes publicar nem candidatar-te, mas podes levantar o teu dinheiro. O nosso contacto está nas Definições.',
    },
  },
});
