import { screen } from '@testing-library/react-native';
import { createMemoryAdapters } from '../../dev/standIns/createMemoryAdapters';
import { listHintedKeys, openPractice, playKey } from '../../dev/testing/practiceDriver';
import { press } from '../../dev/testing/renderApp';
import { createMelodyFile } from '../fixtures/songFiles';

test('check 9: a denied microphone shows a banner and switches to the on-screen keyboard', async () => {
  const adapters = createMemoryAdapters();
  adapters.microphone.setGranted(false);
  await openPractice(
    createMelodyFile([60, 64, 67, 72]),
    {},
    { adapters, settings: { defaultInput: 'mic' } }
  );

  expect(await screen.findByText(/Microphone access is off/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Input: On-screen keyboard, ready')).toBeOnTheScreen();

  await press('Open settings');
  expect(adapters.systemSettings.openCount).toBe(1);

  await playKey(60);
  expect(listHintedKeys()).toEqual(['E4']);
});
