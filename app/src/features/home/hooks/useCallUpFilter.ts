import type { CallUpFilter } from '@reforco/contract';
import { useState } from 'react';
import { useMe } from '@/shared/api';

/** A sport that has since left the profile has no chip to unselect, so it stops filtering. */
export function useCallUpFilter(): [CallUpFilter, (filter: CallUpFilter) => void] {
  const { sports } = useMe();
  const [filter, setFilter] = useState<CallUpFilter>({});
  const isStillPlayed = sports.some(({ sport }) => sport === filter.sport);
  return [isStillPlayed ? filter : { minPayCents: filter.minPayCents }, setFilter];
}
