import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createMemoryAdapters } from '../../dev/standIns/createMemoryAdapters';
import { createMemoryKeyValueStore } from '../../dev/standIns/memoryKeyValueStore';
import { listHintedKeys, openPractice, playKey } from '../../dev/testing/practiceDriver';
import { press, renderApp } from '../../dev/testing/renderApp';
import { createMelodyFile, createMidiFile, createWaltzFile } from '../../e2e/fixtures/songFiles';
import { KEYBOARD_GESTURE_ID } from '../hooks/useKeyTouches';

const PITCHES = [60, 64, 67, 72, 71, 67, 62, 60];
const MELODY = createMelodyFile(PITCHES);

function createChordFile(pitches) {
  const [leftHand, rightHand] = [
    pitches.filter((pitch) => pitch < 60),
    pitches.filter((pitch) => pitch >= 60),
  ].map((handPitches) =>
    [0, 1, 2, 3].flatMap((startBeat) => handPitches.map((pitch) => ({ pitch, startBeat })))
  );
  return createMidiFile({ name: 'Chords.mid', rightHand, leftHand });
}

async function playWrongKeys(pitches) {
  await openPractice(MELODY);
  await press('Play');
  for (const pitch of pitches) await playKey(pitch);
}

test('a first wrong key is marked, without a hint', async () => {
  await playWrongKeys([62]);
  expect(screen.getByText('Wrong key')).toBeOnTheScreen();
  expect(screen.queryByText('Play C')).toBeNull();
});

test('a second wrong key names the right one', async () => {
  await playWrongKeys([62, 65]);
  expect(screen.getByText('Play C')).toBeOnTheScreen();
});

test('after two wrong keys the note can be skipped', async () => {
  await playWrongKeys([62, 65]);
  await press('Skip note');
  expect(listHintedKeys()).toEqual(['E4']);
});

test('says that a note was late, and that another was missed', async () => {
  const { advanceClock } = await openPractice(MELODY, { waitMode: false });
  await playKey(60);
  await advanceClock(500 + 200);
  await playKey(64);
  expect(screen.getByText('Late')).toBeOnTheScreen();
  await advanceClock(700);
  expect(screen.getByText('Missed')).toBeOnTheScreen();
});

test('fingers on the keyboard play a chord, and a cancelled gesture releases it', async () => {
  const { services } = await openPractice(MELODY);
  const events = [];
  services.inputs.subscribe((event) => events.push(event.type));
  const { handlers } = getByGestureTestId(KEYBOARD_GESTURE_ID);
  const changedTouches = [100, 200, 300].map((x, id) => ({ id, x, y: 70 }));
  await act(async () => handlers.onTouchesDown({ changedTouches }));
  await act(async () => handlers.onTouchesCancelled({ changedTouches }));
  expect(events).toEqual(['noteOn', 'noteOn', 'noteOn', 'noteOff', 'noteOff', 'noteOff']);
});

test('the computer keyboard plays, and brings up its labels and octave controls', async () => {
  const { adapters } = await openPractice(MELODY);
  await act(async () => adapters.hardwareKeys.press('a'));
  expect(listHintedKeys()).toEqual(['E4']);
  expect(screen.getByLabelText('D4 key')).toHaveTextContent('S');
  await press('Octave up');
  expect(screen.getByLabelText('D5 key')).toHaveTextContent('S');
});

async function startTakeOnMidi() {
  const adapters = createMemoryAdapters();
  adapters.usbMidi.attach('Stage piano');
  await openPractice(MELODY, {}, { adapters, settings: { defaultInput: 'midi' } });
  await screen.findByLabelText('Input: MIDI keyboard, ready');
  await act(async () => adapters.usbMidi.sendBytes([0x90, 60, 80]));
  return adapters;
}

test('a MIDI note starts the take', async () => {
  await startTakeOnMidi();
  expect(screen.getByLabelText('Pause')).toBeOnTheScreen();
});

