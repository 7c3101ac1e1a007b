import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../components/AppText';
import Banner from '../components/Banner';
import Button from '../components/Button';
import IconButton from '../components/IconButton';
import BenefitsCard from '../components/paywall/BenefitsCard';
import { describeBillingResult, formatPrice } from '../components/paywall/billingMessages';
import PlanPicker from '../components/paywall/PlanPicker';
import { useProducts } from '../components/paywall/useProducts';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import { spacing } from '../constants/tokens';
import { useServices } from '../contexts/ServicesContext';

export default function PaywallScreen({ navigation, route }) {
  const { entitlement, toasts } = useServices();
  const { status, products, reload } = useProducts();
  const [chosenProduct, setChosenProduct] = useState(null);
  const [pendingAction, setPendingAction] = useState(null);
  const [notice, setNotice] = useState(null);
  const selectedProduct = chosenProduct ?? products[0];

  async function runAction(action, startTransaction) {
    setNotice(null);
    setPendingAction(action);
    const result = await startTransaction();
    setPendingAction(null);
    const { tone, message } = describeBillingResult(result);
    if (result !== 'active') {
      setNotice({ tone, message });
      return;
    }
    toasts.show(message, { tone });
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen
      isCentredOnTablet
      header={
        <ScreenHeader>
          <IconButton icon={X} label="Close" onPress={() => navigation.goBack()} />
        </ScreenHeader>
      }
      footer={
        <View style={styles.actions}>
          {notice && <Banner {...notice} style={styles.notice} />}
          {selectedProduct && (
            <AppText variant="secondary" align="center" style={styles.notice}>
              {formatPrice(selectedProduct)}. Cancel at any time.
            </AppText>
          )}
          {selectedProduct && (
            <Button
              title="Subscribe"
              isBusy={pendingAction === 'purchase'}
              disabled={pendingAction === 'restore'}
              onPress={() => runAction('purchase', () => entitlement.purchase(selectedProduct.id))}
            />
          )}
          {status === 'ready' && !selectedProduct && (
            <Button title="Carry on for free" onPress={() => navigation.goBack()} />
          )}
          <Button
            title="Restore purchases"
            variant="text"
            isCompact
            isBusy={pendingAction === 'restore'}
            disabled={pendingAction === 'purchase'}
            onPress={() => runAction('restore', entitlement.restore)}
          />
        </View>
      }
    >
      <BenefitsCard reason={route.params?.reason} />
      <PlanPicker
        status={status}
        products={products}
        selectedProduct={selectedProduct}
        onSelect={setChosenProduct}
        onRetry={reload}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flex: 1, gap: spacing.xs },
  notice: { marginBottom: spacing.sm },
});
