import Check from 'lucide-react-native/icons/check';
import ChevronsDown from 'lucide-react-native/icons/chevrons-down';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import Minus from 'lucide-react-native/icons/minus';
import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii } from '../../constants/tokens';
import { useTheme } from '../../contexts/PaletteContext';
import AppText from '../AppText';

const APPEARANCES = {
  hit: { icon: Check, color: 'success', title: null },
  early: { icon: ChevronsUp, color: 'accentText', title: 'Early' },
  late: { icon: ChevronsDown, color: 'accentText', title: 'Late' },
  wrongKey: { icon: X, color: 'danger', title: 'Wrong key' },
  missed: { icon: Minus, color: 'danger', title: 'Missed' },
};

/** Why a note counted or did not. Each result has its own shape. */
function ResultPill({ result, hasTitle }) {
  const { colors } = useTheme();
  const { icon: Icon, color, title } = APPEARANCES[result];

  return (
    <View style={[styles.pill, { backgroundColor: colors[color] }]}>
      <Icon size={14} strokeWidth={3.5} color={colors.background} />
      {hasTitle && (
        <AppText variant="caption" color="background" style={styles.title}>
          {title}
        </AppText>
      )}
    </View>
  );
}

export default memo(ResultPill);

const styles = StyleSheet.create({
  pill: { flexDirection: 'row', alignItems: 'center', padding: 4, borderRadius: radii.pill },
  title: { paddingLeft: 2, paddingRight: 4 },
});
