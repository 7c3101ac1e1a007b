import { suggestTitle } from './suggestTitle';

test.each([
  ['wedding_waltz.mid', 'Wedding waltz'],
  ['Satie - Gymnopédie No. 1.MXL', 'Satie - Gymnopédie No. 1'],
])('%s suggests "%s"', (fileName, expectedTitle) => {
  expect(suggestTitle(fileName)).toBe(expectedTitle);
});
