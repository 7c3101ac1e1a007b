import { fireEvent, screen } from '@testing-library/react-native';
import { openPractice } from '../../dev/testing/practiceDriver';
import { press } from '../../dev/testing/renderApp';
import { createWaltzFile } from '../fixtures/songFiles';

// Three beats at 60% of 120 bpm.
const BAR_DURATION_MS = 2500;
const MARGIN_MS = 10;

test('check 6: A = bar 3 and B = bar 4 at 60% repeats only those bars, at 60% of the bpm', async () => {
  const { advanceClock } = await openPractice(createWaltzFile());
  await press('Wait mode', 'switch');
  await press('Loop');
  await press('Bar 3');
  await press('Bar 4');
  await press('Tempo 100%');
  fireEvent(screen.getByTestId('tempo-slider'), 'slidingComplete', 60);
  expect(screen.getByText('72 bpm')).toBeOnTheScreen();
  await press('Play');

  // The count-in is one bar, after a delay of 400 ms.
  await advanceClock(400 + BAR_DURATION_MS + MARGIN_MS);
  for (const bar of [3, 4, 3, 4, 3]) {
    expect(screen.getByText(`Bar ${bar} of 8`)).toBeOnTheScreen();
    await advanceClock(BAR_DURATION_MS - 2 * MARGIN_MS);
    expect(screen.getByText(`Bar ${bar} of 8`)).toBeOnTheScreen();
    await advanceClock(2 * MARGIN_MS);
  }
});
