import { z } from 'zod';
import type { Range } from '../rules/limits';
import type { Wording } from '../wording/language';
import { problem } from './problems';

export function wholeNumber(
  { min, max }: Range,
  wording: Wording = {
    en: `Choose a whole number from ${min} to ${max}`,
    pt: `Escolhe um número inteiro de ${min} a ${max}`,
  },
): z.ZodInt {
  const error = problem(wording);
  return z.int(error).min(min, error).max(max, error);
}

/** A number in a query string, where it arrives as text. A blank is not taken for zero. */
export function inQuery<Schema extends z.ZodType<number, number>>(schema: Schema) {
  return z.preprocess<unknown, Schema, number | string>(
    (value) => (typeof value === 'string' && value.trim() ? Number(value) : value),
    schema,
  );
}
