import { useMemo } from 'react';
import { Extrapolation, interpolate, useDerivedValue } from 'react-native-reanimated';
import { useServices } from '../../contexts/ServicesContext';
import {
  getCursorPath,
  listPassResults,
  listUpcomingBars,
} from '../../domain/practice/scoreCursor';
import { useStore } from '../../hooks/useStore';
import PracticeScore from '../notation/PracticeScore';

/** The Classic layout: the engraved score, driven by the session. */
export default function ClassicScore({ session, lesson, song, arrangement, position, onBarPress }) {
  const { settings } = useServices();
  const noteNames = useStore(settings.store, (state) => state.noteNames);
  const timeline = useStore(session.store, (state) => state.timeline);
  const playedBar = useStore(session.store, (state) => state.playedBar);
  const notes = useStore(session.store, (state) => state.notes);
  const dueNotes = useStore(session.store, (state) => state.dueNotes);
  const { hands, loop } = useStore(session.store, (state) => state.options);
  const isListening = useStore(session.store, (state) => state.isListening);

  const { positionsMs, beats } = useMemo(
    () => getCursorPath(lesson, timeline, playedBar),
    [lesson, playedBar, timeline]
  );
  const scoreBeat = useDerivedValue(
    () => interpolate(position.get(), positionsMs, beats, Extrapolation.CLAMP),
    [beats, positionsMs]
  );
  const upcomingBars = useMemo(() => listUpcomingBars(timeline, playedBar), [playedBar, timeline]);
  const noteResults = useMemo(() => new Map(listPassResults(notes, playedBar)), [notes, playedBar]);
  const activeNoteIds = useMemo(() => dueNotes.map((note) => note.id), [dueNotes]);

  return (
    <PracticeScore
      song={song}
      arrangement={arrangement}
      scoreBeat={scoreBeat}
      currentBar={playedBar.bar}
      upcomingBars={upcomingBars}
      noteResults={noteResults}
      activeNoteIds={activeNoteIds}
      hands={isListening ? 'both' : hands}
      loop={loop}
      noteNames={noteNames}
      onBarPress={onBarPress}
    />
  );
}
