import { distanceKm } from '@reforco/contract';
import { type AddressPart, splitAddress } from './address-parts';
import { mayHavePostcode } from './postcodes';
import { isParticle, keyOf } from './spelling';
import { districtNamed, type Town, townsMisspeltAs, townsNamed } from './towns';

/** Two places in one address lie no further apart than this, unless one holds the other. */
const NEIGHBOURS_KM = 15;

type TownTest = (town: Town) => boolean;

/** The towns that one part of an address may mean. */
interface Mention extends AddressPart {
  towns: Town[];
  isExact: boolean;
}

const firstFilled = (lists: Town[][]): Town[] => lists.find((towns) => towns.length > 0) ?? [];

/**
 * "Rua Augusta Lisboa" and "Estádio de Leiria" end in their town. "Rua de Coimbra" does not, and
 * neither does "Estádio da Luz": a village's one-word name is too weak a sign.
 */
function townsEnding({ words, isStreet }: AddressPart): Town[][] {
  return words.map((previous, place) => {
    if (isStreet && (place === 0 || isParticle(previous))) return [];
    const ending = keyOf(words.slice(place + 1));
    return townsNamed(ending).filter(({ isSeat }) => isSeat || ending.includes(' '));
  });
}

function mentionIn(part: AddressPart, isPossible: TownTest): Mention {
  const key = keyOf(part.words);
  const exact = townsNamed(key).filter(isPossible);
  if (exact.length > 0 || !part.isClosing) return { ...part, towns: exact, isExact: true };
  // Thousands of villages are not on the list, and many are a letter away from one that is.
  const misspelt = townsMisspeltAs(key).filter(({ isSeat }) => isSeat || !part.isPostal);
  const guesses = [misspelt, ...townsEnding(part)].map((towns) => towns.filter(isPossible));
  return { ...part, towns: firstFilled(guesses), isExact: false };
}

function isAround(town: Town, other: Town): boolean {
  const isItsSeat =
    other.isSeat && other.name === town.municipality && other.district === town.district;
  return isItsSeat || distanceKm(town, other) <= NEIGHBOURS_KM;
}

function townsIn(parts: AddressPart[], isPossible: TownTest): Town[] {
  const mentions = parts
    .map((part) => mentionIn(part, isPossible))
    .filter(({ towns }) => towns.length > 0);
  const exact = mentions.filter(({ isExact }) => isExact);
  const municipalities = exact.filter(({ towns }) => towns.some(({ isSeat }) => isSeat));
  const surest =
    municipalities.findLast(({ isClosing }) => isClosing) ??
    exact.find(({ isPostal }) => isPostal) ??
    municipalities.at(-1) ??
    exact.at(-1) ??
    mentions.at(-1);
  const agrees: TownTest = (town) => surest?.towns.some((other) => isAround(town, other)) ?? false;
  // An address runs from the small to the large, so the first part that agrees is the most precise.
  return firstFilled(mentions.map(({ towns }) => towns.filter(agrees)));
}

/** The town that an address is in. Namesakes that nothing in it tells apart are all given. */
export function townsInAddress(text: string): Town[] {
  const { parts, postcode } = splitAddress(text);
  const fitsPostcode: TownTest = (town) =>
    postcode === undefined || mayHavePostcode(town, postcode);
  // In "Sines, Setúbal" the last name is the district, and not the city 60 km away.
  const last = parts.at(-1);
  const district = last && !last.isPostal && districtNamed(keyOf(last.words));
  return firstFilled([
    district
      ? townsIn(parts.slice(0, -1), (town) => town.district === district && fitsPostcode(town))
      : [],
    townsIn(parts, fitsPostcode),
  ]);
}
