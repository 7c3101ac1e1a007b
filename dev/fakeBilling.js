import moment from 'moment';
import { NO_ENTITLEMENT } from '../src/domain/progress/entitlement';
import { BillingError } from '../src/services/billing/BillingError';
import { createMemoryKeyValueStore } from './standIns/memoryKeyValueStore';

const RECEIPT_KEY = 'fakeBilling:receipt';
const PRODUCTS = [
  { id: 'fermata.plus.yearly', period: 'year', displayPrice: '£59.99' },
  { id: 'fermata.plus.monthly', period: 'month', displayPrice: '£7.99' },
];

/**
 * A `Billing` that charges nothing. `outcome` is `'success'`, `'cancel'`, `'networkError'` or
 * `'expired'`. The receipt outlives a reload if `keyValueStore` does.
 */
export function createFakeBilling({
  clock,
  keyValueStore = createMemoryKeyValueStore(),
  outcome = 'success',
}) {
  let currentOutcome = outcome;

  function checkNetwork() {
    if (currentOutcome === 'networkError') throw new BillingError('network');
  }

  async function getEntitlement() {
    checkNetwork();
    if (currentOutcome === 'expired') {
      const expiresAt = moment(clock.getDate()).subtract(1, 'day').toISOString();
      return { active: false, productId: PRODUCTS[0].id, expiresAt };
    }
    const [[, receipt]] = await keyValueStore.multiGet([RECEIPT_KEY]);
    if (!receipt) return NO_ENTITLEMENT;
    const { productId, expiresAt } = JSON.parse(receipt);
    return { active: moment(expiresAt).isAfter(clock.getDate()), productId, expiresAt };
  }

  async function purchase(productId) {
    checkNetwork();
    if (currentOutcome === 'cancel') throw new BillingError('cancelled');
    const { period } = PRODUCTS.find((product) => product.id === productId);
    const expiresAt = moment(clock.getDate()).add(1, period).toISOString();
    await keyValueStore.multiSet([[RECEIPT_KEY, JSON.stringify({ productId, expiresAt })]]);
    return getEntitlement();
  }

  return {
    async getProducts() {
      checkNetwork();
      return PRODUCTS;
    },
    purchase,
    restore: getEntitlement,
    getEntitlement,
    setOutcome(nextOutcome) {
      currentOutcome = nextOutcome;
    },
  };
}
