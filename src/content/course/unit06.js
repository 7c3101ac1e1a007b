export const UNIT_6 = {
  title: 'First chords',
  summary: 'Accompany songs with three-note chords.',
  warmUp: { songId: 'course-chord-warm-up', hands: 'both', loop: [1, 4] },
  lessons: [
    {
      songId: 'course-bagpipes',
      title: 'Two notes at once',
      goal: 'Sound fingers 5 and 1 exactly together.',
      explanation:
        'C and G are five notes apart, which is called a fifth. Set the shape of your left hand first, then drop from the wrist so that both keys go down as one.',
      illustrations: ['hand', 'keyboard'],
      illustratedBars: [1, 1],
      illustratedHand: 'L',
      hands: 'both',
      waitMode: true,
    },
    {
      songId: 'course-morning-fanfare',
      title: 'The C chord',
      goal: 'Play C, E and G as one sound.',
      explanation:
        'Add finger 3 to the fifth and you have the chord of C major. Keep fingers 2 and 4 relaxed, just above their keys, and play the chord more softly than the tune.',
      illustrations: ['keyboard'],
      illustratedBars: [1, 1],
      illustratedHand: 'L',
      hands: 'both',
      waitMode: true,
    },
    {
      songId: 'course-skip-to-my-lou',
      title: 'The G7 chord',
      goal: 'Change between C and G7.',
      explanation:
        'Leave your thumb on G. Slide finger 5 down to B and play F with finger 2. This is G7, a restless chord that leads back to C.',
      illustrations: ['keyboard'],
      illustratedBars: [3, 3],
      illustratedHand: 'L',
      hands: 'both',
      waitMode: true,
    },
    {
      songId: 'course-twinkle-twinkle',
      title: 'The F chord',
      goal: 'Change between C, F and G7.',
      explanation:
        'Leave finger 5 on C. Play F with finger 2 and move your thumb up to A. With these three chords you can accompany hundreds of songs.',
      illustrations: ['staff'],
      illustratedBars: [1, 2],
      illustratedHand: 'L',
      hands: 'both',
      waitMode: true,
    },
    {
      songId: 'course-night-watch',
      title: 'Minor chords',
      goal: 'Hear and play the darker sound of A minor.',
      explanation:
        'Move both hands to A, and use the shapes you already know. A, C and E make a minor chord, because the middle note is a little closer to the bottom one.',
      illustrations: ['keyboard'],
      illustratedBars: [1, 1],
      illustratedHand: 'L',
      hands: 'both',
      waitMode: true,
    },
    {
      songId: 'course-oh-susanna',
      title: 'Chords in time',
      goal: 'Change chords without breaking the beat.',
      explanation:
        'Let go of each chord a moment early, and shape the next one in the air. Nobody hears the small gap, but everybody hears a late chord.',
      illustrations: ['staff'],
      illustratedBars: [7, 9],
      illustratedHand: 'L',
      hands: 'both',
      waitMode: false,
    },
  ],
};
