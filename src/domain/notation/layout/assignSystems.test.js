import { createQuarterNoteLesson } from '../../../../dev/testing/notationFixtures';
import { createNotation } from '../model/createNotation';
import { assignSystems } from './assignSystems';

const { song, arrangement } = createQuarterNoteLesson(16);
const notation = createNotation(song, arrangement.notes);

function moveTo(previousSpecs, currentBar, upcomingBars) {
  return assignSystems(notation, previousSpecs, { currentBar, upcomingBars, width: 720 });
}

const listFirstBars = (specs) => specs.map((spec) => spec.bars[0]);
const opening = moveTo([], 1, [2, 3, 4, 5, 6]);

test('the first two systems open the piece', () => {
  expect(listFirstBars(opening)).toEqual([1, 5]);
});

test('the system being played stays while the other shows the next one', () => {
  expect(listFirstBars(moveTo(opening, 5, [6, 7, 8, 9]))).toEqual([9, 5]);
});

test('before a repeat the other system shows where it leads', () => {
  expect(moveTo(opening, 5, [6, 7, 8, 1, 2])).toEqual(opening);
});

test('a loop inside one system changes nothing', () => {
  expect(moveTo(opening, 3, [4, 3, 4, 3])).toEqual(opening);
});

test('no bar is on screen twice', () => {
  expect(moveTo([], 3, [4, 1, 2, 3]).map((spec) => spec.bars)).toEqual([
    [3, 4, 5, 6],
    [1, 2],
  ]);
});
