import { failMethod, stallMethod } from '../support/injectFaults';

function createPricesScene(injectFault) {
  return {
    async run(preview) {
      await injectFault(preview, 'adapters.billing.getProducts');
      await preview.navigate('Paywall');
    },
  };
}

function createPurchaseScene(injectFault) {
  return {
    async run(preview) {
      await preview.navigate('Paywall', { reason: 'import' });
      await injectFault(preview, 'adapters.billing.purchase');
      await preview.press('Subscribe');
    },
  };
}

export const scenes = {
  paywall: { run: ({ navigate }) => navigate('Paywall', { reason: 'course' }) },
  'paywall-loading': createPricesScene(stallMethod),
  'paywall-offline': createPricesScene(failMethod),
  'paywall-purchasing': createPurchaseScene(stallMethod),
  'paywall-failed': createPurchaseScene(failMethod),
  'paywall-unavailable': {
    async run({ page, navigate }) {
      await page.evaluate(() => {
        globalThis.fermata.adapters.billing.getProducts = async () => [];
      });
      await navigate('Paywall');
    },
  },
};
