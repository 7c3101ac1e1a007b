import { z } from 'zod';
import { applyExpiry } from '../../domain/progress/entitlement';
import { createRecordStore } from '../storage/createRecordStore';

const ENTITLEMENT_FORMAT = {
  version: 1,
  schema: z.object({
    active: z.boolean().default(false),
    productId: z.string().nullable().default(null),
    expiresAt: z.string().nullable().default(null),
  }),
};

/** The cached subscription. `store` is the Entitlement: `{active, productId, expiresAt}`. */
export function createEntitlement({ records, toasts, clock, appState, billing }) {
  const record = createRecordStore({ records, toasts }, 'entitlement', ENTITLEMENT_FORMAT);
  let transactionCount = 0;
  let unsubscribe = null;
  let isDisposed = false;

  const saveEntitlement = (entitlement) => record.update(applyExpiry(entitlement, clock.getDate()));

  /** Queries the store. Without a response the cached entitlement is valid until it expires. */
  async function refresh() {
    record.store.setState((cached) => applyExpiry(cached, clock.getDate()));
    const countAtStart = transactionCount;
    const entitlement = await billing.getEntitlement().catch(() => null);
    const isStale = isDisposed || transactionCount !== countAtStart;
    if (entitlement && !isStale) await saveEntitlement(entitlement);
  }

  async function load() {
    await record.load();
    unsubscribe = appState.subscribe((isActive) => isActive && refresh());
    // Not awaited: launch does not wait for the network.
    refresh();
  }

  /**
   * Resolves to `'active'`, `'expired'` or `'none'`, or to a failure: a BillingError's code, or
   * `'failed'` for any other error.
   */
  async function runTransaction(requestEntitlement) {
    try {
      const entitlement = await requestEntitlement();
      transactionCount += 1;
      await saveEntitlement(entitlement);
    } catch (error) {
      return error.code ?? 'failed';
    }
    const { active, productId } = record.store.getState();
    if (active) return 'active';
    return productId ? 'expired' : 'none';
  }

  return {
    store: record.store,
    load,
    getProducts: () => billing.getProducts(),
    purchase: (productId) => runTransaction(() => billing.purchase(productId)),
    restore: () => runTransaction(() => billing.restore()),
    dispose() {
      isDisposed = true;
      unsubscribe?.();
    },
  };
}
