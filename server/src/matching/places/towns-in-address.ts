import { distanceKm } from '@reforco/contract';
import { type Address, type AddressPart, splitAddress } from './address-parts';
import { mayHavePostcode } from './postcodes';
import { isParticle, keyOf } from './spelling';
import { type Town, townsMisspeltAs, townsNamed } from './towns';

/** Two places in one address lie no further apart than this. */
const NEIGHBOURS_KM = 15;

/** The towns that one part of an address may mean. */
interface Mention {
  towns: Town[];
  isExact: boolean;
  isPostal: boolean;
  /** It stands where an address names its town: last, or after the postcode. */
  isClosing: boolean;
}

/** "Rua Augusta Lisboa" and "Estádio de Leiria" end in their town, but "Rua de Coimbra" does not. */
function endingsOf({ words, isStreet }: AddressPart): string[] {
  return words.flatMap((previous, place) =>
    isStreet && (place === 0 || isParticle(previous)) ? [] : keyOf(words.slice(place + 1)),
  );
}

function mentionsIn({ parts, postcode }: Address): Mention[] {
  const possible = (towns: Town[]): Town[] =>
    towns.filter((town) => postcode === undefined || mayHavePostcode(town, postcode));

  function guesses(part: AddressPart): Town[] {
    const readings = [townsMisspeltAs(keyOf(part.words)), ...endingsOf(part).map(townsNamed)];
    // Thousands of villages are not on the list, and many are named much like one that is.
    const trusted = readings.map((towns) =>
      possible(towns).filter((town) => town.isSeat || postcode === undefined),
    );
    return trusted.find((towns) => towns.length > 0) ?? [];
  }

  return parts.map((part) => {
    const exact = possible(townsNamed(keyOf(part.words)));
    const isExact = exact.length > 0;
    const isClosing = part.isPostal || part === parts.at(-1);
    const towns = isExact || !isClosing ? exact : guesses(part);
    return { towns, isExact, isClosing, isPostal: part.isPostal };
  });
}

function bearsOut({ towns, isPostal }: Mention, town: Town): boolean {
  const contains = ({ name, district, isSeat }: Town): boolean =>
    isSeat &&
    district === town.district &&
    (name === town.municipality || (name === district && !isPostal));
  return towns.some((named) => contains(named) || distanceKm(named, town) <= NEIGHBOURS_KM);
}

/**
 * The town that an address is in: of those that its closing part bears out, the one that most
 * parts agree on, and then the smallest. Namesakes that nothing tells apart are all given.
 */
export function townsInAddress(text: string): Town[] {
  const address = splitAddress(text);
  const mentions = mentionsIn(address).filter(({ towns }) => towns.length > 0);
  const anchor =
    mentions.find(({ isPostal, isExact }) => isPostal && isExact) ??
    mentions.findLast(({ isExact, towns }) => isExact && towns.some(({ isSeat }) => isSeat)) ??
    mentions.findLast(({ isClosing }) => isClosing || address.postcode === undefined);
  if (!anchor) return [];

  const candidates = mentions
    .flatMap(({ towns }) => towns)
    .filter((town) => bearsOut(anchor, town));
  const support = (town: Town): number =>
    mentions.filter((mention) => bearsOut(mention, town)).length;
  const most = Math.max(...candidates.map(support));
  const likeliest = candidates.filter((town) => support(town) === most);
  // An address runs from the small to the large, so its first mention is the most precise.
  return (
    mentions
      .map(({ towns }) => towns.filter((town) => likeliest.includes(town)))
      .find((towns) => towns.length > 0) ?? []
  );
}
