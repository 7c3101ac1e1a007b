import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
// The keys are ivory in both themes, and the dark theme's bright hand colours suit them.
import { darkColors as colors, fonts, radii } from '../../constants/tokens';
import { getPitchName } from '../../domain/music/pitch';
import { BLACK_KEY_HEIGHT_RATIO } from '../../domain/practice/keyboardLayout';

const ACTIVATE_ACTIONS = [{ name: 'activate' }];
const MAX_BADGE_SIZE = 24;
const MIN_LABELLED_WIDTH = 13;
const MIN_BADGE_AND_LABEL_HEIGHT = 115;

function getGradient({ isBlack, color, isHeld }) {
  const restingGradient = isBlack ? colors.blackKeyGradient : colors.whiteKeyGradient;
  if (!color) return restingGradient;
  return [isHeld ? colors[color] : restingGradient[0], colors[color]];
}

/**
 * One key. `color` names the token that lights it, `finger` shows a finger hint, and `isEmphasised` rings
 * it. Touches belong to the keyboard; `onActivate(pitch)` serves screen readers.
 */
function PianoKey({
  pianoKey,
  height,
  color,
  finger,
  isHeld,
  isEmphasised,
  label,
  shortcut,
  onActivate,
}) {
  const { pitch, x, width, isBlack } = pianoKey;
  const frame = isBlack
    ? { left: x, width, height: height * BLACK_KEY_HEIGHT_RATIO }
    : { left: x + 0.5, width: width - 1, height: height - (isHeld ? 0 : 2) };
  const badgeSize = Math.min(MAX_BADGE_SIZE, Math.max(16, width - 6));
  const fitsBadgeAndLabel = !shortcut && height >= MIN_BADGE_AND_LABEL_HEIGHT;
  const isLabelShown = width >= MIN_LABELLED_WIDTH && (!finger || fitsBadgeAndLabel);
  const litTextColor = color === 'accentFill' ? colors.onAccent : colors.onHand;
  const restingTextColor = isBlack ? colors.onBlackKey : colors.keyLabel;
  const textColor = color ? litTextColor : restingTextColor;
  const textStyle = [styles.label, { color: textColor, fontSize: Math.min(12, width * 0.42) }];

  return (
    <View
      accessible
      role="button"
      aria-label={`${getPitchName(pitch)} key`}
      aria-selected={Boolean(finger)}
      accessibilityHint={finger ? `Play with finger ${finger}` : undefined}
      accessibilityActions={ACTIVATE_ACTIONS}
      onAccessibilityAction={() => onActivate(pitch)}
      focusable={false}
      style={[styles.key, isBlack && styles.blackKey, frame]}
    >
      <LinearGradient
        colors={getGradient({ isBlack, color, isHeld })}
        style={[styles.face, isEmphasised && styles.emphasised]}
      />
      {shortcut ? (
        <View style={[styles.shortcut, { borderColor: textColor }, color && styles.litShortcut]}>
          <Text allowFontScaling={false} style={[textStyle, color && styles.litShortcutText]}>
            {shortcut}
          </Text>
        </View>
      ) : null}
      {finger ? (
        <View style={[styles.badge, { width: badgeSize, height: badgeSize }]}>
          <Text allowFontScaling={false} style={styles.finger}>
            {finger}
          </Text>
        </View>
      ) : null}
      {label && isLabelShown ? (
        <Text allowFontScaling={false} numberOfLines={1} style={textStyle}>
          {label}
        </Text>
      ) : null}
    </View>
  );
}

export default memo(PianoKey);

const styles = StyleSheet.create({
  key: {
    position: 'absolute',
    top: 0,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 3,
    paddingBottom: 7,
    borderBottomLeftRadius: 5,
    borderBottomRightRadius: 5,
  },
  blackKey: { boxShadow: `0 3px 4px ${colors.shadow}` },
  face: {
    position: 'absolute',
    inset: 0,
    borderBottomLeftRadius: 5,
    borderBottomRightRadius: 5,
  },
  emphasised: { borderWidth: 4, borderColor: colors.accentFill },
  label: { fontFamily: fonts.bold, lineHeight: 14 },
  shortcut: { minWidth: 16, alignItems: 'center', borderWidth: 1, borderRadius: 4 },
  litShortcut: { borderColor: colors.keyGap, backgroundColor: colors.keyGap },
  litShortcutText: { color: colors.onBlackKey },
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.keyGap,
  },
  finger: { fontFamily: fonts.extraBold, fontSize: 13, color: colors.onBlackKey },
});