test('a MIDI disconnect pauses the take with a toast, and loses no note', async () => {
  const adapters = await startTakeOnMidi();
  await act(async () => adapters.usbMidi.detach('Stage piano'));
  expect(screen.getByText(/MIDI keyboard disconnected/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Play')).toBeOnTheScreen();
  await press('End take');
  expect(await screen.findByLabelText('Hit: 1')).toBeOnTheScreen();
});

test('on the microphone a chord of five notes shows as not scored', async () => {
  await openPractice(
    createChordFile([48, 55, 60, 64, 67]),
    {},
    { settings: { defaultInput: 'mic' } }
  );
  await screen.findByLabelText('Input: Microphone, ready');
  await press('Play');
  expect(screen.getByText('More than 4 notes at once: not scored')).toBeOnTheScreen();
  expect(listHintedKeys()).toEqual([]);
});

test('offers one hand at a time where both cannot fit on the screen', async () => {
  await openPractice(createChordFile([31, 88]));
  expect(screen.getByText(/Both hands don’t fit/)).toBeOnTheScreen();
  await press('Right hand');
  expect(listHintedKeys()).toEqual(['E6']);
});

test('leaving the app pauses the take', async () => {
  const { adapters } = await openPractice(MELODY);
  await playKey(60);
  await act(async () => adapters.appState.setActive(false));
  expect(screen.getByLabelText('Play')).toBeOnTheScreen();
  expect(screen.getByLabelText('See result')).toBeOnTheScreen();
});

test('keeps the screen awake until it closes', async () => {
  const { adapters } = await openPractice(MELODY);
  expect(adapters.keepAwake.isActive()).toBe(true);
  await press('End take');
  expect(adapters.keepAwake.isActive()).toBe(false);
});

test('saves no take without a scored note', async () => {
  const { services, songId } = await openPractice(MELODY);
  await press('End take');
  expect(await services.takes.listTakes(songId)).toEqual([]);
});

describe('after the process is killed in the background', () => {
  /** Plays two notes, leaves the app, runs `beforeKill`, and launches on a copy of the storage. */
  async function relaunch(beforeKill) {
    const { adapters, songId } = await openPractice(MELODY);
    for (const pitch of PITCHES.slice(0, 2)) await playKey(pitch);
    await act(async () => adapters.appState.setActive(false));
    await beforeKill?.();
    const keyValueStore = createMemoryKeyValueStore(new Map(adapters.keyValueStore.entries));
    const { services } = await renderApp({
      adapters: createMemoryAdapters({ keyValueStore, files: adapters.files }),
    });
    return services.takes.listTakes(songId);
  }

  test('the paused take is saved, and the user is told', async () => {
    expect(await relaunch()).toMatchObject([{ hits: 2, isComplete: false }]);
    expect(screen.getByText(/closed during your last take/)).toBeOnTheScreen();
  });

  test('a take that had ended is not saved twice', async () => {
    expect(await relaunch(() => press('End take'))).toHaveLength(1);
  });

  test('a take that was started again is not saved', async () => {
    expect(await relaunch(() => press('Start again'))).toEqual([]);
  });
});

test('Android’s back button closes an open panel before it ends the take', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const pressBack = () => act(async () => addListener.mock.lastCall[1]());
  await openPractice(MELODY);
  await press('Tempo 100%');

  await pressBack();
  expect(screen.queryByLabelText('Close tempo')).not.toBeOnTheScreen();
  expect(screen.getByLabelText('End take')).toBeOnTheScreen();
  await pressBack();
  expect(screen.queryByLabelText('End take')).not.toBeOnTheScreen();
});

test('saves the take, with the bar to resume at, if the screen is closed from outside', async () => {
  const { navigationRef, services, songId, advanceClock } = await openPractice(MELODY);
  for (const pitch of PITCHES.slice(0, 5)) await playKey(pitch);
  await act(async () => navigationRef.reset({ routes: [{ name: 'Tabs' }] }));
  await advanceClock(0);
  expect(services.takes.store.getState().summaries[songId]).toMatchObject({ resumeBar: 2 });
});

test('remembers the options of a song', async () => {
  const { navigate, songId } = await openPractice(createWaltzFile());
  await press('Left hand', 'radio');
  await press('Tempo 100%');
  await press('Slower');
  await press('End take');
  await navigate('Practice', { songId, level: 'easy' });
  expect(await screen.findByLabelText('Tempo 95%')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Left hand' })).toBeChecked();
});

test('a tap on a numbered bar goes there', async () => {
  await openPractice(MELODY);
  await press('Show bars');
  await press('Bar 2');
  expect(listHintedKeys()).toEqual(['B4']);
});
