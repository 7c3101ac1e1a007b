import X from 'lucide-react-native/icons/x';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, spacing } from '../constants/tokens';
import { useThemedStyles } from '../contexts/PaletteContext';
import { useLayout } from '../hooks/useLayout';
import AppText from './AppText';
import IconButton from './IconButton';
import { useOverflow } from './useOverflow';

/** A modal panel: at the bottom of an upright phone, and centred elsewhere. `footer` is a row. */
export default function Sheet({ visible, title, onClose, footer, children }) {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { isTablet, isLandscape } = useLayout();
  const isCentred = isTablet || isLandscape;
  const [hasOverflow, overflowProps] = useOverflow();

  return (
    <Modal
      visible={visible}
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, isCentred && styles.centred, { paddingTop: insets.top }]}
      >
        <Pressable aria-hidden focusable={false} style={styles.backdrop} onPress={onClose} />
        <View
          style={[
            styles.panel,
            isCentred ? styles.floating : { paddingBottom: spacing.md + insets.bottom },
          ]}
        >
          <View style={styles.header}>
            <AppText variant="section" role="heading" numberOfLines={3} style={styles.title}>
              {title}
            </AppText>
            <IconButton icon={X} label="Close" variant="plain" onPress={onClose} />
          </View>
          <ScrollView
            {...overflowProps}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.body}
          >
            {children}
          </ScrollView>
          {footer && <View style={[styles.footer, hasOverflow && styles.divided]}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    scrim: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'flex-end',
      backgroundColor: colors.scrim,
    },
    centred: { justifyContent: 'center' },
    backdrop: { position: 'absolute', inset: 0 },
    panel: {
      width: '100%',
      maxHeight: '94%',
      borderTopLeftRadius: radii.hero,
      borderTopRightRadius: radii.hero,
      backgroundColor: colors.card,
    },
    floating: { maxWidth: 520, borderRadius: radii.hero, paddingBottom: spacing.md },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: spacing.page,
      paddingRight: spacing.sm,
      paddingTop: spacing.sm,
    },
    title: { flex: 1, marginVertical: spacing.sm },
    body: { gap: spacing.md, paddingHorizontal: spacing.page, paddingVertical: spacing.xs },
    footer: {
      flexDirection: 'row',
      gap: 12,
      paddingHorizontal: spacing.page,
      paddingTop: spacing.md,
      borderTopWidth: 1,
      borderTopColor: colors.transparent,
    },
    divided: { borderTopColor: colors.border },
  });
