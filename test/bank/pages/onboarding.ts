import { problem, unspaced } from '@reforco/contract';
import { z } from 'zod';
import type { Account } from '../records';
import type { Field, Page } from './page';

const GOOD_IBAN = 'PT50 0002 0123 1234 5678 9015 4';
const REFUSED_IBAN = 'PT50 0000 0000 0000 0000 0009 8';

const fields: Field[] = [
  {
    name: 'taxNumber',
    label: { en: 'Tax number (NIF)', pt: 'NIF' },
    sample: '123 456 789',
    inputMode: 'numeric',
  },
  { name: 'iban', label: { en: 'IBAN', pt: 'IBAN' }, sample: GOOD_IBAN },
];

const typed = z.string().overwrite(unspaced).toUpperCase();

export const onboardingFormSchema = z
  .object({
    taxNumber: typed.regex(
      /^\d{9}$/,
      problem({ en: 'A NIF has 9 digits', pt: 'O NIF tem 9 dígitos' }),
    ),
    iban: typed.regex(
      /^PT50\d{21}$/,
      problem({ en: 'An IBAN is PT50 and 21 digits', pt: 'O IBAN é PT50 e 21 dígitos' }),
    ),
  })
  .transform(({ iban }) => ({
    refused: iban === unspaced(REFUSED_IBAN),
    lastDigits: iban.slice(-4),
  }));

export function onboardingPage({ email, language }: Account): Page {
  return {
    language,
    title: { en: 'Verify your identity and account', pt: 'Verifica a tua identidade e conta' },
    text: {
      en: `Reforço will send the withdrawals of ${email} to this account.`,
      pt: `Os levantamentos de ${email} no Reforço vão para esta conta.`,
    },
    form: {
      fields,
      submit: { en: 'Verify my account', pt: 'Verificar a minha conta' },
      samples: [
        [GOOD_IBAN, { en: 'Verified', pt: 'Verificada' }],
        [REFUSED_IBAN, { en: 'Refused', pt: 'Recusada' }],
      ],
    },
  };
}
