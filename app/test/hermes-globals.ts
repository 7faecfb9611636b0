// Deletes what Node has and Hermes lacks, so that a library that depends on it fails under Jest too.
const unsupportedProperties = [
  [globalThis, ['crypto', 'FinalizationRegistry']],
  [Array, ['fromAsync']],
  [Array.prototype, ['toSorted']],
  [
    Intl,
    ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'],
  ],
  [Intl.NumberFormat.prototype, ['formatToParts']],
];

for (const [target, names] of unsupportedProperties) {
  for (const name of names) Reflect.deleteProperty(target, name);
}
