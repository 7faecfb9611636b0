import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';
import type { Range } from '../rules/limits';
import { problem } from './problems';

/** What pasting brings along unseen: controls, direction marks, zero-width spaces, half emoji. */
const invisible =
  /(?![\t\n])[\p{Cc}\p{Cs}\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/gu;

/** Room for the longest emoji, but not for one letter under thousands of accents. */
const MOST_UNITS_PER_CHARACTER = 16;

export function visibleText(text: string): string {
  return text.replace(/\r\n?/g, '\n').replace(invisible, '').normalize('NFC').trim();
}

/** For codes, numbers and addresses, where spacing and full-width digits carry no meaning. */
export function unspaced(text: string): string {
  return visibleText(text).normalize('NFKC').replace(/\s/g, '');
}

/** Characters as a reader counts them: a flag or a family emoji is one. */
export function characterCount(text: string): number {
  return countGraphemes(text);
}

function withLength(schema: z.ZodString, { min, max }: Range): z.ZodString {
  const tooShort = problem(
    min > 1
      ? { en: `Use at least ${min} characters`, pt: `Usa pelo menos ${min} caracteres` }
      : { en: 'Fill in this field', pt: 'Preenche este campo' },
  );
  const tooLong = problem({
    en: `Use at most ${max} characters`,
    pt: `Usa no máximo ${max} caracteres`,
  });
  const fits = (text: string): boolean =>
    text.length <= max * MOST_UNITS_PER_CHARACTER && characterCount(text) <= max;
  return schema
    .refine(fits, { error: tooLong, abort: true })
    .refine((text) => characterCount(text) >= min, tooShort)
    .meta({ minLength: min, maxLength: max });
}

/** Text that may have line breaks. */
export function paragraph(length: Range): z.ZodString {
  return withLength(z.string().overwrite(visibleText), length);
}

/** Text on one line, with runs of white space closed up. */
export function line(length: Range): z.ZodString {
  return withLength(
    z.string().overwrite((text) => visibleText(text).replace(/\s+/g, ' ')),
    length,
  );
}

/** A paragraph that may be left out. Missing, null and blank all come out as null. */
export function optionalParagraph(length: Range) {
  return paragraph(length)
    .nullish()
    .transform((text) => text || null);
}
