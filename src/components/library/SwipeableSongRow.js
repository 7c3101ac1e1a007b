import Trash from 'lucide-react-native/icons/trash-2';
import { memo, useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { radii, spacing } from '../../constants/tokens';
import { useTheme, useThemedStyles } from '../../contexts/PaletteContext';
import AppText from '../AppText';
import Touchable from '../Touchable';
import SongRow from './SongRow';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

/** An imported song's row. A swipe to the left reveals Delete. */
export default memo(function SwipeableSongRow({ song, onPress, onDelete }) {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const [isOpen, setIsOpen] = useState(false);
  // Stable, so that the render at the start of a drag does not rebuild the gesture.
  const handleDragStart = useCallback(() => setIsOpen(true), []);
  const handleClose = useCallback(() => setIsOpen(false), []);

  function renderDeleteAction(progress, translation, swipeable) {
    function handleDelete() {
      swipeable.close();
      onDelete(song);
    }
    return (
      <Touchable label={`Delete ${song.title}`} onPress={handleDelete} style={styles.action}>
        {isOpen && (
          <>
            <Trash size={20} color={colors.danger} />
            <AppText variant="caption" color="danger">
              Delete
            </AppText>
          </>
        )}
      </Touchable>
    );
  }

  return (
    <Swipeable
      overshootRight={false}
      renderRightActions={renderDeleteAction}
      onSwipeableOpenStartDrag={handleDragStart}
      onSwipeableClose={handleClose}
      childrenContainerStyle={styles.row}
    >
      <SongRow
        song={song}
        onPress={() => !isOpen && onPress(song)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={() => onDelete(song)}
      />
    </Swipeable>
  );
});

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
