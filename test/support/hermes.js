/** Code that needs these fails on a phone, so it must fail in a test too. */
export function removeWhatHermesLacks(intl) {
  for (const name of ['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames']) delete intl[name];
  delete intl.NumberFormat.prototype.formatToParts;
}
