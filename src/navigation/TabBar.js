import { StyleSheet, View } from 'react-native';
import AppText from '../components/AppText';
import Touchable from '../components/Touchable';
import { spacing } from '../constants/tokens';
import { useTheme, useThemedStyles } from '../contexts/PaletteContext';

/** The tabs: a bar along the bottom, or with `isRail` a rail on the left. */
export default function TabBar({ tabs, isRail, state, navigation, insets }) {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const frame = isRail
    ? [styles.rail, { paddingLeft: insets.left }]
    : [styles.bar, { paddingBottom: insets.bottom }];

  return (
    <View role="tablist" style={frame}>
      {tabs.map(({ name, title, icon: Icon }, tabIndex) => {
        const isSelected = tabIndex === state.index;
        const colorName = isSelected ? 'accentText' : 'textMuted';
        return (
          <Touchable
            key={name}
            role="tab"
            label={title}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={[styles.tab, isRail ? styles.railTab : styles.barTab]}
          >
            <Icon size={23} color={colors[colorName]} />
            <AppText variant="caption" color={colorName} maxFontSizeMultiplier={1.15}>
              {title}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      justifyContent: 'center',
      backgroundColor: colors.card,
      borderTopWidth: 1,
      borderTopColor: colors.border,
    },
    rail: {
      justifyContent: 'center',
      backgroundColor: colors.card,
      borderRightWidth: 1,
      borderRightColor: colors.border,
    },
    tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
    barTab: { maxWidth: 128, minHeight: 60 },
    railTab: { width: 76, maxHeight: 84 },
  });
