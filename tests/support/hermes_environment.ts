// Removes the built-ins that Hermes lacks, so that a test fails where the phone would.
for (const name of [
  'PluralRules',
  'Segmenter',
  'RelativeTimeFormat',
  'ListFormat',
  'Locale'
]) {
  Reflect.deleteProperty(Intl, name)
}
Reflect.deleteProperty(Array.prototype, 'toSorted')
