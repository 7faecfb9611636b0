import { type Language, locales } from './language';

function euroFormats(minimumFractionDigits: number): Record<Language, Intl.NumberFormat> {
  const options = { style: 'currency', currency: 'EUR', minimumFractionDigits } as const;
  return {
    pt: new Intl.NumberFormat(locales.pt, options),
    en: new Intl.NumberFormat(locales.en, options),
  };
}

const withCents = euroFormats(2);
const withoutCents = euroFormats(0);

/** `€33.00` or `33,00 €`. */
export function formatEuros(cents: number, language: Language): string {
  return withCents[language].format(cents / 100);
}

/** Drops the cents of a round amount: `€15`, but `€12.50`. */
export function formatShortEuros(cents: number, language: Language): string {
  return (cents % 100 === 0 ? withoutCents : withCents)[language].format(cents / 100);
}

/** `12.50` or `12,50`, to fill a field with. */
export function amountAsTyped(cents: number, language: Language): string {
  return (cents / 100).toFixed(2).replace('.', language === 'pt' ? ',' : '.');
}
