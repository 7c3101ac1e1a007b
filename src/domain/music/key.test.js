import { estimateKey } from './estimateKey';
import { getKeyAlter, getKeyName, spellPitch, transposeKeyFifths, transposeSpelling } from './key';
import { formatSpelling, getPitch, getPitchName } from './pitch';

const toNotes = (pitches) =>
  pitches.map((pitch, startBeat) => ({ pitch, startBeat, durationBeats: 1 }));

it.each([
  [1, 'major', 'G major'],
  [3, 'minor', 'F♯ minor'],
  [-7, null, 'C♭ major'],
])('names %i fifths in %s as %s', (keyFifths, keyMode, name) => {
  expect(getKeyName(keyFifths, keyMode)).toBe(name);
});

it('alters the steps of a key signature', () => {
  expect([...'FCG'].map((step) => getKeyAlter(step, 2))).toEqual([1, 1, 0]);
  expect([...'BEA'].map((step) => getKeyAlter(step, -2))).toEqual([-1, -1, 0]);
});

it.each([
  [70, -1, 'major', 'B♭4'],
  [63, 0, 'minor', 'D♯4'],
  [60, 4, 'minor', 'B♯3'],
  [67, 5, 'minor', 'F♯♯4'],
  [71, -6, 'major', 'C♭5'],
])('spells pitch %i in %i fifths %s as %s', (pitch, keyFifths, keyMode, name) => {
  expect(getPitchName(pitch, spellPitch(pitch, keyFifths, keyMode))).toBe(name);
});

it('spells every pitch class in every key without changing it', () => {
  for (let keyFifths = -7; keyFifths <= 7; keyFifths++) {
    for (let pitch = 60; pitch < 72; pitch++) {
      expect(getPitch(spellPitch(pitch, keyFifths, 'minor'), 4) % 12).toBe(pitch % 12);
    }
  }
});

it('transposes a key and a spelling together', () => {
  const fifthsShift = transposeKeyFifths(0, 1);
  expect(getKeyName(fifthsShift, 'major')).toBe('D♭ major');
  expect(formatSpelling(transposeSpelling({ step: 'F', alter: 1 }, fifthsShift))).toBe('G');
});

describe('estimateKey', () => {
  const minorTune = toNotes([62, 65, 69, 70, 69, 67, 65, 64, 61, 69, 62, 50]);

  it('finds a major key', () => {
    const tune = toNotes([64, 68, 71, 73, 71, 69, 68, 66, 63, 71, 64, 52]);
    expect(estimateKey(tune)).toEqual({ keyFifths: 4, keyMode: 'major' });
  });

  it('finds a minor key', () => {
    expect(estimateKey(minorTune)).toEqual({ keyFifths: -1, keyMode: 'minor' });
  });

  it('keeps a known signature', () => {
    expect(estimateKey(minorTune, 2).keyFifths).toBe(2);
  });
});
