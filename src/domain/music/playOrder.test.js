import { resolvePlayOrder } from './playOrder';

const PLAIN = {};
const START = { repeatStart: true };
const END = { repeatEnd: true };
const FIRST_ENDING = { volta: [1], repeatEnd: true };
const SECOND_ENDING = { volta: [2] };
const createMarked = (mark, bar) => ({ ...bar, marks: [mark] });

it.each([
  ['plays unmarked bars once', [PLAIN, PLAIN], [1, 2]],
  ['repeats from the start sign', [PLAIN, START, END, PLAIN], [1, 2, 3, 2, 3, 4]],
  [
    'repeats from the previous repeat where there is no start sign',
    [END, PLAIN, END],
    [1, 1, 2, 3, 2, 3],
  ],
  ['ignores a start sign that is never closed', [PLAIN, START, PLAIN], [1, 2, 3]],
  [
    'repeats an inner section on each pass of the outer one',
    [START, { ...START, ...END }, END],
    [1, 2, 2, 3, 1, 2, 2, 3],
  ],
  [
    'plays the endings of an outer section around an inner one',
    [START, { ...START, ...END }, PLAIN, FIRST_ENDING, SECOND_ENDING],
    [1, 2, 2, 3, 4, 1, 2, 2, 3, 5],
  ],
  [
    'does not return to an open start sign in another meter',
    [START, { ...START, ...END, timeSig: '3/4' }, { ...END, timeSig: '3/4' }],
    [1, 2, 2, 3, 3],
  ],
  ['plays each ending on its pass', [PLAIN, FIRST_ENDING, SECOND_ENDING, PLAIN], [1, 2, 1, 3, 4]],
  ['skips a lone first ending on the second pass', [PLAIN, FIRST_ENDING, PLAIN], [1, 2, 1, 3]],
  [
    'counts passes afresh in each section',
    [PLAIN, FIRST_ENDING, SECOND_ENDING, START, FIRST_ENDING, SECOND_ENDING],
    [1, 2, 1, 3, 4, 5, 4, 6],
  ],
  [
    'takes no repeat after a D.C. and stops at Fine',
    [createMarked('fine', END), createMarked('daCapo', END)],
    [1, 1, 2, 2, 1],
  ],
  [
    'takes the last ending after a D.C.',
    [PLAIN, FIRST_ENDING, createMarked('fine', SECOND_ENDING), createMarked('daCapo')],
    [1, 2, 1, 3, 4, 1, 3],
  ],
  [
    'takes the second ending after a D.C. in the first',
    [PLAIN, createMarked('daCapo', { volta: [1] }), SECOND_ENDING],
    [1, 2, 1, 3],
  ],
  [
    'leaves for the coda only after the D.S., and repeats inside the coda',
    [
      PLAIN,
      createMarked('segno'),
      createMarked('toCoda'),
      createMarked('dalSegno'),
      createMarked('coda', { ...START, ...END }),
    ],
    [1, 2, 3, 4, 2, 3, 5, 5],
  ],
  [
    'continues with the next movement after a Fine',
    [createMarked('fine'), createMarked('daCapo'), PLAIN],
    [1, 2, 1, 3],
  ],
  ['ignores a D.S. with no segno', [PLAIN, createMarked('dalSegno')], [1, 2]],
])('%s', (_, barTable, expectedOrder) => {
  expect(resolvePlayOrder(barTable)).toEqual(expectedOrder);
});
