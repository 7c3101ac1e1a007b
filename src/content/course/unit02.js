export const UNIT_2 = {
  title: 'The left hand',
  summary: 'Give your other hand five keys of its own.',
  warmUp: { songId: 'course-left-hand-warm-up', hands: 'L', loop: [1, 4] },
  lessons: [
    {
      songId: 'course-low-steps',
      title: 'Meet your left hand',
      goal: 'Find the C below middle C with finger 5.',
      explanation:
        'Go left from middle C to the next pair of black keys, and put your left little finger on that C. Fingers 4 and 3 fall on D and E.',
      illustrations: ['keyboard'],
      illustratedBars: [1, 3],
      hands: 'L',
      waitMode: true,
    },
    {
      songId: 'course-up-and-down-the-hill',
      title: 'Five fingers, mirrored',
      goal: 'Walk from finger 5 to your thumb and back.',
      explanation:
        'The left hand is numbered like the right: the thumb is 1. So as the notes go up, the finger numbers count down. Lift each finger just as the next one plays.',
      illustrations: ['hand', 'keyboard'],
      illustratedBars: [1, 2],
      hands: 'L',
      waitMode: true,
    },
    {
      songId: 'course-stepping-stones',
      title: 'Left-hand skips',
      goal: 'Skip cleanly between fingers 5, 3 and 1.',
      explanation:
        'C, E and G lie under fingers 5, 3 and 1. D and F lie under 4 and 2. Keep your wrist level, and feel for each key before you look.',
      illustrations: ['hand', 'keyboard'],
      illustratedBars: [1, 2],
      hands: 'L',
      waitMode: true,
    },
    {
      songId: 'course-go-tell-aunt-rhody',
      title: 'A tune in the bass',
      goal: 'Join the notes into one smooth line.',
      explanation:
        'Playing smoothly is called legato. Hold each key until the moment the next one goes down, like shifting your weight from foot to foot.',
      illustrations: ['keyboard'],
      illustratedBars: [1, 5],
      hands: 'L',
      waitMode: true,
    },
    {
      songId: 'course-the-bee',
      title: 'Left hand in time',
      goal: 'Keep a steady beat with your left hand.',
      explanation:
        'The music won’t wait this time. Count four in every bar and start with your thumb on G. Notice the patterns that come back: there is less to learn than it seems.',
      illustrations: ['staff'],
      illustratedBars: [1, 3],
      hands: 'L',
      waitMode: false,
    },
  ],
};
