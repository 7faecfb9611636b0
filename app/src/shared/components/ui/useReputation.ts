import type { Me, Person } from '@reforco/contract';
import { useLanguage } from '@/shared/i18n';
import { useCommonStrings } from '../strings';
import { formatTenths } from './format-tenths';

/** A person's record in words. What there is nothing to say about is null. */
interface Reputation {
  rating: string | null;
  noShows: string | null;
  organizerMarks: string | null;
}

type Mark = 'noShows' | 'dropOuts' | 'lateCancellations' | 'unpaid';

export function useReputation(person: Person | Me): Reputation {
  const t = useCommonStrings();
  const language = useLanguage();
  const counted = (mark: Mark, count: number): string | null =>
    count > 0 ? t(`reputation.${mark}`, { count }) : null;

  const noShows = counted('noShows', person.noShows);
  const dropOuts = counted('dropOuts', person.dropOuts);
  const organizerMarks = [
    counted('lateCancellations', person.lateCancellations),
    counted('unpaid', person.unpaidCallUps),
  ];
  return {
    rating: person.ratingCount > 0 ? formatTenths(person.ratingAvg, language) : null,
    noShows: noShows && dropOuts ? `${noShows} (${dropOuts})` : noShows,
    organizerMarks: organizerMarks.filter(Boolean).join(' · ') || null,
  };
}
