// Takes away what Node has and Hermes, the phones' engine, cannot be relied on for.

const missing = [
  [Array.prototype, ['toSorted']],
  [Object, ['groupBy']],
  [Map, ['groupBy']],
  [
    Intl,
    ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'],
  ],
  // On iOS it mislabels the parts.
  [Intl.DateTimeFormat.prototype, ['formatToParts']],
];

for (const [owner, names] of missing) for (const name of names) delete owner[name];
