import { assignRoles } from './noteRoles';

const RETAINED_BAR_COUNT = 8;

/**
 * Holds the part of `timeline` around the cursor: a few played bars and those about to be played. Its
 * arrays are immutable, so a change of identity is a change of content. `onBarLoad(playedBar, notes)`
 * fires once for each bar, in order.
 */
export function createNoteWindow({ timeline, startBarIndex, rules, onBarLoad }) {
  let bars = [];
  let notes = [];
  let nextBar = timeline.getPlayedBar(startBarIndex);

  function loadUntil(positionMs) {
    while (nextBar && nextBar.startMs <= positionMs) {
      const barNotes = assignRoles(timeline.listNotes(nextBar), rules);
      bars = [...bars, nextBar];
      notes = notes.concat(barNotes);
      onBarLoad(nextBar, barNotes);
      nextBar = timeline.getPlayedBar(nextBar.barIndex + 1);
    }
  }

  function discardBefore(barIndex) {
    const firstBarIndex = barIndex - RETAINED_BAR_COUNT;
    if (bars[0].barIndex >= firstBarIndex) return;
    bars = bars.filter((bar) => bar.barIndex >= firstBarIndex);
    notes = notes.filter((note) => note.endMs > bars[0].startMs);
  }

  function setResult(note, result) {
    const index = notes.lastIndexOf(note);
    if (index < 0) return;
    notes = notes.slice();
    notes[index] = { ...note, result };
  }

  return {
    loadUntil,
    discardBefore,
    setResult,
    getBars: () => bars,
    getNotes: () => notes,
    /** Returns the position of the first bar that is not loaded, or `Infinity`. */
    getLoadedUntil: () => nextBar?.startMs ?? Infinity,
  };
}
