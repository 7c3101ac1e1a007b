export const UNIT_7 = {
  title: 'Black keys',
  summary: 'Sharps, flats and key signatures.',
  warmUp: { songId: 'course-chord-warm-up', hands: 'both', loop: [1, 4] },
  lessons: [
    {
      songId: 'course-sunrise',
      title: 'Sharps',
      goal: 'Play F sharp in D position.',
      explanation:
        'A sharp (♯) means the very next key to the right, and it lasts until the bar line. Move both hands up to D, and slide forward so that finger 3 rests on the black key.',
      illustrations: ['staff', 'keyboard'],
      illustratedBars: [1, 2],
      hands: 'both',
      waitMode: true,
    },
    {
      songId: 'course-winter-goodbye',
      title: 'Flats',
      goal: 'Play B flat in F position.',
      explanation:
        'A flat (♭) means the very next key to the left. With your right thumb on F, finger 4 rests on B flat, the last of the three black keys.',
      illustrations: ['staff', 'keyboard'],
      illustratedBars: [5, 6],
      hands: 'both',
      waitMode: true,
    },
    {
      songId: 'course-shadows',
      title: 'From major to minor',
      goal: 'Change the mood with one black key.',
      explanation:
        'Go back to C position and move both third fingers from E to E flat. That one small change turns C major into C minor.',
      illustrations: ['keyboard'],
      illustratedBars: [1, 2],
      hands: 'both',
      waitMode: true,
    },
    {
      songId: 'course-cat-on-the-keys',
      title: 'Semitones',
      goal: 'Creep between white and black keys.',
      explanation:
        'A semitone is the distance from one key to the very next, black or white. A natural (♮) cancels a sharp or flat and sends you back to the white key.',
      illustrations: ['staff'],
      illustratedBars: [5, 6],
      hands: 'both',
      waitMode: true,
    },
    {
      songId: 'course-good-king-wenceslas',
      title: 'Key signatures',
      goal: 'Remember F sharp all through a piece.',
      explanation:
        'A sharp beside the clef is a key signature. This one means that every F is F sharp, in both hands, and that the piece is in G major.',
      illustrations: ['staff'],
      illustratedBars: [3, 4],
      hands: 'both',
      waitMode: false,
    },
  ],
};
