import type { Role } from '@reforco/contract';
import { useMe } from '@/shared/api';
import { choose, useChoices } from './choices';
import { userIdOf, useSession } from './session';

/** The side that Home shows. Someone who plays no sport starts as an organizer. */
export function useMode(): Role {
  const { id, sports } = useMe();
  return useChoices((all) => all[id]?.mode) ?? (sports.length > 0 ? 'athlete' : 'organizer');
}

export function setMode(mode: Role): void {
  choose(userIdOf(useSession.getState()), { mode });
}
