import * as fc from 'fast-check';

import { runSteps } from '../steps';
import { buildScore } from './buildScore';
import {
  addPickup,
  BALLAD,
  BARCAROLLE,
  FIVE_BEAT_DANCE,
  MARCH,
  performPiece,
  sequencePiece,
  WALTZ,
} from './fixtures/pieces';

const toScore = (performance, adjustments) => runSteps(buildScore(performance, adjustments));
const createMeters = (timeSig) => ({ meters: [{ startBeat: 0, timeSig }] });
const createRun = (count, beats) =>
  Array.from({ length: count }, (_, index) => [60 + (index % 5), index * beats, beats]);
const transpose = (piece, semitones) =>
  piece.map(([pitch, ...span]) => [pitch + semitones, ...span]);

/** Returns the notes of `score` in the order and form of the piece that was played. */
function toPiece({ notes }) {
  return [...notes]
    .sort((left, right) => left.id - right.id)
    .map((note) => [note.pitch, note.startBeat, note.durationBeats]);
}

describe('a sequenced file', () => {
  it('keeps its meter, key and tempo', () => {
    const keys = [{ startBeat: 0, keyFifths: 3, keyMode: 'minor' }];
    const score = toScore(sequencePiece(WALTZ, { ...createMeters('6/4'), keys }));
    expect(score.barTable[0]).toMatchObject({ timeSig: '6/4', keyFifths: 3 });
    expect(score).toMatchObject({ keyMode: 'minor', tempoMap: [{ startBeat: 0, bpm: 120 }] });
  });

  it('starts bar 5 at a meter change after four bars of 6/8', () => {
    const meters = [
      { startBeat: 0, timeSig: '6/8' },
      { startBeat: 12, timeSig: '4/4' },
    ];
    const { barTable } = toScore(sequencePiece(createRun(16, 1), { meters }));
    expect(barTable[4]).toMatchObject({ startBeat: 12, timeSig: '4/4', displayNumber: 5 });
  });

  it('writes slightly detached notes at their full value', () => {
    expect(toPiece(toScore(sequencePiece(MARCH, createMeters('4/4'), 0.85)))).toEqual(MARCH);
  });

  it('keeps a written rest', () => {
    const piece = [
      [60, 0, 0.5],
      [62, 1, 0.5],
      [64, 2, 2],
    ];
    expect(toPiece(toScore(sequencePiece(piece)))).toEqual(piece);
  });

  it('keeps triplets', () => {
    const { notes } = toScore(sequencePiece(createRun(3, 1 / 3)));
    expect(notes.map((note) => note.startBeat)).toEqual([0, 0.333333, 0.666667]);
  });

  it('makes a pickup of a late entry after a count-in', () => {
    const piece = addPickup(WALTZ).map(([pitch, beat, length]) => [pitch, beat + 5, length]);
    const { barTable } = toScore(sequencePiece(piece, createMeters('3/4')));
    expect(barTable[0]).toMatchObject({ durationBeats: 1, displayNumber: 0, sourceStartSec: 2.5 });
  });

  it('reads one short opening meter as a pickup', () => {
    const meters = [
      { startBeat: 0, timeSig: '1/4' },
      { startBeat: 1, timeSig: '3/4' },
    ];
    const { barTable } = toScore(sequencePiece(addPickup(WALTZ), { meters }));
    expect(barTable[0]).toMatchObject({ durationBeats: 1, timeSig: '3/4' });
  });

  it('finds a pickup that starts at tick 0', () => {
    const { barTable } = toScore(sequencePiece(addPickup(WALTZ), createMeters('3/4')));
    expect(barTable[0].durationBeats).toBe(1);
  });

  it('gets a meter where it declares none', () => {
    expect(toScore(sequencePiece(WALTZ)).barTable[0].timeSig).toBe('3/4');
  });

  it('gets its real key where it declares the default of C major', () => {
    const keys = [{ startBeat: 0, keyFifths: 0, keyMode: null }];
    expect(toScore(sequencePiece(transpose(WALTZ, 3), { keys })).barTable[0].keyFifths).toBe(-3);
  });

  it('gets one practice tempo in place of sequenced rubato', () => {
    const tempoMap = createRun(48, 1).map(([, startBeat]) => ({
      startBeat,
      bpm: 120 + (startBeat % 2) / 100,
    }));
    expect(toScore(sequencePiece(WALTZ, { tempoMap })).tempoMap).toEqual([
      { startBeat: 0, bpm: 120 },
    ]);
  });
});

