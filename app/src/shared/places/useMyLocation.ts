import { outsidePortugal, problemText } from '@reforco/contract';
import { useMutation } from '@tanstack/react-query';
import { queryClient } from '@/shared/api';
import { useLanguage } from '@/shared/i18n';
import { nearestPlaceQuery } from './api';
import { locateDevice, type LocationProblem } from './device-location';
import type { NamedPoint } from './named-point';
import { usePlaceStrings } from './strings';

interface MyLocation {
  locate: () => void;
  busy: boolean;
  /** Why the last try gave no place. */
  problem: string | undefined;
}

async function findMe(unnamed: string): Promise<NamedPoint | LocationProblem> {
  const point = await locateDevice();
  if (typeof point === 'string') return point;
  const nearest = await queryClient
    .fetchQuery({ ...nearestPlaceQuery(point), networkMode: 'always', retry: false })
    .catch(() => undefined);
  return { ...point, name: nearest?.name ?? unnamed };
}

/** The callbacks are dropped on unmounting, so a slow fix cannot replace a place typed meanwhile. */
export function useMyLocation(
  onFound: (place: NamedPoint) => void,
  onFailed: () => void,
): MyLocation {
  const t = usePlaceStrings();
  const language = useLanguage();
  const { mutate, data, isPending } = useMutation({ mutationFn: findMe, networkMode: 'always' });
  const explain = (problem: LocationProblem): string =>
    problem === 'abroad' ? problemText(outsidePortugal, language) : t(`location.${problem}`);
  return {
    locate: () =>
      mutate(t('unnamed'), {
        onSuccess: (result) => (typeof result === 'string' ? onFailed() : onFound(result)),
      }),
    busy: isPending,
    problem: typeof data === 'string' ? explain(data) : undefined,
  };
}
