/** Lists the note heads of an engraved line as `{noteId, x, y}`, at their centres. */
export function listHeads(line) {
  return line.layers.flatMap((layer) =>
    layer.glyphs
      .filter(({ role }) => role === 'head')
      .flatMap(({ glyph, x, y, noteIds }) =>
        noteIds.map((noteId) => ({ noteId, x: x + glyph.advance / 2, y: layer.y + y }))
      )
  );
}

/** Returns the id of the note whose head is nearest to `point`, or null past `maxDistance`. */
export function findNoteAt(heads, point, maxDistance) {
  let nearest = { noteId: null, distance: maxDistance };
  for (const { noteId, x, y } of heads) {
    const distance = Math.hypot(x - point.x, y - point.y);
    if (distance < nearest.distance) nearest = { noteId, distance };
  }
  return nearest.noteId;
}
