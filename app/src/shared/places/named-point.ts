import type { Me, Point } from '@reforco/contract';

export interface NamedPoint extends Point {
  name: string;
}

/** A venue must be exact, while a town's centre will do for a home or an area to search. */
export type PlacePurpose = 'venue' | 'home' | 'area';

export function homeOf({ homeLat, homeLng }: Pick<Me, 'homeLat' | 'homeLng'>): Point | null {
  return homeLat === null || homeLng === null ? null : { lat: homeLat, lng: homeLng };
}
