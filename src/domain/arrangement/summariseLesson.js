import { groupByOnset } from './onsetGroups';

const COVER_PITCH_COUNT = 6;

function getCoverPitches(easyNotes) {
  const rightHandNotes = easyNotes.filter((note) => note.hand === 'R');
  const melody = rightHandNotes.length > 0 ? rightHandNotes : easyNotes;
  return groupByOnset(melody)
    .slice(0, COVER_PITCH_COUNT)
    .map((chord) => chord[chord.length - 1].pitch);
}

/** Returns the fields that the library's index keeps for a lesson. See docs/data-model.md. */
export function summariseLesson({ song, arrangements }) {
  const { barTable, tempoMap, playOrder, ...summary } = song;
  const levels = Object.fromEntries(
    arrangements.map(({ level, difficulty, notes }) => [
      level,
      { difficulty, noteCount: notes.length },
    ])
  );
  const easy = arrangements.find(({ level }) => level === 'easy');
  return { ...summary, levels, coverPitches: getCoverPitches(easy.notes) };
}
