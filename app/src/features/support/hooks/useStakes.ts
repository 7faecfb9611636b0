import { type DisputeCase, formatEuros } from '@reforco/contract';
import { useLanguage } from '@/shared/i18n';

type Stakes = Record<'organizer' | 'athlete' | 'pay' | 'refund', string>;

/** The names and sums that a verdict's texts are filled in with. */
export function useStakes({ organizer, athlete, payCents, refundCents }: DisputeCase): Stakes {
  const language = useLanguage();
  return {
    organizer: organizer.displayName,
    athlete: athlete.displayName,
    pay: formatEuros(payCents, language),
    refund: formatEuros(refundCents, language),
  };
}
