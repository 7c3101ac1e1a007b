import { getBarBeats } from '../../domain/music/meter';

// A fixed length of music rather than of bars, so that a new meter visibly moves the bar lines.
const PREVIEW_SEC = 10;
const MIN_BAR_COUNT = 2;
const MAX_BAR_COUNT = 8;
const MIN_PITCH_RANGE = 24;

/**
 * Lays out the opening of a lesson as a piano roll, from the first bar that has a note.
 * Positions and sizes are percentages of the drawing area.
 */
export function layOutPreview({ song, arrangement }) {
  const { notes } = arrangement;
  const firstBarIndex = notes[0].bar - 1;
  const { startBeat, timeSig } = song.barTable[firstBarIndex];
  const barBeats = getBarBeats(timeSig);
  const timedBeats = (PREVIEW_SEC * song.bpm) / 60;
  const lastBar = song.barTable[song.barTable.length - 1];
  const lengthBeats = Math.min(
    Math.max(timedBeats, MIN_BAR_COUNT * barBeats),
    MAX_BAR_COUNT * barBeats,
    lastBar.startBeat + lastBar.durationBeats - startBeat
  );
  const isShown = (item) => item.startBeat >= startBeat && item.startBeat < startBeat + lengthBeats;
  const getWidthPercentage = (beats) => (100 * beats) / lengthBeats;

  const shownNotes = notes.filter(isShown);
  const pitches = shownNotes.map((note) => note.pitch);
  const lowPitch = Math.min(...pitches);
  const highPitch = Math.max(...pitches);
  const pitchRange = Math.max(highPitch - lowPitch, MIN_PITCH_RANGE);
  const topPitch = (lowPitch + highPitch + pitchRange) / 2;

  return {
    bars: song.barTable.filter(isShown).map((bar) => ({
      left: getWidthPercentage(bar.startBeat - startBeat),
      width: getWidthPercentage(bar.durationBeats),
      displayNumber: bar.displayNumber,
    })),
    notes: shownNotes.map((note) => ({
      id: note.id,
      hand: note.hand,
      left: getWidthPercentage(note.startBeat - startBeat),
      width: getWidthPercentage(note.durationBeats),
      top: (100 * (topPitch - note.pitch)) / pitchRange,
    })),
  };
}
