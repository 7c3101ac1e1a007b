import { createCoreFixture } from '../../../dev/testing/createCoreFixture';
import { createTake } from '../../../e2e/fixtures/takes';

const songId = 'waltz';

async function saveTakes(...overridesList) {
  const fixture = await createCoreFixture();
  for (const overrides of overridesList) {
    await fixture.takes.saveTake(createTake({ songId, ...overrides }));
  }
  return (await createCoreFixture(fixture.adapters)).takes;
}

const getBest = (takes) => takes.store.getState().summaries[songId].best;

test('a take reads back after a restart, unscored bars included', async () => {
  const overrides = { perBarAccuracy: [null, 50, null, 0, null], meanTimingMs: null };
  const { resumeBar, practisedSec, ...expectedTake } = createTake(overrides);
  expect(await (await saveTakes(overrides)).listTakes(songId)).toMatchObject([expectedTake]);
});

test('the best score keeps its tempo and wait mode', async () => {
  const takes = await saveTakes({ accuracy: 90, tempoPct: 60, waitMode: true }, { accuracy: 70 });
  expect(getBest(takes).easy).toEqual({ accuracy: 90, tempoPct: 60, waitMode: true });
});

test.each([
  ['an incomplete take', { isComplete: false }],
  ['a one-hand take', { hands: 'R' }],
])('%s sets no best score', async (_, overrides) => {
  expect(getBest(await saveTakes(overrides))).toEqual({});
});

test('a limit returns the latest takes, across pages', async () => {
  const takes = await saveTakes(...Array.from({ length: 52 }, (_, hits) => ({ hits })));
  const latestTakes = await takes.listTakes(songId, { limit: 3 });
  expect(latestTakes.map((take) => take.hits)).toEqual([49, 50, 51]);
});
