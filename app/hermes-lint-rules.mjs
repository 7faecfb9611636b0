const unsupportedGlobals = [
  'Buffer',
  'crypto',
  'document',
  'FinalizationRegistry',
  'localStorage',
  'location',
  'navigator',
  'sessionStorage',
  'window',
];

const unsupportedIntlClasses = [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'RelativeTimeFormat',
  'Segmenter',
];

const unsupportedMethods = ['formatRange', 'formatToParts', 'throwIfAborted', 'toSorted'];

/** Luxon implements these with `formatToParts` or with one of `unsupportedIntlClasses`. */
const unsupportedLuxonMembers = [
  'monthLong',
  'monthShort',
  'toHuman',
  'toLocaleParts',
  'toRelative',
  'toRelativeCalendar',
  'weekdayLong',
  'weekdayShort',
];

const message = 'This works in a browser, but is missing or incorrect in Hermes.';

/** ESLint rules for the code that runs on a phone. */
export const hermesLintRules = {
  'no-restricted-globals': ['error', ...unsupportedGlobals.map((name) => ({ name, message }))],
  'no-restricted-properties': [
    'error',
    ...unsupportedIntlClasses.map((property) => ({ object: 'Intl', property, message })),
    ...unsupportedMethods.map((property) => ({ property, message })),
    ...unsupportedLuxonMembers.map((property) => ({ property, message })),
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector: 'Literal[value=/\\b(L{3,5}|M{3,5}|c{3,5}|E{3,5})\\b/]',
      message: "Luxon's month and weekday name tokens return null on iOS. Use toLocaleString.",
    },
  ],
  'no-restricted-imports': [
    'error',
    {
      name: 'nanoid',
      importNames: ['nanoid', 'customAlphabet', 'random'],
      message: 'Hermes has no global crypto. Use randomId.',
    },
  ],
};
