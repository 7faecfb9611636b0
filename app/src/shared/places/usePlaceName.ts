import { isInPortugal, type Point } from '@reforco/contract';
import { useQueries } from '@tanstack/react-query';
import { nearestPlaceQuery } from './api';

/** The town or neighbourhood that a point lies in, once it is known. */
export function usePlaceName(point: Point | null): string | undefined {
  const queries = point && isInPortugal(point) ? [nearestPlaceQuery(point)] : [];
  return useQueries({ queries })[0]?.data?.name;
}
