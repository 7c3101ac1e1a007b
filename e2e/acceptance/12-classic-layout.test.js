import { screen } from '@testing-library/react-native';
import { layOutScore } from '../../dev/testing/layOutScore';
import { openTab, press, renderApp } from '../../dev/testing/renderApp';
import { createWaltzFile } from '../fixtures/songFiles';

test('check 12: after Classic is chosen in Settings, Practice reopens on the score', async () => {
  const { importFile, navigate } = await renderApp();
  const songId = await importFile(createWaltzFile());
  await press('Practise');
  expect(await screen.findByTestId('falling-notes')).toBeOnTheScreen();
  await press('End take');
  await press('Back');

  await openTab('Settings');
  await press('Classic', 'radio');
  await navigate('SongDetail', { songId });
  await press('Practise');

  await layOutScore('practice-score', 750, 200);
  expect(screen.getByRole('button', { name: 'Score, bar 1' })).toBeOnTheScreen();
  expect(screen.queryByTestId('falling-notes')).toBeNull();
});
