export const FREE_SONG_LIMIT = 3;

export const NO_ENTITLEMENT = { active: false, productId: null, expiresAt: null };

/** Returns `entitlement` with `active` cleared if it expired before the Date `now`. */
export function applyExpiry(entitlement, now) {
  const hasExpired =
    entitlement.expiresAt !== null && Date.parse(entitlement.expiresAt) <= now.getTime();
  return entitlement.active && hasExpired ? { ...entitlement, active: false } : entitlement;
}

/** Counts the songs that use up the free limit: imports that have not failed. */
export function countImportedSongs(songs) {
  return songs.filter((song) => song.source === 'import' && song.status !== 'failed').length;
}

export function canImportSong(songs, entitlement) {
  return entitlement.active || countImportedSongs(songs) < FREE_SONG_LIMIT;
}
