/**
 * The `Billing` adapter. Every method may reject with a BillingError.
 *
 * @typedef {{active: boolean, productId: string|null, expiresAt: string|null}} Entitlement
 * @typedef {{id: string, period: 'month'|'year', displayPrice: string}} Product
 * @typedef {object} Billing
 * @property {() => Promise<Product[]>} getProducts
 * @property {(productId: string) => Promise<Entitlement>} purchase
 * @property {() => Promise<Entitlement>} restore
 * @property {() => Promise<Entitlement>} getEntitlement
 */

export class BillingError extends Error {
  /** @param {'cancelled'|'network'|'unavailable'} code */
  constructor(code) {
    super(`Billing request failed with code "${code}"`);
    this.name = 'BillingError';
    this.code = code;
  }
}
