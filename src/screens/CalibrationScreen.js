import Timer from 'lucide-react-native/icons/timer';
import { Pressable, StyleSheet, View } from 'react-native';
import AppText from '../components/AppText';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import IconDisc from '../components/IconDisc';
import HeardClicks from '../components/input/HeardClicks';
import InputProblem from '../components/input/InputProblem';
import ProgressRing from '../components/ProgressRing';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import { INPUT_OPTIONS } from '../constants/inputOptions';
import { spacing } from '../constants/tokens';
import { useServices } from '../contexts/ServicesContext';
import { MIDDLE_C } from '../domain/music/pitch';
import { CLICK_COUNT, COUNT_IN_CLICK_COUNT, useCalibration } from '../hooks/useCalibration';
import { useLayout } from '../hooks/useLayout';
import { useStore } from '../hooks/useStore';

const CONTENT_HEIGHT = 620;

const FAILURES = {
  too_few_notes: {
    title: 'We didn’t catch enough notes',
    message: 'Play once on every click after the first four, and try again.',
  },
  uneven: {
    title: 'The notes were a little uneven',
    message: 'Listen to the clicks without watching the screen, and try again.',
  },
};

function describeStep({ clickNumber, result }, action) {
  if (clickNumber > COUNT_IN_CLICK_COUNT) return { title: 'Play', message: `Now ${action}.` };
  if (clickNumber !== null) return { title: 'Listen', message: `After four clicks, ${action}.` };
  if (result?.errorCode) return FAILURES[result.errorCode];
  if (result) {
    return {
      title: 'All set',
      message: 'Fermata allows for this delay when it scores your timing.',
    };
  }
  return {
    title: 'Play along to a click',
    message: `Listen to four clicks, then ${action}. Fermata measures the delay, so that your timing is scored fairly.`,
  };
}

export default function CalibrationScreen({ navigation }) {
  const { inputs, settings } = useServices();
  const { height, fontScale } = useLayout();
  const { activeInput, status } = useStore(inputs.store);
  const latencyMs = useStore(settings.store, (state) => state.latencyMs[activeInput]);
  const calibration = useCalibration(activeInput);
  const { clickNumber, result } = calibration;
  const isRunning = clickNumber !== null;
  const hasSucceeded = Boolean(result) && !result.errorCode;
  const isOnScreen = activeInput === 'onscreen';
  const action = `${isOnScreen ? 'tap the big circle' : 'play middle C'} on every click`;

  const ring = (
    <Pressable
      role="button"
      aria-label="Tap on the click"
      disabled={!isRunning || !isOnScreen}
      onPressIn={() => inputs.emit({ type: 'noteOn', pitch: MIDDLE_C })}
      style={({ pressed }) => pressed && styles.pressed}
    >
      <ProgressRing
        size={208}
        strokeWidth={14}
        progress={hasSucceeded ? 1 : (clickNumber ?? 0) / CLICK_COUNT}
        color={hasSucceeded ? 'success' : 'accentFill'}
      >
        {!isRunning && latencyMs === undefined ? (
          <IconDisc icon={Timer} size={96} />
        ) : (
          <AppText variant="display" maxFontSizeMultiplier={1} tabular>
            {isRunning ? ((clickNumber - 1) % 4) + 1 || '…' : `${latencyMs} ms`}
          </AppText>
        )}
      </ProgressRing>
    </Pressable>
  );

  const footer = isRunning ? (
    <Button
      title="Stop"
      variant="secondary"
      onPress={calibration.stopCalibration}
      style={styles.fill}
    />
  ) : (
    <>
      <Button
        title={result ? 'Try again' : 'Start'}
        variant={hasSucceeded ? 'secondary' : 'primary'}
        disabled={status !== 'ready'}
        onPress={calibration.startCalibration}
        style={styles.fill}
      />
      {hasSucceeded && <Button title="Done" onPress={navigation.goBack} style={styles.fill} />}
    </>
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title="Latency calibration"
          overline={INPUT_OPTIONS.find(({ value }) => value === activeInput).title}
          onBack={navigation.goBack}
        />
      }
      footer={footer}
    >
      <InputProblem />
      <EmptyState
        illustration={
          <View style={styles.illustration}>
            {ring}
            <HeardClicks
              clickCount={CLICK_COUNT - COUNT_IN_CLICK_COUNT}
              heardClicks={calibration.heardClicks}
            />
          </View>
        }
        style={[
          styles.step,
          { paddingTop: Math.max(0, (height - CONTENT_HEIGHT * fontScale) / 2) },
        ]}
        {...describeStep(calibration, action)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  // The ring is a tap target, so it must not move when the text below it changes length.
  step: { justifyContent: 'flex-start' },
  illustration: { alignItems: 'center', gap: spacing.lg },
  pressed: { transform: [{ scale: 0.96 }] },
});
