import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../constants/tokens';
import { useTheme } from '../contexts/PaletteContext';
import AppText from './AppText';
import IconDisc from './IconDisc';
import Touchable from './Touchable';

// A wide trailing control moves to its own line before the text gets narrower than this.
const MIN_TEXT_WIDTH = 84;

/**
 * A row of a ListSection, which starts with `icon` or `leading`. With `onPress` it is a control, and
 * shows a chevron unless `trailing`.
 */
export default function ListRow({
  icon,
  leading,
  title,
  titleLineCount,
  detail,
  tone = 'accent',
  trailing,
  ...props
}) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const indicator = props.isBusy ? (
    <ActivityIndicator color={colors.accentText} />
  ) : (
    <ChevronRight size={20} color={colors.textMuted} />
  );
  const content = (
    <>
      {leading ?? (icon && <IconDisc icon={icon} tone={tone} size={36} />)}
      <View style={[styles.text, { minWidth: MIN_TEXT_WIDTH * fontScale }]}>
        <AppText
          variant="strong"
          color={tone === 'danger' ? 'danger' : 'text'}
          numberOfLines={titleLineCount}
        >
          {title}
        </AppText>
        {detail ? <AppText variant="secondary">{detail}</AppText> : null}
      </View>
      {trailing ?? (props.onPress && indicator)}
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
  text: { flex: 1, gap: 1 },
});
