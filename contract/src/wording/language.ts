export const languages = ['pt', 'en'] as const;
export type Language = (typeof languages)[number];

/** One text in every language that the product speaks. */
export type Wording = Record<Language, string>;

export const locales: Record<Language, string> = { pt: 'pt-PT', en: 'en-IE' };

/** Fills each `{name}` in one pass, so braces inside a user's text stay as typed. */
export function fillIn(template: string, values: Record<string, string | number>): string {
  return template.replace(/\{(\w+)\}/g, (slot, name: string) => String(values[name] ?? slot));
}
