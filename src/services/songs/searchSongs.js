import Fuse from 'fuse.js';

const SEARCH_OPTIONS = {
  keys: [{ name: 'title', weight: 2 }, 'composer'],
  threshold: 0.3,
  ignoreLocation: true,
  ignoreDiacritics: true,
};

/** Returns the `songs` that match `query`, best first; all of them for a blank `query`. */
export function searchSongs(songs, query) {
  const pattern = query.trim();
  if (!pattern) return songs;
  return new Fuse(songs, SEARCH_OPTIONS).search(pattern).map((result) => result.item);
}
