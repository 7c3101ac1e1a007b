export const UNIT_3 = {
  title: 'Two hands',
  summary: 'Take turns, then play together.',
  warmUp: { songId: 'course-two-hands-warm-up', hands: 'both', loop: [1, 8] },
  lessons: [
    {
      songId: 'course-echo',
      title: 'Taking turns',
      goal: 'Pass the tune from one hand to the other.',
      explanation:
        'Put both hands in C position: right thumb on middle C, left little finger on the C below. The right hand calls and the left hand answers. Leave the resting hand on its keys.',
      illustrations: ['keyboard'],
      illustratedBars: [1, 4],
      hands: 'both',
      waitMode: true,
    },
    {
      songId: 'course-evening-bells',
      title: 'Left hand holds a note',
      goal: 'Hold a low C while the right hand moves.',
      explanation:
        'At the start of each bar both hands play at once. Then the left hand simply stays down while the right carries on with the tune.',
      illustrations: ['staff'],
      illustratedBars: [1, 2],
      hands: 'both',
      waitMode: true,
    },
    {
      songId: 'course-ode-to-joy',
      title: 'Both hands together',
      goal: 'Change the bass note under a tune.',
      explanation:
        'Notes that line up are played together. The left hand moves once a bar, between C, G and E. Try each hand alone first, then put them together slowly.',
      illustrations: ['staff'],
      illustratedBars: [1, 2],
      hands: 'both',
      waitMode: true,
    },
    {
      songId: 'course-mirror-image',
      title: 'Mirror fingers',
      goal: 'Move both hands at the same time.',
      explanation:
        'When your hands move in opposite directions, they use the same finger numbers. Start with both third fingers on E, and say the numbers as you play.',
      illustrations: ['keyboard'],
      illustratedBars: [1, 2],
      hands: 'both',
      waitMode: true,
    },
    {
      songId: 'course-when-the-saints',
      title: 'Two hands in time',
      goal: 'Play a whole song with both hands, in time.',
      explanation:
        'Most phrases start after a silent first beat, so count “one” and come in on “two”. The left hand joins in on the long notes.',
      illustrations: ['staff'],
      illustratedBars: [1, 2],
      hands: 'both',
      waitMode: false,
    },
  ],
};
