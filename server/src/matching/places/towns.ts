import { distanceKm, type Place, type Point } from '@reforco/contract';
import portugal from './portugal.json' with { type: 'json' };
import { isTypoOf, keyOf, wordsOf } from './spelling';

export interface Town extends Point {
  name: string;
  municipality: string;
  district: string;
  /** The seat stands for its whole municipality. */
  isSeat: boolean;
  /** The keys of its name and of what else people call it. */
  keys: string[];
}

type Row = [name: string, lat: number, lng: number, municipality: string, district: string];

const nicknames: Record<string, string | undefined> = {
  'Angra do Heroísmo': 'Angra',
  'Calheta de São Jorge': 'Calheta',
  Lisboa: 'Lisbon',
  'Peso da Régua': 'Régua',
  Porto: 'Oporto',
  'Santa Maria da Feira': 'Feira',
  'Torre de Moncorvo': 'Moncorvo',
};

const towns = (portugal.towns as Row[]).map(([name, lat, lng, municipality, district]): Town => {
  const nickname = nicknames[name] ?? name.replace('Vila Nova', '');
  const keys = [...new Set([name, nickname])].map((spelling) => keyOf(wordsOf(spelling)));
  return { name, lat, lng, municipality, district, isSeat: name === municipality, keys };
});

/** Seats come first, and larger places before smaller. */
function townsWhere(fits: (key: string) => boolean): Town[] {
  return towns.filter(({ keys }) => keys.some(fits));
}

export function townsNamed(typed: string): Town[] {
  return townsWhere((key) => key === typed);
}

export function townsMisspeltAs(typed: string): Town[] {
  return townsWhere((key) => isTypoOf(typed, key));
}

/** For a name that is still being typed, from its first word or a later one. */
export function townsBeginning(typed: string): Town[] {
  const laterWord = ` ${typed}`;
  return [
    ...townsWhere((key) => key.startsWith(typed)),
    ...townsWhere((key) => key.includes(laterWord)),
  ];
}

const namesForAzores = ['azores', 'faial', 'pico', 'sao jorge', 'sao miguel', 'terceira'];

const districts = new Map([
  ...towns.map(({ district }) => [keyOf(wordsOf(district)), district] as const),
  ...namesForAzores.map((name) => [name, 'Açores'] as const),
  ['algarve', 'Faro'],
]);

export function districtNamed(typed: string): string | undefined {
  return districts.get(typed);
}

export function nearestTown(point: Point): Town {
  const measured = towns.map((town) => ({ town, km: distanceKm(point, town) }));
  return measured.reduce((nearest, next) => (next.km < nearest.km ? next : nearest)).town;
}

export function asPlace({ name, lat, lng, municipality, district, isSeat }: Town): Place {
  const area = isSeat ? district : municipality;
  return { name, lat, lng, approximate: true, area: area === name ? undefined : area };
}
