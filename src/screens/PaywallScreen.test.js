import { screen } from '@testing-library/react-native';
import { createMemoryAdapters } from '../../dev/standIns/createMemoryAdapters';
import { press, renderApp } from '../../dev/testing/renderApp';
import { billing as productionBilling } from '../adapters/billing';

describe('Paywall', () => {
  it.each([
    ['cancel', /Purchase cancelled/],
    ['networkError', /couldn’t reach the store/],
    ['expired', /subscription has expired/],
  ])('stays open and explains the outcome "%s"', async (outcome, expectedMessage) => {
    const { adapters, navigate } = await renderApp();
    await navigate('Paywall');
    adapters.billing.setOutcome(outcome);

    await press('Subscribe');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeEnabled();
  });

  it('buys the chosen plan', async () => {
    const { services, navigate } = await renderApp();
    await navigate('Paywall');

    await press('Monthly', 'radio');
    await press('Subscribe');

    expect(services.entitlement.store.getState().productId).toBe('fermata.plus.monthly');
  });

  it('loads the prices again after a network error', async () => {
    const { adapters, navigate } = await renderApp();
    adapters.billing.setOutcome('networkError');
    await navigate('Paywall');
    adapters.billing.setOutcome('success');

    await press('Try again');

    expect(await screen.findByText('£59.99 a year')).toBeOnTheScreen();
  });

  it('says that purchases are not available yet in production', async () => {
    const adapters = createMemoryAdapters({ billing: productionBilling });
    const { navigate } = await renderApp({ adapters });
    await navigate('Paywall');

    expect(screen.getByText('Purchases are not available yet')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
  });
});
