import { StyleSheet, View } from 'react-native';
import { radii } from '../constants/tokens';
import { useThemedStyles } from '../contexts/PaletteContext';
import ListRow from './ListRow';

/** A ListRow that is one large switch. */
export default function SwitchRow({ value, onChange, ...rowProps }) {
  const styles = useThemedStyles(createStyles);

  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={[styles.thumb, value && styles.thumbOn]} />
        </View>
      }
      {...rowProps}
    />
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    track: { width: 48, padding: 4, borderRadius: radii.pill, backgroundColor: colors.track },
    trackOn: { backgroundColor: colors.accentFill, alignItems: 'flex-end' },
    thumb: { width: 20, height: 20, borderRadius: radii.pill, backgroundColor: colors.textMuted },
    thumbOn: { backgroundColor: colors.onAccent },
  });
