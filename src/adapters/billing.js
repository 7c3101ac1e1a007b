import { NO_ENTITLEMENT } from '../domain/progress/entitlement';
import { BillingError } from '../services/billing/BillingError';

async function rejectAsUnavailable() {
  throw new BillingError('unavailable');
}

/** `Billing` without a store behind it: nothing is on sale, and no entitlement is ever granted. */
export const billing = {
  getProducts: async () => [],
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  getEntitlement: async () => NO_ENTITLEMENT,
};
