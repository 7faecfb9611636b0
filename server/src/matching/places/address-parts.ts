import { isParticle, wordsOf } from './spelling';

export interface AddressPart {
  words: string[];
  isStreet: boolean;
  /** It follows the postcode, so it names a town and not a district. */
  isPostal: boolean;
  /** It stands where an address names its town: last, or after the postcode. */
  isClosing: boolean;
}

interface Address {
  parts: AddressPart[];
  /** The first four digits. */
  postcode: number | undefined;
}

const streetWords = new Set(
  `rua r avenida av avda alameda al azinhaga beco calcada caminho estrada estr largo lg praca pc
  praceta pct rotunda travessa trav tv viela`.split(/\s+/),
);

const regionWords = new Set(['acores', 'algarve', 'azores', 'madeira']);

/** What may stand beside a town's name without being part of it. */
const fillers = new Set([
  'portugal',
  'pt',
  'codex',
  'concelho',
  'distrito',
  'freguesia',
  'ilha',
  'em',
]);

const postcodePattern = /\b(\d{4}) ?[-–] ?\d{3}\b/;
const separators = /[,;()/]| [-–—] /;

const isStreet = ([first = '']: string[]): boolean => streetWords.has(first);

/** People leave commas out, so numbers and certain words divide an address too. */
function divide(phrase: string): string[][] {
  const parts: string[][] = [];
  let part: string[] = [];
  const begin = (...words: string[]): void => {
    parts.push(part);
    part = words;
  };
  for (const word of wordsOf(phrase)) {
    if (/^\d/.test(word)) {
      // A street keeps its number, which in "Rua 1 de Maio" is only the start of its name.
      if (isStreet(part)) part.push(word);
      if (!isStreet(part) || part.length > 2) begin();
    } else if (fillers.has(word)) begin();
    else if (streetWords.has(word)) begin(word);
    else if (regionWords.has(word) && !isParticle(part.at(-1) ?? '')) begin(word);
    else part.push(word);
  }
  return [...parts, part].filter((words) => words.length > 0);
}

export function splitAddress(text: string): Address {
  const [before = '', postcode, after = ''] = text.split(postcodePattern);
  const local = before.split(separators).flatMap(divide);
  const all = [...local, ...after.split(separators).flatMap(divide)];
  const parts = all.map((words, place) => ({
    words,
    isStreet: isStreet(words),
    isPostal: place === local.length,
    isClosing: place === local.length || place === all.length - 1,
  }));
  return { parts, postcode: postcode === undefined ? undefined : Number(postcode) };
}
