import { StyleSheet } from 'react-native';
import { useThemedStyles } from '../../contexts/PaletteContext';
import FallingNotesIllustration from '../FallingNotesIllustration';
import HeroCard from '../HeroCard';

export default function IllustrationCard(illustrationProps) {
  const styles = useThemedStyles(createStyles);

  return (
    <HeroCard style={styles.card}>
      <FallingNotesIllustration {...illustrationProps} />
    </HeroCard>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    // The outline separates the white keys from a light background.
    card: { padding: 0, overflow: 'hidden', boxShadow: `0 0 0 1px ${colors.track}` },
  });
