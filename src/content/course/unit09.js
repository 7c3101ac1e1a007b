export const UNIT_9 = {
  title: 'Flowing accompaniments',
  summary: 'Turn chords into patterns that move.',
  warmUp: { songId: 'course-scale-warm-up', hands: 'both', loop: [1, 8] },
  lessons: [
    {
      songId: 'course-lavenders-blue',
      title: 'Broken chords',
      goal: 'Play a chord one note at a time.',
      explanation:
        'These are your C, F and G7 chords, spread across the bar from bottom to top. Keep your hand in the shape of the whole chord.',
      illustrations: ['staff'],
      illustratedBars: [1, 2],
      hands: 'both',
      waitMode: true,
    },
    {
      songId: 'course-little-waltz',
      title: 'Waltz bass',
      goal: 'Play “oom-pah-pah” with your left hand.',
      explanation:
        'Play the lowest note of the chord on beat one, and the other two notes together on beats two and three. Lean on the first beat and keep the others light.',
      illustrations: ['staff'],
      illustratedBars: [1, 2],
      hands: 'both',
      waitMode: true,
    },
    {
      songId: 'course-music-box',
      title: 'Alberti bass',
      goal: 'Keep a rocking pattern under the tune.',
      explanation:
        'The pattern is bottom, top, middle, top. Mozart used it all the time. Let your wrist rock gently from side to side, as if you were turning a door handle.',
      illustrations: ['staff'],
      illustratedBars: [1, 2],
      hands: 'both',
      waitMode: true,
    },
    {
      songId: 'course-walking-home',
      title: 'Walking bass',
      goal: 'Give the left hand the moving line.',
      explanation:
        'Now the hands swap jobs. The left walks on every beat while the right adds chords. In bar 5 both hands move up to F.',
      illustrations: ['staff'],
      illustratedBars: [1, 2],
      illustratedHand: 'L',
      hands: 'both',
      waitMode: false,
    },
    {
      songId: 'course-greensleeves',
      title: 'Moving the whole hand',
      goal: 'Carry one chord shape to new places.',
      explanation:
        'The left hand keeps one shape and moves it down the keyboard: A, G, F and then E. Look at the next bottom note before you leave the last one.',
      illustrations: ['staff'],
      illustratedBars: [3, 4],
      hands: 'both',
      waitMode: true,
    },
  ],
};
