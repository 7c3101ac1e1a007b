export const UNIT_8 = {
  title: 'Crossing the thumb',
  summary: 'Leave five-finger positions behind, and play scales.',
  warmUp: { songId: 'course-scale-warm-up', hands: 'both', loop: [1, 8] },
  lessons: [
    {
      songId: 'course-under-the-bridge',
      title: 'Thumb under',
      goal: 'Pass your thumb under finger 3.',
      explanation:
        'Play C, D and E with fingers 1, 2 and 3. Meanwhile tuck your thumb under your hand, so that it is ready on F. Then open out over the next five keys.',
      illustrations: ['hand', 'keyboard'],
      illustratedBars: [5, 6],
      illustratedHand: 'R',
      hands: 'both',
      waitMode: true,
    },
    {
      songId: 'course-joy-to-the-world',
      title: 'Finger over',
      goal: 'Come down the scale without a bump.',
      explanation:
        'This carol opens with a whole scale, going down. When your thumb reaches F, swing finger 3 over it on to E. Keep your elbow still.',
      illustrations: ['keyboard'],
      illustratedBars: [1, 4],
      illustratedHand: 'R',
      hands: 'both',
      waitMode: true,
    },
    {
      songId: 'course-cellar-stairs',
      title: 'The left-hand scale',
      goal: 'Cross finger 3 over your left thumb.',
      explanation:
        'Go up with 5, 4, 3, 2, 1, then cross finger 3 over on to A. Coming down, your thumb passes under on to G.',
      illustrations: ['keyboard'],
      illustratedBars: [1, 2],
      illustratedHand: 'L',
      hands: 'both',
      waitMode: true,
    },
    {
      songId: 'course-opening-the-curtains',
      title: 'Scales in contrary motion',
      goal: 'Cross both thumbs at the same moment.',
      explanation:
        'The hands move away from middle C and back again, using the same finger numbers. Both thumbs pass under together, straight after finger 3.',
      illustrations: ['staff'],
      illustratedBars: [1, 2],
      hands: 'both',
      waitMode: true,
    },
    {
      songId: 'course-running-brook',
      title: 'The G major scale',
      goal: 'Play an even scale with a black key in it.',
      explanation:
        'G major has the same fingering as C major, with finger 4 on F sharp. Listen for quavers of equal length, especially where the thumb passes under.',
      illustrations: ['keyboard'],
      illustratedBars: [1, 1],
      illustratedHand: 'R',
      hands: 'both',
      waitMode: true,
    },
    {
      songId: 'course-the-first-noel',
      title: 'Scales in a song',
      goal: 'Cross the thumb in time, over chords.',
      explanation:
        'Most of this tune is the C major scale. Your thumb always goes to C or F, so look for those notes and get ready early.',
      illustrations: ['staff'],
      illustratedBars: [2, 3],
      hands: 'both',
      waitMode: false,
    },
  ],
};
