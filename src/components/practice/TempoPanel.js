import Slider from '@react-native-community/slider';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../constants/tokens';
import { useTheme } from '../../contexts/PaletteContext';
import {
  clampTempo,
  MAX_TEMPO_PCT,
  MIN_TEMPO_PCT,
  TEMPO_STEP_PCT,
} from '../../domain/practice/tempo';
import { useStore } from '../../hooks/useStore';
import { formatTempo } from '../../utils/formatTempo';
import AppText from '../AppText';
import IconButton from '../IconButton';
import StagePanel from './StagePanel';

export default function TempoPanel({ session, song, onClose }) {
  const { colors } = useTheme();
  const tempoPct = useStore(session.store, (state) => state.options.tempoPct);
  // The tempo changes when the thumb is released, because each change mixes the click again.
  const [draggedTempoPct, setDraggedTempoPct] = useState(null);
  const shownTempoPct = draggedTempoPct ?? tempoPct;

  function handleTempoChange(nextTempoPct) {
    setDraggedTempoPct(null);
    session.setOptions({ tempoPct: clampTempo(nextTempoPct) });
  }

  function handleValueChange(value) {
    // A screen reader changes the value without a drag.
    if (draggedTempoPct === null) handleTempoChange(value);
    else setDraggedTempoPct(clampTempo(value));
  }

  return (
    <StagePanel
      closeLabel="Close tempo"
      onClose={onClose}
      header={
        <>
          <View style={styles.value}>
            <AppText variant="strong" tabular>
              Tempo {shownTempoPct}%
            </AppText>
            <AppText variant="secondary" tabular>
              {formatTempo(song, shownTempoPct)}
            </AppText>
          </View>
          <View style={styles.controls}>
            <IconButton
              icon={Minus}
              label="Slower"
              disabled={tempoPct <= MIN_TEMPO_PCT}
              onPress={() => handleTempoChange(tempoPct - TEMPO_STEP_PCT)}
            />
            <Slider
              testID="tempo-slider"
              aria-label="Tempo"
              value={tempoPct}
              minimumValue={MIN_TEMPO_PCT}
              maximumValue={MAX_TEMPO_PCT}
              step={TEMPO_STEP_PCT}
              tapToSeek
              minimumTrackTintColor={colors.accentFill}
              maximumTrackTintColor={colors.track}
              thumbTintColor={colors.accentFill}
              onSlidingStart={() => setDraggedTempoPct(tempoPct)}
              onValueChange={handleValueChange}
              onSlidingComplete={handleTempoChange}
              style={styles.slider}
            />
            <IconButton
              icon={Plus}
              label="Faster"
              disabled={tempoPct >= MAX_TEMPO_PCT}
              onPress={() => handleTempoChange(tempoPct + TEMPO_STEP_PCT)}
            />
          </View>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  value: { minWidth: 108, paddingLeft: spacing.sm },
  controls: { flex: 1, minWidth: 200, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  slider: { flex: 1, height: sizes.touchTarget },
});
