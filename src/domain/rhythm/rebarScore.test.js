import { rebarScore } from './rebarScore';

/** Quarter notes in 4/4 at 100 bpm. `barFields` has an entry for each bar. */
function createScore(barFields, playOrder = barFields.map((_, index) => index + 1)) {
  return {
    notes: Array.from({ length: 4 * barFields.length }, (_, id) => {
      return { id, pitch: 60, startBeat: id, durationBeats: 1, bar: Math.floor(id / 4) + 1 };
    }),
    barTable: barFields.map((fields, index) => {
      return { startBeat: 4 * index, durationBeats: 4, timeSig: '4/4', keyFifths: 0, ...fields };
    }),
    tempoMap: [{ startBeat: 0, bpm: 100 }],
    playOrder,
  };
}

const getLengths = ({ barTable }) => barTable.map((bar) => bar.durationBeats);
const getPlayedIds = ({ notes, playOrder }) =>
  playOrder.flatMap((bar) => notes.filter((note) => note.bar === bar).map((note) => note.id));

it('returns the same score when nothing is adjusted', () => {
  const score = createScore([{}]);
  expect(rebarScore(score, {})).toBe(score);
});

it('redraws the bar lines for a new meter', () => {
  const score = rebarScore(createScore([{}, {}, {}]), { timeSig: '3/4' });
  expect(getLengths(score)).toEqual([3, 3, 3, 3]);
  expect(score.notes[3]).toMatchObject({ startBeat: 3, bar: 2 });
});

it('starts with a pickup that is numbered 0', () => {
  const score = rebarScore(createScore([{}, {}]), { pickupBeats: 1 });
  expect(getLengths(score)).toEqual([1, 4, 4]);
  expect(score.barTable.map((bar) => bar.displayNumber)).toEqual([0, 1, 2]);
});

it('removes a pickup', () => {
  const score = rebarScore(createScore([{}, {}]), { pickupBeats: 1 });
  expect(getLengths(rebarScore(score, { pickupBeats: 0 }))).toEqual([4, 4, 4]);
});

it.each([
  [2, 4],
  [0.5, 1],
])('scales note values and tempo together by %d', (tempoFactor, barCount) => {
  const score = rebarScore(createScore([{}, {}]), { tempoFactor });
  expect(score.barTable).toHaveLength(barCount);
  expect(score.notes[1]).toMatchObject({ startBeat: tempoFactor, durationBeats: tempoFactor });
  expect(score.tempoMap[0].bpm).toBe(100 * tempoFactor);
});

it.each([{ timeSig: '3/4' }, { pickupBeats: 1.5 }, { tempoFactor: 0.5 }, { tempoFactor: 2 }])(
  'plays the same notes through repeats and endings with %j',
  (adjustments) => {
    const bars = [{}, { repeatStart: true }, { volta: [1], repeatEnd: true }, { volta: [2] }];
    const score = createScore(bars, [1, 2, 3, 2, 4]);
    expect(getPlayedIds(rebarScore(score, adjustments))).toEqual(getPlayedIds(score));
  }
);

it('carries key changes and source times to the new bars', () => {
  const score = createScore([{ sourceStartSec: 1 }, { sourceStartSec: 3, keyFifths: 2 }]);
  const { barTable } = rebarScore(score, { timeSig: '2/4' });
  expect(barTable.map((bar) => bar.sourceStartSec)).toEqual([1, 2, 3, 4]);
  expect(barTable.map((bar) => bar.keyFifths)).toEqual([0, 0, 2, 2]);
});
