import { act, screen } from '@testing-library/react-native';
import { openPractice, playKey } from '../../dev/testing/practiceDriver';
import { openTab, press, renderApp } from '../../dev/testing/renderApp';
import { createMelodyFile } from '../fixtures/songFiles';

const C4 = 60;
const SECONDS_PER_NOTE = 50;
const GOAL_NOTE_COUNT = (15 * 60) / SECONDS_PER_NOTE;

test('check 8: 15 minutes of practice meet the goal and take a streak of 2 to 3', async () => {
  const { adapters, services } = await renderApp();
  for (const day of [10, 11]) {
    adapters.clock.setDate(new Date(2027, 0, day, 18));
    await act(() => services.practiceTime.addSeconds(15 * 60));
  }
  adapters.clock.setDate(new Date(2027, 0, 12, 18));
  await renderApp({ adapters });
  expect(screen.getByRole('button', { name: 'Streak: 2 days' })).toBeOnTheScreen();
  expect(screen.getByLabelText('0 of 15 minutes today')).toBeOnTheScreen();

  const file = createMelodyFile(Array(32).fill(C4));
  const { advanceClock } = await openPractice(file, { waitMode: true }, { adapters });
  for (let noteIndex = 0; noteIndex < GOAL_NOTE_COUNT; noteIndex++) {
    await playKey(C4);
    await advanceClock(SECONDS_PER_NOTE * 1000);
  }
  await press('End take');
  await press('Done');
  await press('Back');

  expect(await screen.findByRole('button', { name: 'Streak: 3 days' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Today’s goal is met')).toBeOnTheScreen();
  await openTab('Course');
  expect(screen.getByText('Goal met. Play on if you like.')).toBeOnTheScreen();
});
