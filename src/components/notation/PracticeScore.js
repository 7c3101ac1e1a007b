import { useCallback, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { estimateVerticalFrame } from '../../domain/notation/layout/estimateVerticalFrame';
import { getNoteLabel } from '../../domain/practice/noteLabels';
import ScorePaper from './ScorePaper';
import ScrollingScore from './ScrollingScore';
import TwoSystemScore from './TwoSystemScore';
import { useNotation } from './useNotation';

const MIN_TWO_SYSTEM_HEIGHT = 330;
const OTHER_HANDS = { L: 'R', R: 'L' };
const HIT_STYLE = { color: 'scoreHit' };
const MISS_STYLE = { color: 'scoreMiss', isCrossed: true };
const ACTIVE_STYLES = { L: { color: 'scoreLeftHand' }, R: { color: 'scoreRightHand' } };

/**
 * The Classic practice view. `scoreBeat` is a shared value in written beats, `upcomingBars` lists
 * the bars played after `currentBar`, and `noteResults` maps a note id to 'hit' or a kind of miss.
 */
export default function PracticeScore({
  song,
  arrangement,
  noteResults,
  activeNoteIds,
  hands,
  noteNames = 'off',
  ...viewProps
}) {
  const notation = useNotation(song, arrangement);
  const hasLabels = noteNames !== 'off';
  const getLabel = useCallback(
    (note, spelling) => getNoteLabel(noteNames, note.pitch, spelling),
    [noteNames]
  );
  const verticalFrame = useMemo(
    () => estimateVerticalFrame(notation, hasLabels),
    [notation, hasLabels]
  );
  const getNoteStyle = useCallback(
    (noteIds, hand) => {
      const result = noteIds.map((noteId) => noteResults.get(noteId)).find(Boolean);
      if (result) return result === 'hit' ? HIT_STYLE : MISS_STYLE;
      return noteIds.some((noteId) => activeNoteIds.includes(noteId)) ? ACTIVE_STYLES[hand] : null;
    },
    [noteResults, activeNoteIds]
  );

  function renderScore(size) {
    const Score = size.height >= MIN_TWO_SYSTEM_HEIGHT ? TwoSystemScore : ScrollingScore;
    return (
      <Score
        notation={notation}
        verticalFrame={verticalFrame}
        size={size}
        getLabel={hasLabels ? getLabel : undefined}
        getNoteStyle={getNoteStyle}
        dimmedHand={OTHER_HANDS[hands]}
        {...viewProps}
      />
    );
  }

  return (
    <ScorePaper testID="practice-score" style={styles.paper}>
      {renderScore}
    </ScorePaper>
  );
}

const styles = StyleSheet.create({
  paper: { flex: 1 },
});
