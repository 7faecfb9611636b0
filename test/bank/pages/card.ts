import {
  formatEuros,
  type PaymentFailure,
  problem,
  unspaced,
  type Wording,
} from '@reforco/contract';
import { z } from 'zod';
import type { Decision } from '../bank';
import type { Transfer } from '../records';
import type { Field, Page } from './page';

const GOOD_CARD = '4242 4242 4242 4242';

const cards: { number: string; result: Wording; reason?: PaymentFailure }[] = [
  { number: GOOD_CARD, result: { en: 'Approved', pt: 'Aprovado' } },
  { number: '4000 0000 0000 0002', result: { en: 'Declined', pt: 'Recusado' }, reason: 'declined' },
  {
    number: '4000 0000 0000 9995',
    result: { en: 'No funds', pt: 'Sem saldo' },
    reason: 'insufficient_funds',
  },
];

const fields: Field[] = [
  {
    name: 'number',
    label: { en: 'Card number', pt: 'Número do cartão' },
    sample: GOOD_CARD,
    inputMode: 'numeric',
  },
  { name: 'expiry', label: { en: 'Expiry', pt: 'Validade' }, sample: '12/39', half: true },
  { name: 'cvc', label: { en: 'CVC', pt: 'CVC' }, sample: '123', inputMode: 'numeric', half: true },
];

const cardOf = (digits: string): (typeof cards)[number] | undefined =>
  cards.find(({ number }) => unspaced(number) === digits);

const typed = z.string().overwrite(unspaced);

export const cardFormSchema = z
  .object({
    number: typed.refine(
      cardOf,
      problem({ en: 'Use one of the test cards below', pt: 'Usa um dos cartões de teste abaixo' }),
    ),
    expiry: typed.regex(
      /^(0?[1-9]|1[0-2])\/?(20)?\d\d$/,
      problem({ en: 'Write it as MM/YY', pt: 'Escreve como MM/AA' }),
    ),
    cvc: typed.regex(/^\d{3}$/, problem({ en: 'The CVC has 3 digits', pt: 'O CVC tem 3 dígitos' })),
  })
  .transform(({ number }): Decision => {
    const reason = cardOf(number)?.reason;
    return { outcome: reason ? 'failed' : 'succeeded', reason };
  });

export function cardPage({ amountCents, language = 'pt' }: Transfer): Page {
  const amount = formatEuros(amountCents, language);
  return {
    language,
    title: { en: 'Pay by card', pt: 'Pagar com cartão' },
    text: { en: 'Payment to Reforço', pt: 'Pagamento a Reforço' },
    figure: amount,
    form: {
      fields,
      submit: { en: `Pay ${amount}`, pt: `Pagar ${amount}` },
      cancel: { en: 'Cancel the payment', pt: 'Cancelar o pagamento' },
      samples: cards.map(({ number, result }) => [number, result]),
    },
  };
}
