import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useServices } from '../contexts/ServicesContext';

/**
 * Returns `requireSubscription(reason)`, where `reason` is `'import'` or `'course'`. It opens the
 * Paywall for a free user, and resolves to whether they are subscribed once this screen is back.
 */
export function useRequireSubscription() {
  const navigation = useNavigation();
  const { entitlement } = useServices();

  return useCallback(
    async (reason) => {
      const isSubscribed = () => entitlement.store.getState().active;
      if (isSubscribed()) return true;
      await new Promise((resolve) => {
        const unsubscribe = navigation.addListener('focus', () => {
          unsubscribe();
          resolve();
        });
        navigation.navigate('Paywall', { reason });
      });
      return isSubscribed();
    },
    [navigation, entitlement]
  );
}
