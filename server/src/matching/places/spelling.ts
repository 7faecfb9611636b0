import { distance } from 'fastest-levenshtein';

const abbreviations = new Map(
  Object.entries({ s: 'sao', sta: 'santa', sto: 'santo', sra: 'senhora', v: 'vila' }),
);

const particles = new Set(['a', 'd', 'da', 'das', 'de', 'do', 'dos', 'e', 'o']);

/** A text's words, whatever its case, accents, punctuation and abbreviations. */
export function wordsOf(text: string): string[] {
  const plain = text
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .replace(/\bv(ila)?\.? ?n\b/g, 'vila nova');
  return (plain.match(/[a-z]+|\d+/g) ?? []).map((word) => abbreviations.get(word) ?? word);
}

export function isParticle(word: string): boolean {
  return particles.has(word);
}

/** What names are compared by: "Costa da Caparica" and "costa de caparica" have one key. */
export function keyOf(words: string[]): string {
  return words.filter((word) => !isParticle(word)).join(' ');
}

const lettersOf = (key: string): string => [...key].sort().join('');

/** One letter wrong, missing or extra, or two swapped. A long name may have two slips. */
export function isTypoOf(typed: string, key: string): boolean {
  if (typed.length < 4 || Math.abs(typed.length - key.length) > 2) return false;
  const slips = distance(typed, key);
  return slips === 1 || (slips === 2 && (key.length >= 12 || lettersOf(typed) === lettersOf(key)));
}
