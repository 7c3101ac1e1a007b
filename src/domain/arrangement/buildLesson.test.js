import * as fc from 'fast-check';
import { arrange, createScore } from '../../../dev/testing/writtenScore';
import { compareNotes } from '../music/notes';
import { runSteps } from '../steps';
import { buildLesson } from './buildLesson';
import { MAX_REACH_SEMITONES } from './fingering/keyGeometry';
import { groupByOnset } from './onsetGroups';
import { summariseLesson } from './summariseLesson';

const WALTZ = createScore({
  timeSig: '3/4',
  right: 'E5:1 D5 C5 G4+B4 A4 B4 C5:3',
  left: 'C3:1 E3+G3+C4 E3+G3+C4 G2 D3+G3+B3 D3+G3+B3 C3:3',
});

test('describes the song', () => {
  expect(arrange(WALTZ).song).toMatchObject({
    title: 'Study',
    bars: 3,
    bpm: 100,
    timeSig: '3/4',
    keySig: 'C major',
  });
});

test('resolves the play order of a score that has none', () => {
  const barTable = WALTZ.barTable.map((bar, index) => ({ ...bar, repeatEnd: index === 1 }));
  expect(arrange({ ...WALTZ, barTable, playOrder: [] }).song.playOrder).toEqual([1, 2, 1, 2, 3]);
});

describe('silent bars at the end', () => {
  const score = createScore({ right: 'C4:4 D4 E4 F4' });
  const firstBarOnly = { ...score, notes: score.notes.slice(0, 1) };

  test('are removed', () => {
    expect(arrange(firstBarOnly).song).toMatchObject({ bars: 1, playOrder: [1] });
  });

  test('are kept up to a repeat sign', () => {
    const barTable = score.barTable.map((bar, index) => ({ ...bar, repeatEnd: index === 1 }));
    const { song } = arrange({ ...firstBarOnly, barTable, playOrder: [] });
    expect(song.playOrder).toEqual([1, 2, 1, 2]);
  });
});

test('keeps the longer note of a unison', () => {
  const { pro } = arrange(createScore({ right: ['C4:1', 'C4:4'] }));
  expect(pro).toMatchObject([{ pitch: 60, durationBeats: 4 }]);
});

test('arranges a performance, and keeps where each note is in it', () => {
  const notes = WALTZ.notes.map(({ pitch, startBeat, durationBeats, partId }) => ({
    pitch,
    partId,
    onsetSec: 1 + startBeat * 0.6,
    durationSec: durationBeats * 0.55,
    velocity: 70,
  }));
  const { pro } = arrange({ kind: 'performance', parts: WALTZ.parts, notes });
  expect(pro.map(({ hand, sourceOnsetSec }) => [hand, sourceOnsetSec])).toEqual(
    WALTZ.notes.map(({ hand }, index) => [hand, notes[index].onsetSec])
  );
});

test('fails with no_notes for a source without notes', () => {
  expect(() => arrange({ ...WALTZ, notes: [] })).toThrow(
    expect.objectContaining({ errorCode: 'no_notes' })
  );
});

describe('a summary', () => {
  const summary = summariseLesson(runSteps(buildLesson(WALTZ)));

  test('has the first six melody pitches', () => {
    expect(summary.coverPitches).toEqual([76, 74, 72, 71, 69, 71]);
  });

  test('counts the notes of each level', () => {
    expect(summary.levels.pro.noteCount).toBe(WALTZ.notes.length);
  });

  test('leaves out the bars', () => {
    expect(summary).not.toHaveProperty('barTable');
  });
});

