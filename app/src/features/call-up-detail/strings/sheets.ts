import { defineStrings } from '@/shared/i18n';

export const useSheetStrings = defineStrings('callUpSheets', {
  en: {
    notNow: 'Not now',
    apply: {
      title: 'Play for {{pay}}',
      message: 'Message (optional)',
      placeholder: 'Your level, your position, when you can be there',
      terms:
        'You can withdraw freely until you are accepted. Leaving after that counts as a no-show.',
      otherGame: 'See the other game',
      send: 'Send application',
      done: 'Application sent',
    },
    withdraw: {
      title: 'Withdraw your application?',
      text: 'It costs you nothing, and you can apply again while there are spots.',
      confirm: 'Withdraw',
      keep: 'Keep my application',
      done: 'Application withdrawn',
    },
    dropOut: {
      title: 'Drop out of this game?',
      text: 'You give up {{pay}}, and a no-show is added to your public profile. The organizer is told at once.',
      confirm: 'Drop out',
      keep: 'Stay in the game',
      done: 'The organizer has been told',
    },
    remove: {
      title: 'Take {{name}} off the team?',
      text: 'The spot opens again and nobody gets a no-show. They cannot apply to this call-up again.',
      confirm: 'Take off the team',
      keep: 'Keep on the team',
      done: 'The spot is open again',
    },
    cancel: {
      title: 'Cancel this call-up?',
      unpaid: 'Nothing has been charged, so it costs you {{zero}}. Everyone who applied is told.',
      pending: 'If your payment of {{pending}} is still approved, you get all of it back.',
      early: 'You get {{refund}} back, service fee included. The athletes are told.',
      late: 'The game is less than 24 hours away. You get {{refund}} back, and the {{fee}} service fee is kept.',
      mark: 'Your public profile will show a late cancellation.',
      paid: 'Held for this game',
      keptFee: 'Service fee kept',
      refund: 'Your refund',
      confirm: 'Cancel call-up',
      keep: 'Keep it',
      done: 'Call-up cancelled',
    },
    raise: {
      title: 'Raise the pay',
      now: 'Now {{pay}} per player',
      field: 'New pay per player',
      hint: 'It applies to everyone you accept. You can raise it twice at most.',
      confirm: 'Raise to {{pay}}',
      done: 'Pay raised',
    },
    replace: {
      title: 'Find a replacement?',
      text_one:
        'We publish {{count}} spot at {{pay}} for the same game, alert the athletes nearby and invite your earlier applicants. You pay {{total}} only once you accept someone.',
      text_other:
        'We publish {{count}} spots at {{pay}} for the same game, alert the athletes nearby and invite your earlier applicants. You pay up to {{total}}, only for those you accept.',
      confirm: 'Publish and invite',
      done: 'Replacement call-up published',
    },
    confirm: {
      title_one: 'Did {{name}} play?',
      title_other: 'Did they all play?',
      text: '{{pay}} is paid out at once. This cannot be undone.',
      early: 'The match runs until {{end}}. Once you confirm, you can no longer report a problem.',
      confirm: 'Confirm and release {{pay}}',
      done: '{{pay}} released',
    },
    dispute: {
      title: 'Report problem',
      field: 'What happened?',
      placeholder: 'They did not turn up, the pitch was closed…',
      terms:
        '{{pay}} is frozen until support decides. If they agree with you, you get {{share}} back. The athlete sees what you write, and can answer.',
    },
    answer: {
      title: 'Give your side',
      field: 'Your side',
      placeholder: 'When you arrived, who can vouch for you…',
      terms: 'You can answer once. Support and the organizer see what you write.',
    },
    toSupport: { send: 'Send to support', done: 'Sent to support' },
  },
  pt: {
    notNow: 'Agora não',
    apply: {
      title: 'Joga por {{pay}}',
      message: 'Mensagem (opcional)',
      placeholder: 'O teu nível, a tua posição, a que horas chegas',
      terms:
        'Podes retirar a candidatura à vontade até ser aceite. Sair depois disso conta como falta.',
      otherGame: 'Ver o outro jogo',
      send: 'Enviar candidatura',
      done: 'Candidatura enviada',
    },
    withdraw: {
      title: 'Retirar a candidatura?',
      text: 'Não te custa nada e podes voltar a candidatar-te enquanto houver vagas.',
      confirm: 'Retirar',
      keep: 'Manter a candidatura',
      done: 'Candidatura retirada',
    },
    dropOut: {
      title: 'Desistir deste jogo?',
      text: 'Deixas de receber {{pay}} e fica uma falta no teu perfil público. O organizador é avisado de imediato.',
      confirm: 'Desistir',
      keep: 'Continuar no jogo',
      done: 'O organizador foi avisado',
    },
    remove: {
      title: 'Tirar {{name}} da equipa?',
      text: 'A vaga volta a abrir e ninguém leva falta. Esta pessoa não pode voltar a candidatar-se a esta convocatória.',
      confirm: 'Tirar da equipa',
      keep: 'Manter na equipa',
      done: 'A vaga voltou a abrir',
    },
    cancel: {
      title: 'Cancelar esta convocatória?',
      unpaid:
        'Ainda não foi cobrado nada, por isso custa-te {{zero}}. Avisamos quem se candidatou.',
      pending: 'Se o teu pagamento de {{pending}} ainda for aprovado, recebes tudo de volta.',
      early: 'Recebes {{refund}} de volta, com a taxa de serviço incluída. Avisamos os atletas.',
      late: 'Faltam menos de 24 horas para o jogo. Recebes {{refund}} de volta, mas a taxa de serviço de {{fee}} não é devolvida.',
      mark: 'Fica um cancelamento tardio no teu perfil público.',
      paid: 'Retido para este jogo',
      keptFee: 'Taxa de serviço não devolvida',
      refund: 'O teu reembolso',
      confirm: 'Cancelar convocatória',
      keep: 'Manter',
      done: 'Convocatória cancelada',
    },
    raise: {
      title: 'Aumentar o valor',
      now: 'Está em {{pay}} por atleta',
      field: 'Novo valor por atleta',
      hint: 'Aplica-se a todos os que aceitares. Podes aumentar duas vezes, no máximo.',
      confirm: 'Aumentar para {{pay}}',
      done: 'Valor aumentado',
    },
    replace: {
      title: 'Procurar substituto?',
      text_one:
        'Publicamos {{count}} vaga a {{pay}} para o mesmo jogo, alertamos os atletas da zona e convidamos quem já se tinha candidatado. Só pagas os {{total}} depois de aceitares alguém.',
      text_other:
        'Publicamos {{count}} vagas a {{pay}} para o mesmo jogo, alertamos os atletas da zona e convidamos quem já se tinha candidatado. Pagas até {{total}}, só por quem aceitares.',
      confirm: 'Publicar e convidar',
      done: 'Nova convocatória publicada',
    },
    confirm: {
      title_one: '{{name}} jogou?',
      title_other: 'Jogaram todos?',
      text: 'Os {{pay}} são pagos de imediato. Não é possível voltar atrás.',
      early: 'O jogo decorre até {{end}}. Depois de confirmares, já não podes reportar problemas.',
      confirm: 'Confirmar e libertar {{pay}}',
      done: '{{pay}} libertados',
    },
    dispute: {
      title: 'Reportar problema',
      field: 'O que aconteceu?',
      placeholder: 'Não apareceu, o campo estava fechado…',
      terms:
        'Os {{pay}} ficam congelados até o apoio decidir. Se te der razão, recebes {{share}} de volta. O atleta vê o que escreveres e pode responder.',
    },
    answer: {
      title: 'Dá a tua versão',
      field: 'A tua versão',
      placeholder: 'A que horas chegaste, quem o pode confirmar…',
      terms: 'Só podes responder uma vez. O apoio e o organizador veem o que escreveres.',
    },
    toSupport: { send: 'Enviar ao apoio', done: 'Enviado ao apoio' },
  },
});
