import { act, screen } from '@testing-library/react-native';
import { openTab, press, renderApp } from '../../dev/testing/renderApp';
import { createWaltzFile } from '../fixtures/songFiles';
import { createTake } from '../fixtures/takes';

test('check 11: a deleted song leaves the Library, and its takes leave the history', async () => {
  const { adapters, services, importFile } = await renderApp();
  const songId = await importFile(createWaltzFile());
  await act(() => services.takes.saveTake(createTake({ songId })));
  const { navigate } = await renderApp({ adapters });
  await navigate('Achievements');
  expect(await screen.findByText('Evening waltz')).toBeOnTheScreen();
  await press('Back');

  await openTab('Library');
  await press('Delete Evening waltz');
  await press('Delete song');

  expect(await screen.findByText('Import your first song')).toBeOnTheScreen();
  await navigate('Achievements');
  expect(screen.queryByText('Evening waltz')).toBeNull();
});
