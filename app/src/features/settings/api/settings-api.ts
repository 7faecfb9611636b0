import type { Me, Preferences } from '@reforco/contract';
import { api, routeQuery } from '@/shared/api';

export const operatorQuery = routeQuery('operator');

export function savePreferences(body: Partial<Preferences>): Promise<Me> {
  return api('savePreferences', { body });
}
