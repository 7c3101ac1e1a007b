// The fingerings that every method book teaches for scales and arpeggios. A cost search finds
// equally easy alternatives, but a learner should meet the ones that a teacher expects.

const MAJOR = [0, 2, 4, 5, 7, 9, 11];
const HARMONIC_MINOR = [0, 2, 3, 5, 7, 8, 11];
const MELODIC_MINOR = [0, 2, 3, 5, 7, 9, 11];
const MAJOR_TRIAD = [0, 4, 7];
const MINOR_TRIAD = [0, 3, 7];

// The finger of each degree in the middle of a run, for the tonics C, C♯ ... B.
// prettier-ignore
const MAJOR_SCALE_FINGERS = {
  R: '1231234 2312341 1231234 3123412 1231234 1234123 2341231 1231234 3412312 1231234 4123123 1231234',
  L: '1432132 3214321 1432132 3214321 1432132 1432132 4321321 1432132 3214321 1432132 3214321 1321432',
};
// prettier-ignore
const MINOR_SCALE_FINGERS = {
  R: '1231234 3412312 1231234 3123412 1231234 1234123 3412312 1231234 3412312 1231234 4123123 1231234',
  L: '1432132 3214321 1432132 2143213 1432132 1432132 4321321 1432132 3214321 1432132 2132143 1321432',
};
const MAJOR_ARPEGGIO_FINGERS = {
  R: '123 412 123 412 123 123 123 123 412 123 412 123',
  L: '142 214 132 214 132 142 132 142 214 132 321 132',
};
const MINOR_ARPEGGIO_FINGERS = {
  R: '123 412 123 123 123 123 412 123 412 123 231 123',
  L: '142 214 142 142 142 142 214 142 214 142 321 142',
};

/** Returns, for each tonic, the degree of each pitch class (-1 if none) and each degree's finger. */
function listPatterns(intervals, fingersByHand) {
  return Array.from({ length: 12 }, (_, tonic) => {
    const getFingers = (hand) => [...fingersByHand[hand].split(' ')[tonic]].map(Number);
    return {
      degrees: Array.from({ length: 12 }, (_, pitchClass) =>
        intervals.indexOf((pitchClass - tonic + 12) % 12)
      ),
      fingers: { R: getFingers('R'), L: getFingers('L') },
    };
  });
}

export const SCALE_PATTERNS = [
  ...listPatterns(MAJOR, MAJOR_SCALE_FINGERS),
  ...listPatterns(HARMONIC_MINOR, MINOR_SCALE_FINGERS),
  ...listPatterns(MELODIC_MINOR, MINOR_SCALE_FINGERS),
];

export const ARPEGGIO_PATTERNS = [
  ...listPatterns(MAJOR_TRIAD, MAJOR_ARPEGGIO_FINGERS),
  ...listPatterns(MINOR_TRIAD, MINOR_ARPEGGIO_FINGERS),
];
