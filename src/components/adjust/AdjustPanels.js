import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/tokens';
import SegmentedControl from '../SegmentedControl';
import HandsPanel from './HandsPanel';
import KeyPanel from './KeyPanel';
import PartsPanel from './PartsPanel';
import RhythmPanel from './RhythmPanel';

const PANELS = [
  { value: 'parts', title: 'Parts', Panel: PartsPanel },
  { value: 'hands', title: 'Hands', Panel: HandsPanel },
  { value: 'rhythm', title: 'Rhythm', Panel: RhythmPanel },
  { value: 'key', title: 'Key', Panel: KeyPanel },
];

/** Shows one group of adjustments at a time, so that the preview stays in view. */
export default function AdjustPanels({ song, parts, adjustments, onChange }) {
  const panels = PANELS.filter(({ value }) => value !== 'parts' || parts.length > 1);
  const [panelName, setPanelName] = useState(panels[0].value);
  const { Panel } = panels.find(({ value }) => value === panelName);

  return (
    <>
      <SegmentedControl
        label="What to adjust"
        options={panels}
        value={panelName}
        onChange={setPanelName}
      />
      <View style={styles.panel}>
        <Panel song={song} parts={parts} adjustments={adjustments} onChange={onChange} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // The height of the tallest panel, so that the tabs stay in position when the panel changes.
  panel: { minHeight: 322, gap: spacing.md },
});
