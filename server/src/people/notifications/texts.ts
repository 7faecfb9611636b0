import type { Language, NotificationKind } from '@reforco/contract';

/** Templates for the app and for mail. Each channel adds the call-up's details in its own layout. */
export const texts: Record<NotificationKind, Record<Language, [title: string, detail?: string]>> = {
  call_up_nearby: {
    en: ['New call-up near you: {pay}'],
    pt: ['Convocatória perto de ti: {pay}'],
  },
  pay_raised: {
    en: ['A call-up now pays {pay}'],
    pt: ['Uma convocatória subiu para {pay}'],
  },
  invited: {
    en: ['{name} invited you to play', 'It pays {pay}. Apply if you can play.'],
    pt: ['{name} convidou-te para jogar', 'Ganhas {pay}. Candidata-te se puderes jogar.'],
  },
  applied: {
    en: ['{name} applied', 'Pick who plays, and pay before {payBy}.'],
    pt: ['{name} candidatou-se', 'Escolhe quem joga e paga até {payBy}.'],
  },
  application_withdrawn: {
    en: ['{name} withdrew their application'],
    pt: ['{name} retirou a candidatura'],
  },
  accepted: {
    en: ['You were accepted', 'The organizer has until {payBy} to pay.'],
    pt: ['A tua candidatura foi aceite', 'O organizador tem até {payBy} para pagar.'],
  },
  rejected: {
    en: ['You were not picked this time', 'You are free for another game.'],
    pt: ['A tua candidatura não foi aceite', 'Ficas livre para outro jogo.'],
  },
  application_expired: {
    en: ['The team is complete', 'You are free for another game.'],
    pt: ['A equipa ficou completa', 'Ficas livre para outro jogo.'],
  },
  dropped_out: {
    en: ['{name} dropped out', 'Open the call-up to fill the spot again.'],
    pt: ['{name} desistiu', 'Abre a convocatória para preencher a vaga.'],
  },
  call_up_cancelled: {
    en: ['The call-up was cancelled'],
    pt: ['A convocatória foi cancelada'],
  },
  call_up_lapsed: {
    en: ['Your call-up was cancelled', 'It was not paid in time.'],
    pt: ['A tua convocatória foi cancelada', 'Não foi paga a tempo.'],
  },
  payment_succeeded: {
    en: ['You paid {amount}', 'It is held until you confirm the match.'],
    pt: ['Pagaste {amount}', 'O valor fica retido até confirmares o jogo.'],
  },
  payment_failed: {
    en: ['Your payment did not go through', 'Try again before {payBy}.'],
    pt: ['O pagamento não foi concluído', 'Tenta de novo até {payBy}.'],
  },
  pay_held: {
    en: ['The game is paid: {amount} is held for you'],
    pt: ['O jogo está pago: {amount} retidos para ti'],
  },
  pay_released: {
    en: ['You earned {amount}', 'The money is available in your wallet.'],
    pt: ['Ganhaste {amount}', 'O valor está disponível na tua carteira.'],
  },
  refund_sent: {
    en: ['{amount} was refunded', 'It goes back the way that you paid.'],
    pt: ['Reembolso de {amount} enviado', 'Volta pelo meio com que pagaste.'],
  },
  refund_delayed: {
    en: ['Your refund of {amount} is delayed', 'We will send it again.'],
    pt: ['O reembolso de {amount} está atrasado', 'Vamos enviá-lo de novo.'],
  },
  dispute_opened: {
    en: [
      'The organizer reported a problem',
      'Your pay stays held until support decides. Give your side.',
    ],
    pt: [
      'O organizador comunicou um problema',
      'O valor fica retido até o apoio decidir. Dá a tua versão.',
    ],
  },
  dispute_answered: {
    en: ['{name} gave their side', 'Support decides next.'],
    pt: ['{name} deu a sua versão', 'Segue-se a decisão do apoio.'],
  },
  dispute_released: {
    en: ['Support released the pay to the athlete', 'The dispute is closed.'],
    pt: ['O apoio decidiu pagar ao atleta', 'A disputa está encerrada.'],
  },
  dispute_refunded: {
    en: ['Support refunded the organizer', 'The dispute is closed.'],
    pt: ['O apoio reembolsou o organizador', 'A disputa está encerrada.'],
  },
  payout_account_ready: {
    en: ['Your bank account is verified', 'You can withdraw your winnings from the wallet.'],
    pt: ['A tua conta bancária foi verificada', 'Já podes levantar os teus ganhos na carteira.'],
  },
  payout_account_refused: {
    en: ['Your bank account needs attention', 'Set it up again in the wallet to withdraw.'],
    pt: ['A tua conta bancária precisa de atenção', 'Configura-a de novo na carteira.'],
  },
  payout_sent: {
    en: ['{amount} was sent to your bank', 'It can take a few working days to show.'],
    pt: ['Enviámos {amount} para o teu banco', 'Pode demorar alguns dias úteis a aparecer.'],
  },
  payout_failed: {
    en: ['Your withdrawal failed', '{amount} is back in your wallet. Check your bank account.'],
    pt: ['O levantamento falhou', '{amount} voltaram à carteira. Confirma a tua conta bancária.'],
  },
  review_open: {
    en: ['How was the game?', 'You have 14 days to leave a review.'],
    pt: ['Como correu o jogo?', 'Tens 14 dias para deixar uma avaliação.'],
  },
  reviewed: {
    en: ['{name} reviewed you', 'The review is on your profile.'],
    pt: ['{name} avaliou-te', 'A avaliação está no teu perfil.'],
  },
  message: {
    en: ['New message from {name}'],
    pt: ['Nova mensagem de {name}'],
  },
  pay_reminder: {
    en: ['Pay to keep your players', 'The call-up is cancelled unless you pay before {payBy}.'],
    pt: ['Paga para garantir os atletas', 'A convocatória é cancelada se não pagares até {payBy}.'],
  },
  game_reminder: {
    en: ['Your game is soon'],
    pt: ['O teu jogo é daqui a pouco'],
  },
  confirm_reminder: {
    en: ['Confirm the match', 'Unless you report a problem, the pay is released on {confirmBy}.'],
    pt: ['Confirma o jogo', 'Se não comunicares um problema, o valor é libertado a {confirmBy}.'],
  },
  content_hidden: {
    en: ['Support removed something that you posted', 'It went against the terms of use.'],
    pt: ['O apoio removeu algo que publicaste', 'Não respeitava os termos de utilização.'],
  },
  suspended: {
    en: [
      'Your account is suspended',
      'You can still withdraw your money. To contact support, open Settings.',
    ],
    pt: [
      'A tua conta está suspensa',
      'Ainda podes levantar o teu saldo. O contacto está nas definições.',
    ],
  },
  reinstated: {
    en: ['Your account is active again', 'You can publish call-ups and apply as before.'],
    pt: ['A tua conta voltou a estar ativa', 'Já podes publicar convocatórias e candidatar-te.'],
  },
};
