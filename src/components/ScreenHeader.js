import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { StyleSheet, View } from 'react-native';
import { sizes } from '../constants/tokens';
import AppText from './AppText';
import IconButton from './IconButton';

/** A back button (with `onBack`), an amber title, and `children` as actions on the right. */
export default function ScreenHeader({ title, overline, onBack, children }) {
  return (
    <View style={styles.header}>
      {onBack && <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />}
      <View style={styles.titles}>
        {overline ? <AppText variant="secondary">{overline}</AppText> : null}
        {title ? (
          <AppText
            variant={onBack ? 'heading' : 'title'}
            color="accentText"
            role="heading"
            numberOfLines={2}
          >
            {title}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: 12 },
  titles: { flex: 1 },
});
