import { z } from 'zod';
import { problem } from './problems';
import { visibleText } from './text';

const notAnAmount = problem({
  en: 'Enter an amount in euros, like 12.50',
  pt: 'Escreve um valor em euros, como 12,50',
});
const ambiguous = problem({
  en: 'This amount can be read in two ways. Write 1000 for a thousand euros, or 1.00 for one',
  pt: 'Este valor pode ser lido de duas formas. Escreve 1000 para mil euros, ou 1,00 para um',
});

const currency = /^(?:€|eur(?:os?)?)\s*|\s*(?:€|eur(?:os?)?)$/gi;
const thousandsOrDecimals = /^[1-9]\d{0,2}[.,]\d{3}$/;
const plain = /^(\d{0,7})(?:[.,€](\d{0,2}))?$/;
const grouped = [
  /^(\d{1,3}(?:[. ]\d{3}){1,2})(?:,(\d{1,2}))?$/,
  /^(\d{1,3}(?:[, ]\d{3}){1,2})(?:\.(\d{1,2}))?$/,
];

/** Euros as people type them, to integer cents with no floating point on the way. */
export const typedAmountSchema = z.string(notAnAmount).transform((typed, context) => {
  const text = visibleText(typed).normalize('NFKC').replace(currency, '');
  const parts = [plain, ...grouped].map((shape) => shape.exec(text)).find(Boolean);
  const isAmbiguous = thousandsOrDecimals.test(text);
  if (isAmbiguous || !parts || !/\d/.test(text)) {
    context.addIssue(isAmbiguous ? ambiguous : notAnAmount);
    return z.NEVER;
  }
  const [, euros = '', cents = ''] = parts;
  return Number(euros.replace(/\D/g, '')) * 100 + Number(cents.padEnd(2, '0'));
});
