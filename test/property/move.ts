import type { Json, User } from '../support/client';
import type { Dice } from './dice';
import type { ListName } from './lists';
import type { Season } from './season';

export interface Round extends Season {
  dice: Dice;
  /** The ids of this round's people, the deleted too. */
  cast: string[];
  /** The names of the moves that have succeeded in this round. */
  taken: Set<string>;
}

export interface Move {
  name: string;
  weight: number;
  on: ListName;
  when?(target: Json): unknown;
  /** Gives something falsy if it was refused. */
  act(round: Round, target: Json): Promise<unknown>;
}

/** A signed-out, forbidden or out-of-turn request. Any other refusal is a fault. */
const fairRefusals = [401, 403, 404, 409];

export async function attempt(user: User, path: string, body?: unknown, method = 'POST') {
  const answer = await user.request(method, path, body);
  if (answer.status < 300) return true;
  if (fairRefusals.includes(answer.status) || answer.body.code === 'provider_unavailable')
    return false;
  throw new Error(`${method} ${path} gave ${answer.status} ${JSON.stringify(answer.body)}`);
}
