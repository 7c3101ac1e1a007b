import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../constants/tokens';
import { useTheme } from '../contexts/PaletteContext';
import { useLayout } from '../hooks/useLayout';
import { useOverflow } from './useOverflow';
import { useScreenInsets } from './useScreenInsets';

/**
 * A page inside the safe area: a fixed `header`, a scrolling body and a fixed `footer` row.
 * `isTab` leaves one edge's inset to the tabs. `isWide` suits two panes on a tablet. A body that
 * scrolls by itself sets `isScrollable` to false, and applies the page margin itself.
 */
export default function Screen({
  header,
  footer,
  isTab,
  isWide,
  isCentredOnTablet,
  isScrollable = true,
  scrollRef,
  contentStyle,
  children,
}) {
  const { colors } = useTheme();
  const insets = useScreenInsets(isTab);
  const isCentred = useLayout().isTablet && isCentredOnTablet;
  const [hasOverflow, overflowProps] = useOverflow();
  const column = [
    styles.column,
    { maxWidth: isWide ? sizes.wideContentWidth : sizes.contentWidth },
  ];
  const frame = {
    backgroundColor: colors.background,
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, frame]}>
      {header && <View style={[column, styles.header]}>{header}</View>}
      {isScrollable ? (
        <ScrollView
          ref={scrollRef}
          {...overflowProps}
          style={styles.fill}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            column,
            styles.body,
            isCentred && styles.centred,
            { paddingBottom: spacing.lg + (footer ? 0 : insets.bottom) },
            contentStyle,
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[column, styles.fill, contentStyle]}>{children}</View>
      )}
      {footer && (
        <View style={[styles.divider, hasOverflow && { backgroundColor: colors.border }]} />
      )}
      {footer && (
        <View style={[styles.column, styles.footer, { paddingBottom: spacing.md + insets.bottom }]}>
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  divider: { height: 1 },
  column: { width: '100%', alignSelf: 'center' },
  header: { paddingHorizontal: spacing.page, paddingTop: spacing.md, paddingBottom: spacing.sm },
  body: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.page, paddingTop: spacing.sm },
  centred: { justifyContent: 'center' },
  footer: {
    maxWidth: sizes.contentWidth,
    flexDirection: 'row',
    gap: 12,
    paddingHorizontal: spacing.page,
    paddingTop: 12,
  },
});
