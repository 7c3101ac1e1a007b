import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../contexts/PaletteContext';
import { useBackButton } from '../../hooks/useBackButton';
import { useBarPicker } from '../../hooks/useBarPicker';
import { useLayout } from '../../hooks/useLayout';
import { usePracticeSession } from '../../hooks/usePracticeSession';
import BarPanel from './BarPanel';
import { BAR_STRIP_HEIGHT } from './BarStrip';
import InputSheet from './InputSheet';
import OptionsSheet from './OptionsSheet';
import PracticeControls from './PracticeControls';
import PracticeHeader from './PracticeHeader';
import PracticeStage from './PracticeStage';
import TempoPanel from './TempoPanel';

const MIN_SIDE_MARGIN = 12;
const SHEET_NAMES = ['input', 'options'];

function getDensity(width, fontScale) {
  if (width >= 880 * fontScale) return 'wide';
  return width >= 700 * fontScale ? 'regular' : 'compact';
}

/** The Practice screen once its lesson has loaded. */
export default function PracticeView({ song, arrangement, rememberedOptions, request }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { width: windowWidth, fontScale, isLandscape, isPhone } = useLayout();
  const { session, lesson } = usePracticeSession({ song, arrangement, rememberedOptions, request });
  // One of 'seek', 'loop', 'tempo', 'input' and 'options', or null.
  const [panelName, setPanelName] = useState(null);
  const barPicker = useBarPicker({ session, mode: panelName, barCount: song.barTable.length });

  const sideMargin = Math.max(MIN_SIDE_MARGIN, insets.left, insets.right);
  const width = windowWidth - 2 * sideMargin;
  const density = getDensity(width, fontScale);
  const handleClose = () => setPanelName(null);
  const handleBarsPress = () => handlePanelToggle('seek');

  useBackButton(panelName ? handleClose : session.endTake);

  function handlePanelToggle(name) {
    if (SHEET_NAMES.includes(name)) session.pause();
    setPanelName(name === panelName ? null : name);
  }

  function renderPanel() {
    const props = { session, song, onClose: handleClose };
    if (panelName === 'tempo') return <TempoPanel {...props} />;
    if (panelName !== 'seek' && panelName !== 'loop') return null;
    return (
      <BarPanel {...props} mode={panelName} barPicker={barPicker} onModeChange={setPanelName} />
    );
  }

  return (
    <LinearGradient
      colors={colors.stageGradient}
      style={[styles.view, { paddingBottom: insets.bottom }]}
    >
      <View
        style={[
          styles.header,
          { paddingTop: insets.top, paddingHorizontal: sideMargin, backgroundColor: colors.card },
        ]}
      >
        <PracticeHeader
          session={session}
          song={song}
          isStacked={isPhone && !isLandscape}
          onBarsPress={handleBarsPress}
          controls={
            <PracticeControls
              session={session}
              lesson={lesson}
              song={song}
              density={density}
              onPanelToggle={handlePanelToggle}
            />
          }
        />
      </View>
      <PracticeStage
        session={session}
        lesson={lesson}
        song={song}
        arrangement={arrangement}
        width={width}
        panel={renderPanel()}
        onBarsPress={handleBarsPress}
        onBarPress={barPicker.handleBarPress}
      />
      <InputSheet visible={panelName === 'input'} onClose={handleClose} />
      <OptionsSheet
        session={session}
        hasMetronomeSwitch={density === 'compact'}
        visible={panelName === 'options'}
        onClose={handleClose}
      />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1, alignItems: 'center' },
  // The stage draws the bar strip on the header's background.
  header: {
    alignSelf: 'stretch',
    paddingBottom: BAR_STRIP_HEIGHT,
    marginBottom: -BAR_STRIP_HEIGHT,
  },
});
