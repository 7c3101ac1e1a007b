import Trash from 'lucide-react-native/icons/trash-2';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { radii, spacing } from '../../constants/tokens';
import { useTheme, useThemedStyles } from '../../contexts/PaletteContext';
import AppText from '../AppText';
import Touchable from '../Touchable';
import SongRow from './SongRow';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

/** An imported song's row. A swipe to the left reveals Delete. */
export default function SwipeableSongRow({ song, onPress, onDelete }) {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const isOpenRef = useRef(false);

  function renderDeleteAction(progress, translation, swipeable) {
    function handleDelete() {
      swipeable.close();
      onDelete(song);
    }
    return (
      <Touchable label={`Delete ${song.title}`} onPress={handleDelete} style={styles.action}>
        <Trash size={20} color={colors.danger} />
        <AppText variant="caption" color="danger">
          Delete
        </AppText>
      </Touchable>
    );
  }

  return (
    <Swipeable
      overshootRight={false}
      renderRightActions={renderDeleteAction}
      onSwipeableOpenStartDrag={() => (isOpenRef.current = true)}
      onSwipeableClose={() => (isOpenRef.current = false)}
      childrenContainerStyle={styles.row}
    >
      <SongRow
        song={song}
        onPress={() => !isOpenRef.current && onPress(song)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={() => onDelete(song)}
      />
    </Swipeable>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    row: { backgroundColor: colors.background },
    action: {
      width: 76,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 2,
      marginVertical: spacing.sm,
      marginRight: spacing.page,
      borderRadius: radii.cover,
      backgroundColor: colors.dangerSurface,
    },
  });
