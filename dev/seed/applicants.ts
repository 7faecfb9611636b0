import { type Application, type CallUp, distanceKm } from '@reforco/contract';
import { asRefusal, type Cast, Refused } from './cast';
import { type Name, names, people } from './people';

const APPLICANTS_AT_ONCE = 3;

const greetings: Partial<Record<Name, string>> = {
  tiago: 'Tenho equipamento e chego 15 minutos antes.',
  beatriz: 'É o meu primeiro jogo por aqui, mas jogo todas as semanas.',
  ines: 'Contem comigo! Adapto-me a qualquer posição.',
  sofia: 'Joguei federada durante oito anos.',
  edson: 'Estou livre e tenho carro.',
};

export function apply(cast: Cast, name: Name, id: string): Promise<Application> {
  return cast.call(name, 'apply', { params: { id }, body: { message: greetings[name] } });
}

/** Has a few more athletes of the call-up's sport apply, those in reach first. Gives their names. */
export async function sendApplicants(
  cast: Cast,
  callUp: Pick<CallUp, 'id' | 'sport' | 'lat' | 'lng'>,
): Promise<string[]> {
  function isFar(name: Name): boolean {
    const { homeLat, homeLng, radiusKm } = people[name].profile;
    return distanceKm({ lat: homeLat, lng: homeLng }, callUp) > radiusKm;
  }
  const candidates = names
    .filter((name) => people[name].profile.sports.some(({ sport }) => sport === callUp.sport))
    .sort((a, b) => Number(isFar(a)) - Number(isFar(b)));

  const applied: string[] = [];
  for (const name of candidates) {
    const result = await apply(cast, name, callUp.id).catch(asRefusal);
    if (!(result instanceof Refused)) applied.push(people[name].profile.displayName);
    if (applied.length === APPLICANTS_AT_ONCE) break;
  }
  return applied;
}
