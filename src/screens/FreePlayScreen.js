import { useFocusEffect } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import { useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../components/AppText';
import Chip from '../components/Chip';
import FreePlayPiano from '../components/freePlay/FreePlayPiano';
import OctaveControl from '../components/keyboard/OctaveControl';
import { useScreenInsets } from '../components/useScreenInsets';
import { spacing } from '../constants/tokens';
import { useTheme } from '../contexts/PaletteContext';
import { useServices } from '../contexts/ServicesContext';
import { layOutFreePlay } from '../domain/practice/freePlayLayout';
import { useKeyMonitor } from '../hooks/useKeyMonitor';
import { useLayout } from '../hooks/useLayout';
import { useMeasuredSize } from '../hooks/useMeasuredSize';
import { useKeepAwake } from '../hooks/useKeepAwake';
import { useStore } from '../hooks/useStore';

export default function FreePlayScreen() {
  const { inputs } = useServices();
  const { colors } = useTheme();
  const insets = useScreenInsets(true);
  const { width: windowWidth, height: windowHeight } = useLayout();
  const [{ width, height }, handleLayout] = useMeasuredSize({
    width: windowWidth - 2 * spacing.md,
    height: windowHeight / 2,
  });
  const octave = useStore(inputs.store, (state) => state.computerOctave);
  const layout = useMemo(() => layOutFreePlay(octave, width), [octave, width]);
  const keyMonitor = useKeyMonitor(useMemo(() => layout.keys.map((key) => key.pitch), [layout]));
  const isSustained = useStore(keyMonitor.store, (state) => state.isSustained);

  useKeepAwake();
  useFocusEffect(useCallback(() => inputs.acquire({ withMicrophone: false }), [inputs]));

  const frame = {
    paddingTop: insets.top + spacing.sm,
    paddingRight: Math.max(spacing.md, insets.right),
    paddingBottom: Math.max(spacing.sm, insets.bottom),
  };

  return (
    <LinearGradient colors={colors.stageGradient} style={[styles.screen, frame]}>
      <View style={styles.header}>
        <AppText variant="title" color="accentText" role="heading" style={styles.title}>
          Free Play
        </AppText>
        <OctaveControl />
        <Chip
          role="switch"
          icon={AudioWaveform}
          title="Sustain"
          isActive={isSustained}
          onPress={() => keyMonitor.setSustain(!isSustained)}
        />
      </View>
      <View style={styles.body} onLayout={handleLayout}>
        <FreePlayPiano keyMonitor={keyMonitor} layout={layout} height={height} octave={octave} />
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, paddingLeft: spacing.md },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  title: { flexGrow: 1 },
  body: { flex: 1 },
});
