import { type Language, locales } from '@reforco/contract';

const options = { minimumFractionDigits: 1, maximumFractionDigits: 1 };
const formats: Record<Language, Intl.NumberFormat> = {
  pt: new Intl.NumberFormat(locales.pt, options),
  en: new Intl.NumberFormat(locales.en, options),
};

/** `4.8` or `4,8`, for ratings and distances. */
export function formatTenths(value: number, language: Language): string {
  return formats[language].format(value);
}
