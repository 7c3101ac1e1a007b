import { StyleSheet, View } from 'react-native';
import { useTheme } from '../contexts/PaletteContext';

const STEPS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];

export default function DifficultyMeter({ difficulty }) {
  const { colors } = useTheme();

  return (
    <View role="img" aria-label={`Difficulty ${difficulty} of 10`} style={styles.meter}>
      {STEPS.map((step) => (
        <View
          key={step}
          style={[
            styles.step,
            {
              height: 5 + step,
              backgroundColor: step <= difficulty ? colors.accentFill : colors.track,
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  step: { width: 4, borderRadius: 2 },
});