describe('for any score', () => {
  const chordArbitrary = fc.record({
    hand: fc.constantFrom('L', 'R', undefined),
    lowPitch: fc.integer({ min: 21, max: 90 }),
    intervals: fc.uniqueArray(fc.integer({ min: 0, max: 16 }), { minLength: 1, maxLength: 5 }),
    startBeat: fc.integer({ min: 0, max: 31 }).map((quavers) => quavers / 2),
    durationBeats: fc.constantFrom(0.25, 0.5, 1, 2, 5),
  });
  const scoreArbitrary = fc
    .record({
      chords: fc.array(chordArbitrary, { minLength: 1, maxLength: 40, size: 'max' }),
      timeSig: fc.constantFrom('4/4', '3/4', '6/8', '5/4', '2/2'),
      pickupBeats: fc.constantFrom(0, 1),
    })
    .map(({ chords, ...fields }) => {
      const notes = chords.flatMap(({ lowPitch, intervals, ...note }) =>
        intervals.map((interval) => ({ ...note, pitch: lowPitch + interval }))
      );
      return createScore({ notes, ...fields });
    });

  function checkScores(check) {
    const property = fc.property(scoreArbitrary, (score) => check(arrange(score), score));
    fc.assert(property, { seed: 20270110, numRuns: 40 });
  }

  /** Lists each hand's chords, with the notes in order from the thumb's side. */
  function listChords(notes) {
    const getChords = (hand) => groupByOnset(notes.filter((note) => note.hand === hand));
    return [...getChords('R'), ...getChords('L').map((chord) => chord.reverse())];
  }

  function listPlayableChords({ easy, medium, pro }) {
    return [easy, medium, pro].flatMap(listChords).filter((chord) => chord.length <= 5);
  }

  function isWithinReach(chord, fingers) {
    return chord.every((note, high) =>
      chord
        .slice(0, high)
        .every(
          (other, low) =>
            Math.abs(note.pitch - other.pitch) <= MAX_REACH_SEMITONES[fingers[low]][fingers[high]]
        )
    );
  }

  function canBeReached(chord, fingers = []) {
    if (fingers.length === chord.length) return isWithinReach(chord, fingers);
    return [1, 2, 3, 4, 5]
      .filter((finger) => fingers.every((other) => other < finger))
      .some((finger) => canBeReached(chord, [...fingers, finger]));
  }

  test('no chord has crossed fingers, or one finger on two keys', () => {
    checkScores((levels) => {
      for (const chord of listPlayableChords(levels)) {
        const fingers = chord.map((note) => note.finger);
        expect(fingers).toEqual([1, 2, 3, 4, 5].filter((finger) => fingers.includes(finger)));
      }
    });
  });

  test('no chord is fingered beyond reach where a reachable choice exists', () => {
    checkScores((levels) => {
      for (const chord of listPlayableChords(levels).filter((each) => canBeReached(each))) {
        expect(
          isWithinReach(
            chord,
            chord.map((note) => note.finger)
          )
        ).toBe(true);
      }
    });
  });

  test('no Easy or Medium chord has over two notes or spans over an octave', () => {
    checkScores(({ easy, medium }) => {
      for (const chord of [easy, medium].flatMap(listChords)) {
        expect(chord.length).toBeLessThanOrEqual(2);
        expect(Math.abs(chord[chord.length - 1].pitch - chord[0].pitch)).toBeLessThanOrEqual(12);
      }
    });
  });

  test('note counts and difficulties never fall from Easy to Pro', () => {
    checkScores(({ easy, medium, pro, difficulties }) => {
      for (const values of [[easy.length, medium.length, pro.length], difficulties]) {
        expect(values[0]).toBeGreaterThanOrEqual(1);
        expect(values).toEqual([...values].sort((left, right) => left - right));
      }
    });
  });

  test('every level is sorted, with unique ids and positive durations', () => {
    checkScores(({ easy, medium, pro }) => {
      for (const notes of [easy, medium, pro]) {
        expect(
          notes.every((note, index) => !index || compareNotes(notes[index - 1], note) < 0)
        ).toBe(true);
        expect(new Set(notes.map((note) => note.id)).size).toBe(notes.length);
        expect(notes.every((note) => note.durationBeats > 0)).toBe(true);
      }
    });
  });

  const listProgress = (score) => [
    ...buildLesson(score, { adjustments: { transposeSemitones: 1 } }),
  ];

  test('progress never falls', () => {
    checkScores((_, score) => {
      const values = [0, ...listProgress(score), 1];
      expect(values.every((value, index) => !index || value > values[index - 1] - 1e-9)).toBe(true);
    });
  });

  test('the source is left unchanged', () => {
    checkScores((_, score) => {
      const sourceJson = JSON.stringify(score);
      listProgress(score);
      expect(JSON.stringify(score)).toBe(sourceJson);
    });
  });
});
