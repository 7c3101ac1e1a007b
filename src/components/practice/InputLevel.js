import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../contexts/PaletteContext';
import { useServices } from '../../contexts/ServicesContext';
import { useStore } from '../../hooks/useStore';

const SEGMENT_HEIGHTS = [6, 10, 14, 18];

/** The microphone's loudness, as four rising segments. */
export default function InputLevel() {
  const { inputs } = useServices();
  const { colors } = useTheme();
  const litCount = useStore(inputs.levelStore, ({ level }) =>
    Math.ceil(level * SEGMENT_HEIGHTS.length)
  );

  return (
    <View testID="input-level" style={styles.meter}>
      {SEGMENT_HEIGHTS.map((height, index) => {
        const backgroundColor = index < litCount ? colors.success : colors.track;
        return <View key={height} style={[styles.segment, { height, backgroundColor }]} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', alignItems: 'flex-end', gap: 1.5 },
  segment: { width: 3, borderRadius: 1.5 },
});
