import { screen } from '@testing-library/react-native';
import { openPractice, playKey } from '../../dev/testing/practiceDriver';
import { openTab, press, renderApp } from '../../dev/testing/renderApp';
import { createMelodyFile } from '../../e2e/fixtures/songFiles';
import { createTake } from '../../e2e/fixtures/takes';

const PITCHES = [60, 64, 67, 72, 71, 67, 62, 60];

async function playMelody(beforeEnd) {
  const app = await openPractice(createMelodyFile(PITCHES));
  for (const pitch of PITCHES) await playKey(pitch);
  beforeEnd?.(app);
  await app.advanceClock(1000);
  await screen.findByLabelText('Accuracy 100%');
  return app;
}

test('a good take in wait mode leads to playing in time', async () => {
  await playMelody();
  expect(screen.getByText('Play in time, with wait mode off')).toBeOnTheScreen();
  await press('Play in time');
  expect(await screen.findByRole('switch', { name: 'Wait mode' })).not.toBeChecked();
});

test('a good part of an unfinished lesson leads to the whole piece', async () => {
  const { navigationRef } = await renderApp();
  await press('Start lesson');
  await press('Play the piece');
  await screen.findByLabelText('End take');
  await playKey(60);
  await press('End take');

  await press('Play it all');

  await screen.findByLabelText('End take');
  expect(navigationRef.getCurrentRoute().params).toMatchObject({ waitMode: true, loop: null });
});

test('a warm-up is not labelled with a level', async () => {
  await renderApp();
  await openTab('Course');
  await press('Warm-up');
  await screen.findByLabelText('End take');
  await playKey(60);
  await press('End take');

  await screen.findByLabelText('Accuracy 100%');
  expect(screen.queryByText(/· Pro/)).toBeNull();
});

test('a take without a note event points to the input', async () => {
  const { advanceClock } = await openPractice(createMelodyFile(PITCHES), { waitMode: false });
  await press('Play');
  await advanceClock(10000);

  expect(await screen.findByText('We didn’t hear any notes')).toBeOnTheScreen();
});

test('a tap on a bar loops it', async () => {
  await playMelody();
  await press('Loop bar 2, 100%');
  expect(await screen.findByLabelText('Loop: bar 2')).toBeOnTheScreen();
});

describe('a take of nine bars with a weak pickup', () => {
  async function openResult() {
    const { navigate } = await renderApp();
    const perBarAccuracy = [0, 40, 70, 85, 90, 66, 80, 100, 95];
    const take = createTake({
      songId: 'classic-fur-elise',
      level: 'easy',
      perBarAccuracy,
      missReasons: {},
    });
    await navigate('TakeResult', { take, requiredHands: 'both', isSaved: true });
  }

  test('names the pickup in its tip', async () => {
    await openResult();
    expect(await screen.findByText('Loop the pickup and bar 1')).toBeOnTheScreen();
  });

  test('loops two bars on a tap, because one column is too narrow to tap', async () => {
    await openResult();
    await press('Loop bars 1–2, 40% and 70%');
    expect(await screen.findByLabelText('Loop: bars 1–2')).toBeOnTheScreen();
  });
});

test('a take is still shown if its song cannot be read', async () => {
  await playMelody(({ services }) =>
    jest.spyOn(services.songs, 'loadLesson').mockRejectedValue(new Error('Reading failed'))
  );
  expect(await screen.findByText(/no advice on this take/)).toBeOnTheScreen();
});

test('Done returns to the song, which shows its bars across takes', async () => {
  await playMelody();
  await press('Done');
  await press(/^Pro/, 'radio');
  expect(await screen.findByLabelText('Loop bar 1, 100%')).toBeOnTheScreen();
});

test('a take that could not be saved is shown, and can be saved again', async () => {
  const { services, songId } = await playMelody(({ adapters }) =>
    jest.spyOn(adapters.keyValueStore, 'multiSet').mockRejectedValue(new Error('Disk is full'))
  );
  expect(screen.getByText(/couldn’t save this take/)).toBeOnTheScreen();
  jest.restoreAllMocks();
  await press('Try again');
  expect(await services.takes.listTakes(songId)).toHaveLength(1);
});
