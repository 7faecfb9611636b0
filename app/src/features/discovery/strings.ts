import { defineStrings } from '@/shared/i18n';

export const useDiscoveryStrings = defineStrings('discovery', {
  en: {
    nearby: {
      around: 'Athletes within {{km}} km of',
      home: 'My home',
      choose: 'Search around',
      place: 'Place',
      allSports: 'All',
      emptyTitle: 'No athletes here yet',
      emptyText: 'Nobody within {{km}} km fits. Try another sport or another place.',
      elsewhere: 'Choose another place',
    },
    favourites: {
      title: 'Favourites',
      emptyTitle: 'No favourites yet',
      emptyText:
        'Tap the heart in Nearby athletes or on a profile to keep an athlete here, ready to invite.',
      noneInSport: 'None of your favourites plays this sport',
    },
    find: {
      title: 'Invite athletes',
      source: 'Athletes to show',
      nearVenue: 'Near the venue',
      emptyText:
        'Nobody within {{km}} km of the venue plays this sport yet. Share the call-up’s link instead.',
      closed: 'This call-up takes no more applications, so nobody can be invited.',
    },
    invite: {
      action: 'Invite',
      named: 'Invite {{name}}',
      title: 'Invite to a call-up',
      subtitle: '{{name}} is told at once, and can then apply.',
      sent: 'Invitation sent to {{name}}',
      next: 'We will tell you if they apply.',
      emptyTitle: 'Post a call-up first',
      emptyText: 'You have no open call-up in a sport that this athlete plays.',
      create: 'New call-up',
    },
  },
  pt: {
    nearby: {
      around: 'Atletas até {{km}} km de',
      home: 'A minha casa',
      choose: 'Procurar perto de',
      place: 'Local',
      allSports: 'Todos',
      emptyTitle: 'Ainda não há atletas aqui',
      emptyText:
        'Não encontrámos ninguém num raio de {{km}} km. Experimenta outro desporto ou outro local.',
      elsewhere: 'Escolher outro local',
    },
    favourites: {
      title: 'Favoritos',
      emptyTitle: 'Ainda não tens favoritos',
      emptyText:
        'Toca no coração em «Atletas por perto» ou num perfil para guardares aqui quem queres voltar a convidar.',
      noneInSport: 'Nenhum dos teus favoritos pratica este desporto',
    },
    find: {
      title: 'Convidar atletas',
      source: 'Atletas a mostrar',
      nearVenue: 'Perto do local',
      emptyText:
        'Ainda ninguém pratica este desporto a menos de {{km}} km do local. Partilha o link da convocatória.',
      closed: 'Esta convocatória já não aceita candidaturas, por isso não podes convidar ninguém.',
    },
    invite: {
      action: 'Convidar',
      named: 'Convidar {{name}}',
      title: 'Enviar convite',
      subtitle: '{{name}} recebe um aviso e pode candidatar-se.',
      sent: 'Convite enviado a {{name}}',
      next: 'Avisamos-te se houver candidatura.',
      emptyTitle: 'Publica primeiro uma convocatória',
      emptyText: 'Não tens nenhuma convocatória aberta num desporto que esta pessoa pratique.',
      create: 'Nova convocatória',
    },
  },
});