describe('a live performance', () => {
  it.each([
    ['3/4', WALTZ, 112],
    ['4/4', MARCH, 96],
    ['6/8', BARCAROLLE, 90],
  ])('in %s is written as it was composed', (timeSig, piece, bpm) => {
    const score = toScore(performPiece(piece, bpm));
    expect(score.barTable.map((bar) => bar.timeSig)).toEqual(Array(16).fill(timeSig));
    expect(toPiece(score)).toEqual(piece);
  });

  it.each([4, 16])('is followed to the end of %d verses', (verseCount) => {
    const piece = Array.from({ length: verseCount }, (_, verse) =>
      WALTZ.map(([pitch, beat, length]) => [pitch, beat + 48 * verse, length])
    ).flat();
    expect(toPiece(toScore(performPiece(piece, 112)))).toEqual(piece);
  });

  it('writes a detached accompaniment without rests', () => {
    const piece = WALTZ.map(([pitch, beat, length]) => [pitch, beat, pitch < 70 ? 0.5 : length]);
    expect(toPiece(toScore(performPiece(piece, 112)))).toEqual(WALTZ);
  });

  it('writes a rolled chord as one chord', () => {
    const performance = performPiece(WALTZ, 112);
    performance.notes[2].onsetSec += 0.1;
    expect(toPiece(toScore(performance))).toEqual(WALTZ);
  });

  it('gets a pickup', () => {
    const { barTable } = toScore(performPiece(addPickup(WALTZ), 112));
    expect(barTable[0]).toMatchObject({ durationBeats: 1, displayNumber: 0 });
  });

  it('gets a key', () => {
    const score = toScore(performPiece(transpose(WALTZ, 2), 112));
    expect([score.barTable[0].keyFifths, score.keyMode]).toEqual([2, 'major']);
  });

  it('gets one steady tempo', () => {
    const score = toScore(performPiece(WALTZ, 112));
    expect(score.tempoMap).toHaveLength(1);
    expect(Math.abs(score.tempoMap[0].bpm - 112)).toBeLessThan(6);
  });

  it('is tracked although its file declares a grid', () => {
    const { grid } = sequencePiece([], createMeters('4/4'));
    expect(toScore({ ...performPiece(WALTZ, 103), grid }).barTable[0].timeSig).toBe('3/4');
  });

  it('gets a meter for each movement', () => {
    const waltz = performPiece(WALTZ, 112);
    const march = performPiece(MARCH, 96).notes.map((note) => ({
      ...note,
      onsetSec: note.onsetSec + 30,
    }));
    const { barTable } = toScore({ ...waltz, notes: [...waltz.notes, ...march] });
    expect(barTable.map((bar) => bar.timeSig)).toEqual([
      ...Array(16).fill('3/4'),
      ...Array(16).fill('4/4'),
    ]);
  });

  it('follows a meter that the user chooses', () => {
    const { barTable } = toScore(performPiece(MARCH, 96), { timeSig: '2/4' });
    expect(barTable.map((bar) => bar.timeSig)).toEqual(Array(32).fill('2/4'));
  });

  it('follows a chosen meter of five beats', () => {
    const { barTable } = toScore(performPiece(FIVE_BEAT_DANCE, 112), { timeSig: '5/4' });
    expect(barTable.map((bar) => bar.durationBeats)).toEqual(Array(16).fill(5));
  });

  it('keeps its bar lines where the melody is syncopated', () => {
    expect(toPiece(toScore(performPiece(BALLAD, 84))).map(([, beat]) => beat)).toEqual(
      BALLAD.map(([, beat]) => beat)
    );
  });

  it('ends a pedalled melody note at the next one', () => {
    const piece = MARCH.map(([pitch, beat, length]) => [
      pitch,
      beat,
      pitch > 70 ? 4 - (beat % 4) : length,
    ]);
    expect(toPiece(toScore(performPiece(piece, 96)))[3]).toEqual(MARCH[3]);
  });

  it('keeps a melody note that is held over a neighbouring accompaniment', () => {
    const piece = WALTZ.map(([pitch, beat, length]) =>
      length === 2 ? [57, beat, 3] : [pitch, beat, length]
    );
    expect(toPiece(toScore(performPiece(piece, 112)))[5]).toEqual([57, 0, 3]);
  });
});

