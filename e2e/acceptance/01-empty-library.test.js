import { screen } from '@testing-library/react-native';
import { openTab, press, renderApp } from '../../dev/testing/renderApp';

test('check 1: a fresh install’s Library shows the empty state with an Import button', async () => {
  await renderApp();

  await openTab('Library');
  expect(await screen.findByText('Import your first song')).toBeOnTheScreen();

  await press('Import');
  expect(await screen.findByRole('button', { name: 'Choose a file' })).toBeOnTheScreen();
});
