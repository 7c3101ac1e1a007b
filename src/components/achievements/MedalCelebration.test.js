import { act, screen } from '@testing-library/react-native';
import { press, renderApp } from '../../../dev/testing/renderApp';
import { createTake } from '../../../e2e/fixtures/takes';

const SONG = { songId: 'classic-minuet-in-g', level: 'easy' };

const saveGoodTake = ({ takes }) =>
  act(() => takes.saveTake(createTake({ ...SONG, accuracy: 95 })));

test('the medals of one take share a card, which one press dismisses', async () => {
  const { services } = await renderApp();
  await saveGoodTake(services);

  await press('New medals: First take, 90% take. Dismiss');

  expect(screen.queryByLabelText(/^New medal/)).toBeNull();
});

test('a medal that Practice interrupts is not announced again', async () => {
  const { services, navigate } = await renderApp();
  await saveGoodTake(services);

  await navigate('Practice', SONG);
  await press('End take');

  await screen.findByRole('tab', { name: 'Home' });
  expect(screen.queryByLabelText(/^New medal/)).toBeNull();
});

test('a medal earned in Practice waits until it closes', async () => {
  const { services, navigate } = await renderApp();
  await navigate('Practice', SONG);
  await saveGoodTake(services);
  expect(screen.queryByLabelText(/^New medal/)).toBeNull();

  await press('End take');

  expect(await screen.findByLabelText(/^New medals/)).toBeOnTheScreen();
});
