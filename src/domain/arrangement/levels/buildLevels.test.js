import { arrange, createScore, formatHand, parseVoice } from '../../../../dev/testing/writtenScore';

const MELODY = 'E5:1 D5 C5 D5 E5 E5 E5:2';
const arrangeScore = (fields) => arrange(createScore(fields));

describe('Easy', () => {
  test('keeps the melody over one root on beat 1 of each bar', () => {
    const { easy } = arrangeScore({ right: MELODY, left: 'C3+E3+G3:2 C3+E3+G3 A2+C3+E3 A2+C3+E3' });
    expect(formatHand(easy, 'R')).toBe('E5 D5 C5 D5 E5 E5 E5');
    expect(easy.filter((note) => note.hand === 'L')).toMatchObject([
      { pitch: 48, startBeat: 0, durationBeats: 4 },
      { pitch: 45, startBeat: 4, durationBeats: 4 },
    ]);
  });

  test('plays the root of an inverted chord, not its bass', () => {
    const { easy } = arrangeScore({ right: 'D5:2 G5', left: 'B2+D3+G3:4' });
    expect(formatHand(easy, 'L')).toMatch(/^G\d$/);
  });

  test('takes the root from a left-hand fifth, whatever the melody passes through', () => {
    const { easy } = arrangeScore({
      right: 'G5:0.5 F♯5 E5 G5 F♯5 E5 D5 C♯5',
      left: 'G2:1 D3 D2 A2',
    });
    expect(formatHand(easy, 'L')).toMatch(/^G\d$/);
  });

  test('brings a very low root into a comfortable register', () => {
    const { easy } = arrangeScore({ right: 'C5:2 E5', left: 'C1+G1:4' });
    expect(formatHand(easy, 'L')).toBe('C3');
  });

  test('releases the root where the harmony turns against it', () => {
    const { easy } = arrangeScore({ right: 'E5:2 B4', left: 'C3+E3+G3:2 B2+D3+G3' });
    expect(easy.find((note) => note.hand === 'L')).toMatchObject({ pitch: 48, durationBeats: 2 });
  });

  test('rests the left hand in a pickup', () => {
    const { easy } = arrangeScore({ pickupBeats: 1, right: 'G4:1 C5:4', left: 'B2:1 C3+G3:4' });
    expect(easy.filter((note) => note.hand === 'L')).toMatchObject([{ bar: 2 }]);
  });

  test('drops accompaniment that sounds under a held melody note', () => {
    const figure = 'G3:1/3 C4 E4 G3 C4 E4 G3 C4 E4 G3 C4 E4';
    const { easy } = arrangeScore({ right: ['G4:2 A4', figure], left: 'C2+C3:4' });
    expect(formatHand(easy, 'R')).toBe('G4 A4');
  });

  test('drops the same accompaniment while the melody rests in that bar', () => {
    const figure = 'G3:1/3 C4 E4 G3 C4 E4 G3 C4 E4 G3 C4 E4';
    const { easy } = arrangeScore({ right: ['r:3 A4:1', figure], left: 'C2+C3:4' });
    expect(formatHand(easy, 'R')).toBe('A4');
  });

  test('keeps a melody note that the note before it merely overlaps', () => {
    const { easy } = arrangeScore({ right: ['E5:2 D5:1 C5', 'r:1 B4'], left: 'A2+E3:4' });
    expect(formatHand(easy, 'R')).toBe('E5 B4 D5 C5');
  });

  test('follows the melody when the hands take turns at it', () => {
    const { easy } = arrangeScore({
      right: 'E5:0.5 r r D♯5 E5 r r D♯5 E5:4',
      left: 'r:0.5 D♯5 E5 r r D♯5 E5 r A2+E3:4',
    });
    expect(formatHand(easy, 'R')).toBe('E5 D♯5 E5 D♯5 E5 D♯5 E5 D♯5 E5');
  });

  test('gives the right hand a tune that the left hand plays under repeated chords', () => {
    const { easy, medium } = arrangeScore({
      right: 'r:0.5 C4+F4+A4 C4+F4+A4 r r C4+F4+A4 C4+F4+A4 r',
      left: 'F3:1.5 A3:0.5 G3:1.5 F3:0.5',
    });
    expect(formatHand(easy, 'R')).toBe('F4 A4 G4 F4');
    expect(formatHand(medium, 'L')).toBe('F3 A3 G3 F3');
  });

  test('follows a band’s melody part under higher chords', () => {
    const { easy } = arrangeScore({
      parts: [
        { id: 'voice', name: 'Voice', isDefault: true, role: 'melody' },
        { id: 'P1', name: 'Guitar', isDefault: true, role: 'accompaniment' },
      ],
      notes: parseVoice('C4:1 D4 E4 G4', { partId: 'voice', hand: 'R' }),
      right: 'G4+C5:2 G4+C5',
      left: 'C3:4',
    });
    expect(formatHand(easy, 'R')).toBe('C4 D4 E4 G4');
  });

  test('holds the main note of a written-out trill', () => {
    const { easy } = arrangeScore({ right: 'D5:0.125 E5 D5 E5 D5 E5 D5 E5 C5:3', left: 'C3:4' });
    expect(easy.find((note) => note.hand === 'R')).toMatchObject({ pitch: 74, durationBeats: 1 });
    expect(formatHand(easy, 'R')).toBe('D5 C5');
  });
});

