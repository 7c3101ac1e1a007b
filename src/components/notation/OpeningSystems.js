import { useMemo } from 'react';
import { View } from 'react-native';
import { engravePreview } from '../../domain/notation/layout/engraveToFit';
import { useLayout } from '../../hooks/useLayout';
import LowConfidenceBars from './LowConfidenceBars';
import ScoreLine from './ScoreLine';
import { useNotation } from './useNotation';

// Every level gets the same height, so that the controls below stay still when the level changes.
const SYSTEM_HEIGHT = 182;
const SCALE = 0.78;

/** The first system of a piece, or the first two on a tablet. */
export default function OpeningSystems({ song, arrangement, width }) {
  const { isTablet } = useLayout();
  const notation = useNotation(song, arrangement);
  const systems = useMemo(
    () =>
      engravePreview(notation, {
        width,
        height: SYSTEM_HEIGHT,
        maxScale: SCALE,
        systemCount: isTablet ? 2 : 1,
      }),
    [notation, width, isTablet]
  );

  return systems.map(({ line, scale }) => (
    <View key={line.bars[0].bar} style={{ height: SYSTEM_HEIGHT, justifyContent: 'center' }}>
      <LowConfidenceBars line={line} scale={scale} lowConfidenceBars={song.lowConfidenceBars} />
      <ScoreLine line={line} scale={scale} />
    </View>
  ));
}
