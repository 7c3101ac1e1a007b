export const UNIT_4 = {
  title: 'Reading music',
  summary: 'Find your way around both staves.',
  warmUp: { songId: 'course-two-hands-warm-up', hands: 'both', loop: [1, 8] },
  lessons: [
    {
      songId: 'course-treble-landmarks',
      title: 'The treble clef',
      goal: 'Recognise middle C and G on the staff.',
      explanation:
        'The treble clef curls around the line for G. Middle C sits below the staff on a short line of its own. Learn these two landmarks and count the other notes from them.',
      illustrations: ['staff'],
      illustratedBars: [1, 2],
      hands: 'R',
      waitMode: true,
    },
    {
      songId: 'course-bass-landmarks',
      title: 'The bass clef',
      goal: 'Recognise F and middle C in the bass.',
      explanation:
        'The two dots of the bass clef sit either side of the line for F. Middle C is on a short line above the staff. Move your left thumb to middle C, so that finger 5 lands on F.',
      illustrations: ['staff', 'keyboard'],
      illustratedBars: [1, 2],
      hands: 'L',
      waitMode: true,
    },
    {
      songId: 'course-yankee-doodle',
      title: 'The grand staff',
      goal: 'Follow one tune across both staves.',
      explanation:
        'The two staves meet at middle C. The upper one is for your right hand and the lower one for your left. Both thumbs are near middle C, and the tune passes between them.',
      illustrations: ['staff'],
      illustratedBars: [1, 2],
      hands: 'both',
      waitMode: true,
    },
    {
      songId: 'course-lines-and-spaces',
      title: 'Steps and skips on the staff',
      goal: 'Read the distance between notes.',
      explanation:
        'From a line to the space beside it is a step. From line to line, or space to space, is a skip. Good readers follow these shapes more than the letters. Both hands are back in C position.',
      illustrations: ['staff'],
      illustratedBars: [1, 2],
      hands: 'both',
      waitMode: true,
    },
    {
      songId: 'course-going-home',
      title: 'G position',
      goal: 'Read and play in a new position.',
      explanation:
        'Move both hands up to G: right thumb on the G above middle C, left little finger on the G below it. The fingers work as before, and only the letters change.',
      illustrations: ['staff', 'keyboard'],
      illustratedBars: [1, 2],
      hands: 'both',
      waitMode: true,
    },
    {
      songId: 'course-aura-lee',
      title: 'Read ahead',
      goal: 'Read a new piece in time.',
      explanation:
        'Before you start, find the first note of each hand. As you play, keep your eyes one note ahead of your fingers, and try not to look down.',
      illustrations: ['staff'],
      illustratedBars: [1, 2],
      hands: 'both',
      waitMode: false,
    },
  ],
};
