import { screen } from '@testing-library/react-native';
import { press, renderApp } from '../../dev/testing/renderApp';
import { createWaltzFile } from '../fixtures/songFiles';

async function attemptFourthImport() {
  const app = await renderApp();
  for (const name of ['One.mid', 'Two.mid', 'Three.mid']) {
    await app.importFile(createWaltzFile(name));
    await press('Back');
  }
  await app.pickFile(createWaltzFile('Four.mid'));
  await press('Create lesson');
  await screen.findByText('You’ve used your 3 free songs');
  const findFourthSong = () =>
    app.services.songs.store.getState().songs.find(({ title }) => title === 'Four');
  return { ...app, findFourthSong };
}

test('check 4: a fourth import opens the Paywall, and proceeds after a purchase', async () => {
  const { findFourthSong } = await attemptFourthImport();
  expect(findFourthSong()).toBeUndefined();

  await press('Subscribe');

  expect(await screen.findByRole('button', { name: 'Practise' })).toBeOnTheScreen();
  expect(findFourthSong().status).toBe('ready');
});

test('closing the Paywall imports nothing and keeps the chosen file', async () => {
  const { findFourthSong } = await attemptFourthImport();

  await press('Close');

  expect(await screen.findByRole('button', { name: 'Create lesson' })).toBeEnabled();
  expect(findFourthSong()).toBeUndefined();
});
