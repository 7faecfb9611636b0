import {
  atVenue,
  callUpTitle,
  fillIn,
  formatEuros,
  formatPaymentReference,
  formatStart,
  type Language,
} from '@reforco/contract';
import type { CallUpRow } from '../../matching/call-ups/call-ups.tables';
import type { Letter } from '../../platform/letter';
import type { Receipt } from '../payments/payments.service';

const words = {
  en: {
    title: 'Your Reforço receipt',
    game: '{game}, {start}, at {venue}.',
    held: 'We hold the pay until you confirm the match, or until 48 hours after it ends.',
    partlyReturned: 'Someone dropped out while you were paying, so we are refunding {amount}.',
    returned:
      'This payment arrived when there was no longer a spot to pay for, so we are refunding all of it.',
    fee: 'Service fee',
    method: 'Paid by',
    card: 'Card',
    mbway: 'MB Way',
    date: 'Date',
    reference: 'Reference',
    questions: 'Questions about this payment? Write to {contact}.',
  },
  pt: {
    title: 'O teu recibo Reforço',
    game: '{game}, {start}, em {venue}.',
    held: 'O valor fica retido até confirmares o jogo ou até 48 horas depois de ele acabar.',
    partlyReturned: 'Alguém desistiu enquanto pagavas, por isso vamos reembolsar {amount}.',
    returned:
      'Este pagamento chegou quando já não havia vagas por pagar, por isso vamos reembolsá-lo na totalidade.',
    fee: 'Taxa de serviço',
    method: 'Pago com',
    card: 'Cartão',
    mbway: 'MB Way',
    date: 'Data',
    reference: 'Referência',
    questions: 'Dúvidas sobre este pagamento? Escreve para {contact}.',
  },
};

function whatHappensNext({ amountCents, refunds }: Receipt, language: Language): string[] {
  const { held, partlyReturned, returned } = words[language];
  const returnedCents = refunds.reduce((sum, refund) => sum + refund.amountCents, 0);
  if (returnedCents === 0) return [held];
  if (returnedCents === amountCents) return [returned];
  return [held, fillIn(partlyReturned, { amount: formatEuros(returnedCents, language) })];
}

export function buildReceiptLetter(
  callUp: CallUpRow,
  receipt: Receipt,
  language: Language,
  contact: string,
): Letter {
  const text = words[language];
  const formatAmount = (cents: number): string => formatEuros(cents, language);
  const game = fillIn(text.game, {
    game: callUpTitle(callUp, language),
    start: formatStart(callUp, language),
    venue: callUp.venueName,
  });
  const paidAt = atVenue(receipt.paidAt ?? receipt.createdAt, callUp.timeZone, language);
  return {
    language,
    title: text.title,
    paragraphs: [game, ...whatHappensNext(receipt, language)],
    figure: formatAmount(receipt.amountCents),
    facts: [
      ...receipt.lines.map((line): [string, string] => [
        line.displayName,
        formatAmount(line.payCents),
      ]),
      [text.fee, formatAmount(receipt.feeCents)],
      [text.method, text[receipt.method]],
      [text.date, paidAt.toFormat('dd/MM/yyyy HH:mm')],
      [text.reference, formatPaymentReference(receipt.id)],
    ],
    footnote: fillIn(text.questions, { contact }),
  };
}
