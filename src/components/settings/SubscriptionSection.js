import { useNavigation } from '@react-navigation/native';
import Crown from 'lucide-react-native/icons/crown';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import moment from 'moment';
import { useState } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { useStore } from '../../hooks/useStore';
import ListRow from '../ListRow';
import ListSection from '../ListSection';
import { describeBillingResult } from '../paywall/billingMessages';

function describeEntitlement({ active, expiresAt }) {
  if (!expiresAt) return active ? 'Active' : 'Unlimited imports and the full course';
  return `${active ? 'Active until' : 'Expired on'} ${moment(expiresAt).format('D MMMM YYYY')}`;
}

export default function SubscriptionSection() {
  const navigation = useNavigation();
  const { entitlement, toasts } = useServices();
  const subscription = useStore(entitlement.store);
  const [isRestoring, setIsRestoring] = useState(false);

  async function handleRestore() {
    setIsRestoring(true);
    const { message, tone } = describeBillingResult(await entitlement.restore());
    setIsRestoring(false);
    toasts.show(message, { tone });
  }

  return (
    <ListSection title="Subscription">
      <ListRow
        icon={Crown}
        title="Fermata Plus"
        detail={describeEntitlement(subscription)}
        onPress={subscription.active ? undefined : () => navigation.navigate('Paywall')}
      />
      <ListRow
        icon={RotateCcw}
        title="Restore purchases"
        detail={isRestoring ? 'Asking the store…' : undefined}
        isBusy={isRestoring}
        onPress={handleRestore}
      />
    </ListSection>
  );
}
