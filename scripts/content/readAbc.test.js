import { packScore, unpackScore } from '../../src/content/packedScore';
import { fillFingerPositions } from './fillFingerPositions';
import { readAbc, readAbcTunes } from './readAbc';

function createTune(body, { key = 'C', staves = '{R}' } = {}) {
  return `X:1\nT:Test\nM:2/4\nL:1/4\nQ:3/8=60\n%%score ${staves}\nK:${key}\nV:R\n${body}\n`;
}

const readTune = (body, options) => readAbc(createTune(body, options));
const listField = ({ notes }, field) => notes.map((note) => note[field]);

describe('readAbc', () => {
  it('converts the tempo to quarter notes a minute', () => {
    expect(readTune('C2 | [Q:1/4=50] C2 |]').tempoMap).toEqual([
      { startBeat: 0, bpm: 90 },
      { startBeat: 2, bpm: 50 },
    ]);
  });

  it('applies the key signature, and an accidental until the bar line in its octave', () => {
    const score = readTune('F/=F/ F/f/ | F2 |]', { key: 'G' });

    expect(listField(score, 'pitch')).toEqual([66, 65, 65, 78, 66]);
  });

  it('reads a minor key', () => {
    const { keyMode, barTable } = readTune('B2 |]', { key: 'Gm' });

    expect([keyMode, barTable[0].keyFifths]).toEqual(['minor', -2]);
  });

  it('follows a change of key and meter', () => {
    const { barTable } = readTune('C2 | [K:D][M:3/4] C3 |]', { key: 'F' });

    expect(barTable[1]).toMatchObject({ keyFifths: 2, timeSig: '3/4', durationBeats: 3 });
  });

  it('merges a tie over a bar line and keeps its accidental', () => {
    expect(readTune('z ^F- | F G |]').notes).toMatchObject([
      { pitch: 66, startBeat: 1, durationBeats: 2, bar: 1 },
      { pitch: 67 },
    ]);
  });

  it('ties one note of a chord', () => {
    expect(listField(readTune('[C-E] [CG] |]'), 'durationBeats')).toEqual([2, 1, 1]);
  });

  it('scales a triplet', () => {
    expect(listField(readTune('(3C/D/E/ F |]'), 'startBeat')).toEqual([0, 1 / 3, 2 / 3, 1]);
  });

  it('numbers a pickup 0 and counts its real length', () => {
    expect(readTune('C/ | D2 |]').barTable).toMatchObject([
      { displayNumber: 0, durationBeats: 0.5 },
      { displayNumber: 1, startBeat: 0.5 },
    ]);
  });

  it('resolves repeats and endings', () => {
    expect(readTune('C2 |: D2 |1 E2 | F2 :|2 G2 || A2 |]').playOrder).toEqual([
      1, 2, 3, 4, 2, 5, 6,
    ]);
  });

  it('resolves da capo al fine', () => {
    expect(readTune('!fine!C2 || !D.C.!D2 |]').playOrder).toEqual([1, 2, 1]);
  });

  it('attaches grace notes to their note', () => {
    expect(readTune('{^d}e2 |]').notes).toMatchObject([{ pitch: 76, graceNotes: [{ pitch: 75 }] }]);
  });

  it('gives a chord its fingers from the bottom up', () => {
    expect(listField(readTune('!1!!5![GC]2 |]'), 'finger')).toEqual([1, 5]);
  });

  it('takes hand and voice from the staff, however the lines are wrapped', () => {
    const score = readTune('e2 |\nf2 |]\nV:A\nX | c2 |]\nV:L clef=bass\nC,2 | Z |]', {
      staves: '{(R A) | L}',
    });

    expect(score.notes.map(({ pitch, hand, voice }) => [pitch, hand, voice])).toEqual([
      [48, 'L', 1],
      [76, 'R', 1],
      [72, 'R', 2],
      [77, 'R', 1],
    ]);
  });

  it('names the bar in which the voices differ in length', () => {
    expect(() => readTune('C2 | C2 |]\nV:L\nC,2 | C, |]', { staves: '{R | L}' })).toThrow(
      'Invalid ABC tune "Test": voices have different lengths in bar 2'
    );
  });

  it('reads every tune of a file', () => {
    expect(readAbcTunes(`${createTune('C2 |]')}\n${createTune('D2 |]')}`)).toHaveLength(2);
  });

  it('gives a Score that survives packing', () => {
    const score = readTune('!2!{B}(3C/D/_E/ [FA] |]');

    expect(unpackScore(packScore(score))).toEqual(score);
  });
});

describe('fillFingerPositions', () => {
  it('stays in position until the next printed finger', () => {
    const score = fillFingerPositions(readTune('!1!C/D/ E/!1!F/ | G c |]'));

    expect(listField(score, 'finger')).toEqual([1, 2, 3, 1, 2, 5]);
  });

  it('counts down for the left hand', () => {
    const score = readTune('Z |]\nV:L\n!5!C, _E, |]', { staves: '{R | L}' });

    expect(listField(fillFingerPositions(score), 'finger')).toEqual([5, 3]);
  });

  it('rejects a note outside the position', () => {
    expect(() => fillFingerPositions(readTune('!1!C A |]'))).toThrow('pitch 69 is outside');
  });
});
