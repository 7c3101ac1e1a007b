export const UNIT_1 = {
  title: 'First notes',
  summary: 'Find middle C and play tunes with five fingers.',
  warmUp: { songId: 'course-right-hand-warm-up', hands: 'R', loop: [1, 4] },
  lessons: [
    {
      songId: 'course-first-steps',
      title: 'Find middle C',
      goal: 'Put your right thumb on middle C and play your first tune.',
      explanation:
        'Black keys come in twos and threes. C is the white key just left of any pair, and middle C is the one nearest the centre. Rest your thumb on it, with the next two fingers on D and E. The music waits for each note.',
      illustrations: ['keyboard'],
      illustratedBars: [1, 3],
      hands: 'R',
      waitMode: true,
    },
    {
      songId: 'course-hot-cross-buns',
      title: 'Finger numbers',
      goal: 'Follow the finger numbers without moving your hand.',
      explanation:
        'Your thumb is finger 1 and your little finger is 5. Each finger looks after one key. Curve your fingers as if you were holding an orange, and start with finger 3 on E.',
      illustrations: ['hand', 'keyboard'],
      illustratedBars: [1, 2],
      hands: 'R',
      waitMode: true,
    },
    {
      songId: 'course-au-clair-de-la-lune',
      title: 'Long and short notes',
      goal: 'Hold each note for its full length.',
      explanation:
        'A filled note is a crotchet and lasts one beat. A hollow note with a stem is a minim and lasts two. With no stem it is a semibreve and lasts four. Count aloud while you hold.',
      illustrations: ['staff'],
      illustratedBars: [2, 4],
      hands: 'R',
      waitMode: true,
    },
    {
      songId: 'course-mary-had-a-little-lamb',
      title: 'Your little finger',
      goal: 'Reach G with finger 5.',
      explanation:
        'Lay all five fingers on C, D, E, F and G. This is C position. Your little finger is the weakest, so keep it curved and let the weight of your arm help it.',
      illustrations: ['hand', 'keyboard'],
      illustratedBars: [1, 4],
      hands: 'R',
      waitMode: true,
    },
    {
      songId: 'course-lightly-row',
      title: 'All five fingers',
      goal: 'Use every finger, in steps and skips.',
      explanation:
        'A step moves to the next white key, with the next finger. A skip jumps over one key and one finger. Keep the other fingers resting lightly on their keys.',
      illustrations: ['keyboard'],
      illustratedBars: [1, 3],
      hands: 'R',
      waitMode: true,
    },
    {
      songId: 'course-jingle-bells',
      title: 'Play in time',
      goal: 'Keep going with a steady beat.',
      explanation:
        'This time the music won’t wait for you. Listen to the count-in, then play each note as it arrives. If you slip, carry on. Slow the tempo down whenever you like.',
      illustrations: ['staff'],
      illustratedBars: [1, 2],
      hands: 'R',
      waitMode: false,
    },
  ],
};
