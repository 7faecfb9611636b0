import type { z } from 'zod';
import type { Language, Wording } from '../wording/language';

const known = new Map<string, Wording>();

const unspecific: Wording = {
  en: 'This value is missing or not valid',
  pt: 'Este valor está em falta ou não é válido',
};

/** Declares what is wrong with a field. Zod carries one string, so the English text is the key. */
export function problem(wording: Wording): string {
  known.set(wording.en, wording);
  return wording.en;
}

/** A schema's message in the reader's language. */
export function problemText(message: string, language: Language): string {
  return (known.get(message) ?? unspecific)[language];
}

/** The first problem of each field, keyed by its dotted path. */
export function fieldProblems(error: z.ZodError, language: Language): Record<string, string> {
  const fields = new Map<string, string>();
  for (const { path, message } of error.issues) {
    const field = path.join('.');
    if (field && !fields.has(field)) fields.set(field, problemText(message, language));
  }
  return Object.fromEntries(fields);
}
