import {
  fillIn,
  formatEuros,
  formerUserName,
  type Language,
  type Wording,
} from '@reforco/contract';
import type { Letter } from '../../platform/letter';

const title: Wording = { en: 'Your account was deleted', pt: 'A tua conta foi eliminada' };

const whatRemains: Wording = {
  en: 'We have erased your profile, your messages and this e-mail address. Reviews that you wrote stay under the name “{former}”, and refunds on their way will still reach you.',
  pt: 'Apagámos o teu perfil, as tuas mensagens e este endereço de e-mail. As avaliações que escreveste ficam com o nome «{former}» e os reembolsos em curso chegam-te na mesma.',
};

const givenUp: Wording = {
  en: 'You chose to give up your balance of {amount}.',
  pt: 'Escolheste abdicar do teu saldo de {amount}.',
};

const ifNotYou: Wording = {
  en: 'If this was not you, write to {contact}.',
  pt: 'Se não foste tu, escreve para {contact}.',
};

export function deletionLetter(language: Language, givenUpCents: number, contact: string): Letter {
  const values = {
    former: formerUserName[language],
    amount: formatEuros(givenUpCents, language),
    contact,
  };
  const paragraphs = givenUpCents > 0 ? [whatRemains, givenUp, ifNotYou] : [whatRemains, ifNotYou];
  return {
    language,
    title: title[language],
    paragraphs: paragraphs.map((paragraph) => fillIn(paragraph[language], values)),
  };
}
