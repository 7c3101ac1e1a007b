/** Returns the notes of the bars `[firstBar, lastBar]`, moved to start at beat 0, with their meter and key. */
export function getExcerpt({ song, arrangement }, [firstBar, lastBar]) {
  const { startBeat, timeSig, keyFifths } = song.barTable[firstBar - 1];
  const notes = arrangement.notes
    .filter((note) => note.bar >= firstBar && note.bar <= lastBar)
    .map((note) => ({ ...note, startBeat: note.startBeat - startBeat }));
  return { notes, timeSig, keyFifths };
}
