export const UNIT_5 = {
  title: 'Rhythm',
  summary: 'Count rests, quavers, dots and new metres.',
  warmUp: { songId: 'course-two-hands-warm-up', hands: 'both', loop: [1, 8] },
  lessons: [
    {
      songId: 'course-mind-the-gap',
      title: 'Rests',
      goal: 'Count the silences as carefully as the notes.',
      explanation:
        'A rest is a measured silence. The squiggle lasts one beat, and the small block on the middle line lasts two. Lift your finger as the rest begins.',
      illustrations: ['staff'],
      illustratedBars: [1, 2],
      hands: 'both',
      waitMode: false,
    },
    {
      songId: 'course-cuckoo',
      title: 'Three in a bar',
      goal: 'Feel the swing of 3/4 time.',
      explanation:
        'The top number of the time signature says how many beats fill a bar. Count “ONE, two, three”. A minim with a dot lasts all three beats.',
      illustrations: ['staff'],
      illustratedBars: [1, 3],
      hands: 'both',
      waitMode: false,
    },
    {
      songId: 'course-brother-john',
      title: 'Quavers',
      goal: 'Fit two even notes into one beat.',
      explanation:
        'Quavers are joined by a beam and last half a beat each. Count “one and two and”. In bar 3 your hand moves up one key, so that finger 5 can reach A.',
      illustrations: ['staff'],
      illustratedBars: [5, 5],
      hands: 'both',
      waitMode: false,
    },
    {
      songId: 'course-london-bridge',
      title: 'Dotted rhythms',
      goal: 'Play a long note followed by a quick one.',
      explanation:
        'A dot makes a note half as long again. Hold the dotted crotchet through beat two, then play the quaver on the “and”, just before beat three.',
      illustrations: ['staff'],
      illustratedBars: [1, 2],
      hands: 'both',
      waitMode: false,
    },
    {
      songId: 'course-amazing-grace',
      title: 'Upbeats',
      goal: 'Come in just before the first full bar.',
      explanation:
        'This tune starts on the last beat of a bar, called an upbeat. Count “one, two” and play on “three”. Where a curved tie joins two notes, play the first and hold it through the second.',
      illustrations: ['staff'],
      illustratedBars: [1, 2],
      hands: 'both',
      waitMode: false,
    },
    {
      songId: 'course-row-your-boat',
      title: 'Six-eight time',
      goal: 'Feel two big beats, each split in three.',
      explanation:
        'In 6/8 the quavers come in groups of three. Count “ONE two three FOUR five six”. In bar 5, open your hand to reach the high C with finger 5.',
      illustrations: ['staff'],
      illustratedBars: [3, 4],
      hands: 'both',
      waitMode: false,
    },
  ],
};
