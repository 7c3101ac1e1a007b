import { MAX_TITLE_LENGTH } from './songFormat';

/** "wedding_waltz.mid" becomes "Wedding waltz". */
export function suggestTitle(fileName) {
  const stem = fileName.replace(/\.[^.]*$/, '');
  const words = (stem.includes(' ') ? stem : stem.replace(/[-_+]+/g, ' ')).trim();
  return (words.charAt(0).toUpperCase() + words.slice(1)).slice(0, MAX_TITLE_LENGTH);
}
