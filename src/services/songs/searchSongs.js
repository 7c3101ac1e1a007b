import Fuse from 'fuse.js';

const FUZZY_OPTIONS = { threshold: 0.3, ignoreLocation: true, isCaseSensitive: true };
const indexesBySongList = new WeakMap();

function splitWords(text) {
  const plainText = text.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
  return plainText
    .toLowerCase()
    .split(/[\s,.:;()-]+/)
    .filter(Boolean);
}

/** Indexes each distinct word once: fuzzy matching costs pattern length times text length. */
function getIndex(songs) {
  if (!indexesBySongList.has(songs)) {
    const songsByWord = new Map();
    for (const song of songs) {
      for (const word of splitWords(`${song.title} ${song.composer ?? ''}`)) {
        if (!songsByWord.has(word)) songsByWord.set(word, []);
        songsByWord.get(word).push(song);
      }
    }
    const words = [...songsByWord.keys()];
    indexesBySongList.set(songs, { songsByWord, words, fuse: new Fuse(words, FUZZY_OPTIONS) });
  }
  return indexesBySongList.get(songs);
}

/** Returns the songs with a word that contains `queryWord` or, if none does, resembles it. */
function findSongs({ songsByWord, words, fuse }, queryWord) {
  const exactWords = words.filter((word) => word.includes(queryWord));
  const matches =
    exactWords.length > 0 ? exactWords : fuse.search(queryWord).map(({ item }) => item);
  return new Set(matches.flatMap((word) => songsByWord.get(word)));
}

/** Returns the `songs` that match every word of `query`. Keep `songs` stable to reuse its index. */
export function searchSongs(songs, query) {
  return splitWords(query).reduce((matchingSongs, queryWord) => {
    if (matchingSongs.length === 0) return matchingSongs;
    const wordSongs = findSongs(getIndex(songs), queryWord);
    return matchingSongs.filter((song) => wordSongs.has(song));
  }, songs);
}
