import { z } from 'zod';
import { problem } from './problems';
import { unspaced, visibleText } from './text';

const notAnEmail = problem({
  en: 'Enter an e-mail address, like name@example.pt',
  pt: 'Escreve um endereço de e-mail, como nome@exemplo.pt',
});

/** Also takes what copying from a mail app gives: `mailto:…` and `Name <…>`. */
function bareAddress(typed: string): string {
  const text = visibleText(typed).normalize('NFKC').toLowerCase();
  return (/^[^<>\n]*<([^<>]+)>$/.exec(text)?.[1] ?? text).replace(/^mailto:/, '').trim();
}

export const emailSchema = z
  .string(notAnEmail)
  .overwrite(bareAddress)
  .max(254, notAnEmail)
  .pipe(z.email(notAnEmail));

const notNineDigits = problem({
  en: 'A mobile number has 9 digits',
  pt: 'Um número de telemóvel tem 9 dígitos',
});
const notPortuguese = problem({
  en: 'MB Way needs a Portuguese number (+351)',
  pt: 'O MB Way precisa de um número português (+351)',
});
const notMobile = problem({
  en: 'A mobile number starts with 9',
  pt: 'Um número de telemóvel começa por 9',
});

function nationalNumber(typed: string): string {
  return unspaced(typed)
    .replace(/[\p{Pd}().]/gu, '')
    .replace(/^(?:\+351|00351|351(?=\d{9}$))/, '');
}

/** A Portuguese mobile number, as `+351` and nine digits. */
export const mobileSchema = z
  .string(notNineDigits)
  .overwrite(nationalNumber)
  .refine((digits) => !/^(?:\+|00)/.test(digits), notPortuguese)
  .refine((digits) => /^\d{9}$/.test(digits), notNineDigits)
  .refine((digits) => digits.startsWith('9'), notMobile)
  .transform((digits) => `+351${digits}`);
