import CircleCheck from 'lucide-react-native/icons/circle-check';
import Ear from 'lucide-react-native/icons/ear';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/tokens';
import { useServices } from '../../contexts/ServicesContext';
import { getPitchName, MIDDLE_C } from '../../domain/music/pitch';
import { useMiddleC } from '../../hooks/useMiddleC';
import { useStore } from '../../hooks/useStore';
import AppText from '../AppText';
import Card from '../Card';
import IconDisc from '../IconDisc';
import ProgressBar from '../ProgressBar';
import InputProblem from './InputProblem';

const HINTS = {
  mic: 'It is the white key just left of the two black keys in the middle.',
  midi: 'It is the white key just left of the two black keys in the middle.',
  computer: 'Press A on your keyboard.',
};

function describeCheck(input, heardPitch) {
  if (heardPitch === MIDDLE_C)
    return ['That’s middle C', 'Fermata hears you. You’re ready to play.'];
  if (heardPitch === null) return ['Play middle C', HINTS[input]];
  const direction = heardPitch < MIDDLE_C ? 'right' : 'left';
  return [
    'Play middle C',
    `That was ${getPitchName(heardPitch)}. Try further to the ${direction}.`,
  ];
}

/** Asks for middle C on `input`, which is the default input. The on-screen keyboard needs no check. */
export default function InputCheck({ input, onLeave }) {
  const { inputs } = useServices();
  const level = useStore(inputs.levelStore, (state) => state.level);
  const [heardPitch, setHeardPitch] = useState(null);
  const hasPassed = heardPitch === MIDDLE_C;

  useMiddleC(
    useCallback(({ pitch }) => setHeardPitch((last) => (last === MIDDLE_C ? last : pitch)), [])
  );

  if (input === 'onscreen') return null;
  const [title, message] = describeCheck(input, heardPitch);

  return (
    <InputProblem onLeave={onLeave}>
      <Card style={styles.card}>
        <IconDisc icon={hasPassed ? CircleCheck : Ear} tone={hasPassed ? 'success' : 'accent'} />
        <View aria-live="polite" style={styles.text}>
          <AppText variant="strong">{title}</AppText>
          <AppText variant="secondary">{message}</AppText>
          {input === 'mic' && (
            <ProgressBar
              progress={level}
              label="Microphone level"
              color="success"
              style={styles.level}
            />
          )}
        </View>
      </Card>
    </InputProblem>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1, gap: 2 },
  level: { marginTop: spacing.sm },
});
