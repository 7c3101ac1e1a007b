import Store from 'lucide-react-native/icons/store';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/tokens';
import { FREE_UNIT_COUNT } from '../../domain/progress/course';
import { FREE_SONG_LIMIT } from '../../domain/progress/entitlement';
import { useLayout } from '../../hooks/useLayout';
import AppText from '../AppText';
import Banner from '../Banner';
import LoadingState from '../LoadingState';
import OptionCard from '../OptionCard';
import { describeBillingResult, formatPrice } from './billingMessages';

const PLAN_NAMES = { year: 'Yearly', month: 'Monthly' };

/** The products to choose from, or why there are none. */
export default function PlanPicker({ status, products, selectedProduct, onSelect, onRetry }) {
  // Side by side, no plan is outside the viewport of a small phone.
  const isRow = useLayout().fontScale <= 1.2;
  if (status === 'loading')
    return <LoadingState message="Getting prices…" style={styles.loading} />;
  if (status === 'failed') {
    return (
      <Banner
        icon={WifiOff}
        {...describeBillingResult('network')}
        action={{ label: 'Try again', onPress: onRetry }}
      />
    );
  }
  if (products.length === 0) {
    return (
      <Banner
        icon={Store}
        title="Purchases are not available yet"
        message={`For now, enjoy units 1–${FREE_UNIT_COUNT}, every classic and ${FREE_SONG_LIMIT} songs of your own. Delete a song to make room for another.`}
      />
    );
  }

  return (
    <View style={styles.picker}>
      <View role="radiogroup" aria-label="Plan" style={isRow ? styles.row : styles.picker}>
        {products.map((product) => (
          <OptionCard
            key={product.id}
            title={PLAN_NAMES[product.period]}
            detail={formatPrice(product)}
            isSelected={product === selectedProduct}
            onPress={() => onSelect(product)}
            style={isRow && styles.plan}
          />
        ))}
      </View>
      <AppText variant="secondary" align="center">
        Renews until you cancel in your store account. Your songs stay yours if it ends.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  loading: { flexGrow: 0 },
  picker: { gap: 12 },
  row: { flexDirection: 'row', gap: spacing.sm },
  plan: { flex: 1, gap: spacing.xs, padding: 12 },
});
