import { flushPromises, launchProgressServices } from '../../../dev/testing/launchProgressServices';
import { billing as productionBilling } from '../../adapters/billing';
import { NO_ENTITLEMENT } from '../../domain/progress/entitlement';

const PRODUCT_ID = 'fermata.plus.monthly';
const isActive = ({ entitlement }) => entitlement.store.getState().active;

async function launchSubscribed() {
  const services = await launchProgressServices();
  await services.entitlement.purchase(PRODUCT_ID);
  return services;
}

describe('purchase', () => {
  it.each([
    ['success', 'active', true],
    ['cancel', 'cancelled', false],
    ['networkError', 'network', false],
    ['expired', 'expired', false],
  ])('with the outcome "%s" resolves to "%s"', async (outcome, expectedResult, expectedActive) => {
    const services = await launchProgressServices();
    services.adapters.billing.setOutcome(outcome);

    expect(await services.entitlement.purchase(PRODUCT_ID)).toBe(expectedResult);
    expect(isActive(services)).toBe(expectedActive);
  });

  it('is never granted by the production adapter', async () => {
    const services = await launchProgressServices({ billing: productionBilling });

    expect(await services.entitlement.getProducts()).toEqual([]);
    expect(await services.entitlement.purchase(PRODUCT_ID)).toBe('unavailable');
    expect(await services.entitlement.restore()).toBe('unavailable');
    expect(isActive(services)).toBe(false);
  });

  it('is not undone by a late response to an earlier query', async () => {
    const services = await launchProgressServices();
    const { billing, appState } = services.adapters;
    let resolveQuery;
    billing.getEntitlement = () => new Promise((resolve) => (resolveQuery = resolve));
    appState.emit(true);

    await services.entitlement.purchase(PRODUCT_ID);
    resolveQuery(NO_ENTITLEMENT);
    await flushPromises();

    expect(isActive(services)).toBe(true);
  });
});

describe('restore', () => {
  it('finds nothing before any purchase', async () => {
    const { entitlement } = await launchProgressServices();

    expect(await entitlement.restore()).toBe('none');
  });

  it('finds a purchase made on another device', async () => {
    const { entitlement, adapters } = await launchProgressServices();
    await adapters.billing.purchase(PRODUCT_ID);

    expect(await entitlement.restore()).toBe('active');
  });
});

describe('at launch', () => {
  it('uses the cached entitlement while the store is unreachable', async () => {
    const { adapters } = await launchSubscribed();
    adapters.billing.setOutcome('networkError');

    expect(isActive(await launchProgressServices(adapters))).toBe(true);
  });

  it('ends a cached entitlement at its expiry while the store is unreachable', async () => {
    const { adapters } = await launchSubscribed();
    adapters.billing.setOutcome('networkError');
    adapters.clock.setDate(new Date(2027, 1, 13));

    expect(isActive(await launchProgressServices(adapters))).toBe(false);
  });

  it('ends an entitlement that the store reports as expired', async () => {
    const { adapters } = await launchSubscribed();
    adapters.billing.setOutcome('expired');

    expect(isActive(await launchProgressServices(adapters))).toBe(false);
  });
});
