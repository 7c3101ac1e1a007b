import { StyleSheet, View } from 'react-native';
import { radii } from '../../constants/tokens';
import { useThemedStyles } from '../../contexts/PaletteContext';
import { useStore } from '../../hooks/useStore';
import AppText from '../AppText';

export default function CountIn({ session }) {
  const styles = useThemedStyles(createStyles);
  const countInNumber = useStore(session.store, (state) => state.countInNumber);
  if (countInNumber === null) return null;

  return (
    <View style={styles.overlay}>
      <View style={styles.disc}>
        <AppText variant="display" color="onAccent" aria-label={`Count-in ${countInNumber}`}>
          {countInNumber}
        </AppText>
      </View>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    overlay: {
      position: 'absolute',
      inset: 0,
      alignItems: 'center',
      justifyContent: 'center',
      pointerEvents: 'none',
    },
    disc: {
      width: 80,
      height: 80,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      backgroundColor: colors.accentFill,
      boxShadow: `0 0 28px ${colors.accentGlow}`,
    },
  });
