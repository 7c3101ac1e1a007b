import { useServices } from '../contexts/ServicesContext';
import { canImportSong } from '../domain/progress/entitlement';
import { useRequireSubscription } from './useRequireSubscription';

/** Returns a function that resolves to whether an import is allowed. At the limit it opens the Paywall. */
export function useImportAllowance() {
  const { songs, entitlement } = useServices();
  const requireSubscription = useRequireSubscription();

  return async function requestImportAllowance() {
    const isAllowed = canImportSong(songs.store.getState().songs, entitlement.store.getState());
    return isAllowed || requireSubscription('import');
  };
}
