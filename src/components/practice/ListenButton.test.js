import { act, screen, waitFor } from '@testing-library/react-native';
import { press, renderApp } from '../../../dev/testing/renderApp';
import { createWaltzFile } from '../../../e2e/fixtures/songFiles';

test('Listen on Song Detail plays the mixed piece, and stops when the app is left', async () => {
  const { adapters, importFile } = await renderApp();
  const { players } = adapters.audioOutput;
  await importFile(createWaltzFile());

  await press('Listen');
  await waitFor(() =>
    expect(players.some((player) => player.bytes && player.isPlaying)).toBe(true)
  );

  await act(async () => adapters.appState.setActive(false));
  expect(screen.getByRole('button', { name: 'Listen' })).toBeOnTheScreen();
  await waitFor(() => expect(players.every((player) => player.isReleased)).toBe(true));
});
