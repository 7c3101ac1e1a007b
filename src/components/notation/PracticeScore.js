import { useCallback, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { estimateVerticalFrame } from '../../domain/notation/layout/estimateVerticalFrame';
import { getNoteLabel } from '../../domain/practice/noteLabels';
import { getOtherHand } from '../../domain/practice/noteRoles';
import ScoreCard from './ScoreCard';
import ScrollingScore from './ScrollingScore';
import TwoSystemScore from './TwoSystemScore';
import { useNotation } from './useNotation';

const MIN_TWO_SYSTEM_HEIGHT = 330;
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
      let style = null;
      for (let index = 0; index < noteIds.length; index++) {
        const result = noteResults.get(noteIds[index]);
        if (result) return result === 'hit' ? HIT_STYLE : MISS_STYLE;
        if (activeNoteIds.includes(noteIds[index])) style = ACTIVE_STYLES[hand];
      }
      return style;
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
        dimmedHand={getOtherHand(hands)}
        {...viewProps}
      />
    );
  }

  return (
    <ScoreCard testID="practice-score" style={styles.card}>
      {renderScore}
    </ScoreCard>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
});
