import { selectExpectedPitches } from './expectedPitches';

describe('selectExpectedPitches', () => {
  it('selects the timed notes around the audio that the detector is judging', () => {
    const notes = [800, 870, 1030, 1100].map((timeMs, index) => ({ pitch: 60 + index, timeMs }));

    expect(selectExpectedPitches(notes, 1000, 1100)).toEqual([61, 62]);
  });

  it('selects the awaited chord and not the one after it', () => {
    const notes = [
      { pitch: 60, timeMs: null },
      { pitch: 62, timeMs: null, isNext: true },
    ];

    expect(selectExpectedPitches(notes, 1000, 1100)).toEqual([60]);
  });
});
