/** Replaces the spaces of a short phrase with no-break spaces. */
export function preventLineBreaks(phrase) {
  return phrase.replace(/ /g, '\u00a0');
}