describe('any performance', () => {
  const arbitraryNote = fc.record({
    pitch: fc.integer({ min: 21, max: 108 }),
    gapMs: fc.oneof(fc.nat(60), fc.nat(900), fc.nat(900), fc.constantFrom(0, 250, 5000, 90000)),
    durationMs: fc.integer({ min: 1, max: 6000 }),
    velocity: fc.integer({ min: 1, max: 127 }),
  });
  const arbitraryAdjustments = fc.record(
    {
      timeSig: fc.constantFrom('2/2', '3/4', '5/4', '7/8', '12/8'),
      pickupBeats: fc.constantFrom(0, 0.5, 1),
      tempoFactor: fc.constantFrom(0.5, 2),
    },
    { requiredKeys: [] }
  );

  function toNotes(randomNotes) {
    let onsetSec = 0;
    return randomNotes.map(({ pitch, gapMs, durationMs, velocity }) => {
      onsetSec += gapMs / 1000;
      return { pitch, onsetSec, durationSec: durationMs / 1000, velocity, partId: 'p' };
    });
  }

  it('keeps every note, inside contiguous bars', () => {
    const property = fc.property(
      fc.array(arbitraryNote, { minLength: 1, maxLength: 150, size: 'max' }).map(toNotes),
      fc.constantFrom(undefined, sequencePiece([]).grid),
      arbitraryAdjustments,
      (sourceNotes, grid, adjustments) => {
        const { notes, barTable, tempoMap } = toScore({ notes: sourceNotes, grid }, adjustments);
        const getEndBeat = (span) => span.startBeat + span.durationBeats;
        const isInItsBar = (note) =>
          note.startBeat >= barTable[note.bar - 1].startBeat - 1e-4 &&
          note.startBeat < getEndBeat(barTable[note.bar - 1]);
        const isContiguous = (bar, index) =>
          Math.abs(bar.startBeat - (index > 0 ? getEndBeat(barTable[index - 1]) : 0)) < 1e-4;
        expect(new Set(notes.map((note) => note.id)).size).toBe(sourceNotes.length);
        expect(notes.filter((note) => !(note.durationBeats > 0 && isInItsBar(note)))).toEqual([]);
        expect(barTable.filter((bar, index) => !isContiguous(bar, index))).toEqual([]);
        expect(barTable.filter((bar) => !(bar.sourceStartSec >= 0))).toEqual([]);
        expect(tempoMap[0].startBeat).toBe(0);
        expect(tempoMap.filter(({ bpm }) => !(bpm > 0))).toEqual([]);
      }
    );
    fc.assert(property, { seed: 1, numRuns: 80 });
  });

  it('fails with too_long if sparse notes span days', () => {
    const sparseNotes = Array(9000).fill({
      pitch: 60,
      gapMs: 29000,
      durationMs: 29000,
      velocity: 64,
    });
    expect(() => toScore({ notes: toNotes(sparseNotes) })).toThrow(
      expect.objectContaining({ errorCode: 'too_long' })
    );
  });

  it('fails with no_notes if it is empty', () => {
    expect(() => toScore({ notes: [] })).toThrow(
      expect.objectContaining({ errorCode: 'no_notes' })
    );
  });
});
