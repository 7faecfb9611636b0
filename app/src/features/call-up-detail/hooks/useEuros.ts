import { formatEuros } from '@reforco/contract';
import { useLanguage } from '@/shared/i18n';

export function useEuros(): (cents: number) => string {
  const language = useLanguage();
  return (cents) => formatEuros(cents, language);
}
