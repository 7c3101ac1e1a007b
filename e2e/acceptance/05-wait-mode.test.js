import { screen } from '@testing-library/react-native';
import { listHintedKeys, openPractice, playKey } from '../../dev/testing/practiceDriver';
import { press } from '../../dev/testing/renderApp';
import { createMelodyFile } from '../fixtures/songFiles';

const [C4, D4, E4, G4] = [60, 62, 64, 67];

test('check 5: wait mode holds at C4 through a D4, which is an extra, and advances on C4', async () => {
  const { advanceClock } = await openPractice(createMelodyFile([C4, E4, G4, E4, C4, E4, G4, C4]));
  expect(screen.getByRole('switch', { name: 'Wait mode' })).toBeChecked();
  await press('Play');

  await playKey(D4);
  await advanceClock(5000);
  expect(listHintedKeys()).toEqual(['C4']);
  expect(screen.getByText('Bar 1 of 2')).toBeOnTheScreen();

  await playKey(C4);
  expect(listHintedKeys()).toEqual(['E4']);

  await press('End take');
  expect(await screen.findByLabelText('Extra: 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Hit: 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Timing: —')).toBeOnTheScreen();
});
