export const UNIT_10 = {
  title: 'Your first classic',
  summary: 'Learn the Minuet in G, from the first bar to the last.',
  warmUp: { songId: 'course-scale-warm-up', hands: 'both', loop: [1, 8] },
  lessons: [
    {
      songId: 'course-follow-me',
      title: 'Two tunes at once',
      goal: 'Let each hand play a tune of its own.',
      explanation:
        'In older music the left hand has a melody too. Here it starts by copying the right hand, one bar later. Learn each hand until you can hum it, then join them.',
      illustrations: ['staff'],
      illustratedBars: [2, 3],
      hands: 'both',
      waitMode: true,
    },
    {
      songId: 'course-cradle-song',
      title: 'Reaching an octave',
      goal: 'Open your hand from C to C.',
      explanation:
        'An octave spans eight white keys. Don’t stretch and hold: let go of the low note and let your arm carry finger 5 to the high one.',
      illustrations: ['staff'],
      illustratedBars: [9, 10],
      hands: 'both',
      waitMode: true,
    },
    {
      songId: 'course-minuet-the-tune',
      title: 'The opening tune',
      goal: 'Learn the first eight bars of the melody.',
      explanation:
        'Christian Petzold wrote this dance, and the Bach family copied it into their notebook in 1725. Start with finger 5 on D. In bar 3, move up so that finger 3 lands on E.',
      illustrations: ['staff'],
      illustratedBars: [1, 2],
      hands: 'both',
      waitMode: true,
    },
    {
      songId: 'course-minuet-first-half',
      title: 'The first half',
      goal: 'Add the real bass line.',
      explanation:
        'The tune comes twice, and ends differently the second time. The left hand jumps an octave in bars 8, 15 and 16, so loop those bars first.',
      illustrations: ['staff'],
      illustratedBars: [7, 8],
      hands: 'both',
      waitMode: true,
    },
    {
      songId: 'course-minuet-second-half',
      title: 'The second half',
      goal: 'Follow the music into a new key and home again.',
      explanation:
        'Start high, with finger 5 on B. The C sharps take the music to D major for a few bars, and C natural brings it home to G.',
      illustrations: ['staff'],
      illustratedBars: [4, 5],
      hands: 'both',
      waitMode: true,
    },
    {
      songId: 'classic-minuet-in-g',
      title: 'The whole minuet',
      goal: 'Perform a complete classic.',
      explanation:
        'Join the two halves and play each one twice, as the repeat signs ask. Choose a tempo at which you never have to stop. Then pick your next classic from the Library.',
      illustrations: ['staff'],
      illustratedBars: [1, 2],
      hands: 'both',
      waitMode: false,
    },
  ],
};
