import { useEffect, useState } from 'react';
import { useServices } from '../../contexts/ServicesContext';

/** Loads the products. `status` is `'loading'`, `'ready'` or `'failed'`. */
export function useProducts() {
  const { entitlement } = useServices();
  const [state, setState] = useState({ status: 'loading', products: [] });
  const isLoading = state.status === 'loading';

  useEffect(() => {
    if (!isLoading) return;
    entitlement.getProducts().then(
      (products) => setState({ status: 'ready', products }),
      () => setState({ status: 'failed', products: [] })
    );
  }, [entitlement, isLoading]);

  return { ...state, reload: () => setState({ status: 'loading', products: [] }) };
}
