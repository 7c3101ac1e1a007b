import { useEffect, useMemo, useState } from 'react';
import { useServices } from '../contexts/ServicesContext';
import {
  findScrollOffset,
  getPitchRange,
  getWidestChordSpan,
  layOutKeyboard,
  MIN_TOUCH_KEY_WIDTH,
} from '../domain/practice/keyboardLayout';
import { useLayout } from './useLayout';
import { useStore } from './useStore';

const UPCOMING_NOTE_COUNT = 12;

/** Returns the pitches of the due notes and the next few, which the keyboard keeps in view. */
function listUpcomingPitches({ dueNotes, notes }) {
  const firstIndex = notes.indexOf(dueNotes[0]);
  if (firstIndex < 0) return [];
  const laterNotes = notes.slice(firstIndex).filter((note) => note.isScored && !note.result);
  return [...dueNotes, ...laterNotes.slice(0, UPCOMING_NOTE_COUNT)].map((note) => note.pitch);
}

/**
 * Fits the keyboard to the piece. For on-screen playing its keys stay wide enough to hit, and it scrolls
 * ahead of the music. `isTooNarrow` says that some chord of the two hands is wider than the screen.
 */
export function usePracticeKeyboard({ session, arrangement, width }) {
  const { inputs } = useServices();
  const { isTablet } = useLayout();
  const activeInput = useStore(inputs.store, (state) => state.activeInput);
  // The computer keyboard's labels need keys as wide as a finger does.
  const hasWideKeys = activeInput === 'onscreen' || activeInput === 'computer';
  const hands = useStore(session.store, (state) => state.options.hands);
  const [scrollOffset, setScrollOffset] = useState(0);

  const fitting = useMemo(() => {
    const { notes } = arrangement;
    const shownNotes =
      hasWideKeys && hands !== 'both' ? notes.filter((note) => note.hand === hands) : notes;
    const layout = layOutKeyboard({
      pitchRange: getPitchRange(shownNotes),
      viewportWidth: width,
      minKeyWidth: hasWideKeys ? MIN_TOUCH_KEY_WIDTH : 0,
      maxKeyWidth: (isTablet ? 48 : 36) + (hasWideKeys ? 10 : 0),
    });
    const isTooNarrow =
      hands === 'both' && getWidestChordSpan(shownNotes) * layout.whiteKeyWidth > width + 1;
    return { layout, isTooNarrow };
  }, [arrangement, hands, isTablet, hasWideKeys, width]);

  useEffect(() => {
    let dueNotes = null;
    let offset = 0;
    function updateScrollOffset(state) {
      if (state.dueNotes === dueNotes) return;
      const isFirst = dueNotes === null;
      dueNotes = state.dueNotes;
      const nextOffset = findScrollOffset(fitting.layout, listUpcomingPitches(state), offset);
      if (isFirst || nextOffset !== offset) setScrollOffset(nextOffset);
      offset = nextOffset;
    }
    updateScrollOffset(session.store.getState());
    return fitting.layout.width > width ? session.store.subscribe(updateScrollOffset) : undefined;
  }, [fitting, session, width]);

  return { ...fitting, scrollOffset, hasWideKeys };
}
