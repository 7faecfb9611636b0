import { wordsOf } from './spelling';

export interface AddressPart {
  words: string[];
  isStreet: boolean;
  /** It follows the postcode, so it names a town and not a district. */
  isPostal: boolean;
}

export interface Address {
  parts: AddressPart[];
  /** The first four digits. */
  postcode: number | undefined;
}

const streetWords = new Set(
  `rua r avenida av avda alameda al azinhaga beco calcada caminho estrada estr largo lg praca pc
  praceta pct rotunda travessa trav tv viela`.split(/\s+/),
);

/** What may stand beside a town's name without being part of it. */
const fillers = new Set(['portugal', 'pt', 'codex', 'concelho', 'distrito', 'freguesia', 'em']);

const postcodePattern = /\b(\d{4}) ?[-–] ?\d{3}\b/;
const separators = /[,;()/]| [-–—] /;

/** People leave commas out, so a number or a street's first word divides an address too. */
function partsOf(text: string): string[][] {
  return text.split(separators).flatMap((phrase) => {
    const parts: string[][] = [[]];
    for (const word of wordsOf(phrase)) {
      if (fillers.has(word) || /^\d/.test(word)) parts.push([]);
      else if (streetWords.has(word)) parts.push([word]);
      else parts.at(-1)?.push(word);
    }
    return parts.filter((words) => words.length > 0);
  });
}

export function splitAddress(text: string): Address {
  const [before = '', postcode, after = ''] = text.split(postcodePattern);
  const local = partsOf(before);
  const parts = [...local, ...partsOf(after)].map((words, place) => ({
    words,
    isStreet: streetWords.has(words[0] ?? ''),
    isPostal: place === local.length,
  }));
  return { parts, postcode: postcode === undefined ? undefined : Number(postcode) };
}
