/**
 * Serialises a one-part Score with each note as a tuple. A string costs nothing at launch, whereas
 * an object literal is allocated when its module loads.
 */
export function packScore({ notes, ...score }) {
  const tuples = notes.map((note) => [
    note.pitch,
    note.startBeat,
    note.durationBeats,
    note.bar,
    note.hand,
    note.voice,
    note.spelling.step,
    note.spelling.alter,
    note.finger ?? 0,
    ...(note.graceNotes ? [note.graceNotes] : []),
  ]);
  return JSON.stringify({ ...score, notes: tuples });
}

/** The inverse of `packScore`. */
export function unpackScore(packedScore) {
  const score = JSON.parse(packedScore);
  const partId = score.parts[0].id;
  const notes = score.notes.map((tuple, id) => {
    const [pitch, startBeat, durationBeats, bar, hand, voice, step, alter, finger, graceNotes] =
      tuple;
    const spelling = { step, alter };
    const note = { id, pitch, startBeat, durationBeats, bar, hand, voice, spelling, partId };
    if (finger) note.finger = finger;
    if (graceNotes) note.graceNotes = graceNotes;
    return note;
  });
  return { ...score, notes };
}
