import { act, screen } from '@testing-library/react-native';
import { playKey } from '../../dev/testing/practiceDriver';
import { openTab, press, renderApp } from '../../dev/testing/renderApp';

async function openFreePlay(settings) {
  const { adapters } = await renderApp({ settings });
  await openTab('Free Play');
  const listSampleNames = () => adapters.audioOutput.playbacks.map(({ sampleName }) => sampleName);
  return { adapters, listSampleNames };
}

test('a chord on the computer keyboard sounds, and is named', async () => {
  const { adapters, listSampleNames } = await openFreePlay();
  await act(async () => ['a', 'd', 'g'].forEach(adapters.hardwareKeys.press));
  expect(listSampleNames()).toEqual(['piano60', 'piano63', 'piano66']);
  expect(screen.getByTestId('held-notes')).toHaveTextContent('C · E · G');
});

test('the octave shift moves the keys and their computer labels', async () => {
  await openFreePlay();
  await press('Octave down');
  expect(screen.getByLabelText('C3 key')).toHaveTextContent('AC3');
});

test('sustain keeps a released note at full volume', async () => {
  const { adapters } = await openFreePlay();
  await press('Sustain', 'switch');
  await playKey(60);
  await act(() => new Promise((resolve) => setTimeout(resolve, 250)));
  expect(adapters.audioOutput.players.filter((player) => player.isPlaying)).toHaveLength(1);
});

test('the keys sound for a player whose input is the microphone', async () => {
  const { listSampleNames } = await openFreePlay({ defaultInput: 'mic' });
  await playKey(60);
  expect(listSampleNames()).toEqual(['piano60']);
});

test('another tab frees the players and lets the screen sleep', async () => {
  const { adapters } = await openFreePlay();
  await openTab('Library');
  expect(adapters.audioOutput.players.every((player) => player.isReleased)).toBe(true);
  expect(adapters.keepAwake.isActive()).toBe(false);
});