describe('Medium', () => {
  test('reduces each hand’s chords to two notes, with the melody and the bass', () => {
    const { medium } = arrangeScore({ right: 'G4+C5+E5:2 G4+B4+D5', left: 'C3+E3+G3:2 G3+B3+D4' });
    expect(formatHand(medium, 'R')).toBe('C5+E5 B4+D5');
    expect(formatHand(medium, 'L')).toBe('C3+E3 G3+B3');
  });

  test('keeps only the bass notes of an Alberti bass, and holds them', () => {
    const { medium } = arrangeScore({ right: 'E5:2 F5', left: 'C3:0.5 G3 E3 G3 D3 G3 F3 G3' });
    expect(medium.filter((note) => note.hand === 'L')).toMatchObject([
      { pitch: 48, durationBeats: 2 },
      { pitch: 50, durationBeats: 2 },
    ]);
  });

  test('drops the off-beat passing notes of a two-voice bass', () => {
    const { medium } = arrangeScore({ right: 'E5:2 G5', left: 'C3:0.5 D3 E3 F3 G3 F3 E3 D3' });
    expect(formatHand(medium, 'L')).toBe('C3 E3 G3 E3');
  });

  test('lies between Easy and Pro where a bar holds a single broken chord', () => {
    const { easy, medium, pro } = arrangeScore({
      right: 'E5:2 C5',
      left: 'C3:0.5 G3 C4 G3 E4 G3 C4 G3',
    });
    expect(easy.length).toBeLessThan(medium.length);
    expect(medium.length).toBeLessThan(pro.length);
  });

  test('plays fast octaves as single notes', () => {
    const { medium } = arrangeScore({ right: 'C5+C6:0.5 D5+D6 E5+E6 F5+F6', left: 'C3+G3:2' });
    expect(formatHand(medium, 'R')).toBe('C6 D6 E6 F6');
  });
});

describe('a single line', () => {
  test.each([
    ['the right hand', { right: MELODY }],
    ['the left hand', { left: 'C3:1 D3 E3 F3 G3:4' }],
    ['both hands in turn', { right: 'C4:1 D4 E4:2', left: 'r:4 B3:1 A3 G3:2' }],
  ])('in %s is the same at every level', (_, voices) => {
    const { easy, medium, pro } = arrangeScore(voices);
    expect(easy).toEqual(pro);
    expect(medium).toEqual(pro);
  });
});
