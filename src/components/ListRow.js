import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/tokens';
import { useTheme } from '../contexts/PaletteContext';
import AppText from './AppText';
import IconDisc from './IconDisc';
import Touchable from './Touchable';

/** A row of a ListSection. With `onPress` it is a control, and shows a chevron unless `trailing`. */
export default function ListRow({ icon, title, detail, tone = 'accent', trailing, ...props }) {
  const { colors } = useTheme();
  const content = (
    <>
      {icon && <IconDisc icon={icon} tone={tone} size={36} />}
      <View style={styles.text}>
        <AppText variant="strong" color={tone === 'danger' ? 'danger' : 'text'}>
          {title}
        </AppText>
        {detail ? <AppText variant="secondary">{detail}</AppText> : null}
      </View>
      {trailing ?? (props.onPress && <ChevronRight size={20} color={colors.textMuted} />)}
    </>
  );

  if (!props.onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable label={title} accessibilityHint={detail} style={styles.row} {...props}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 12,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  // A wide trailing control moves to its own line before the text gets narrower than this.
  text: { flex: 1, minWidth: 120, gap: 1 },
});
