import {
  createBackup,
  createDocument,
  createForward,
  createNote,
  createPianoDocument,
  GRAND_STAFF,
  TIE_START,
  TIE_STOP,
} from '../fixtures/musicXml';
import { parseBytes } from '../fixtures/parseBytes';

const LOWER_STAFF = '<staff>2</staff>';

const readNotes = async (...measures) => (await parseBytes(createPianoDocument(measures))).notes;
const toSpans = (notes) => notes.map((note) => [note.pitch, note.startBeat, note.durationBeats]);
const createFingering = (text) =>
  `<notations><technical><fingering>${text}</fingering></technical></notations>`;

describe('positions', () => {
  it('positions chords and voices by backup and forward', async () => {
    const notes = await readNotes([
      createNote('C5', 4),
      createNote('E5', 4, '<chord/>'),
      createBackup(4),
      createForward(1),
      createNote('G4', 3),
    ]);
    expect(toSpans(notes)).toEqual([
      [72, 0, 4],
      [76, 0, 4],
      [67, 1, 3],
    ]);
  });

  it('stops a backup at the start of the bar', async () => {
    const notes = await readNotes([createNote('C5', 4), createBackup(99), createNote('C3', 4)]);
    expect(notes.map((note) => note.startBeat)).toEqual([0, 0]);
  });

  it('cancels a backup past the start of the bar with the forward moves that return', async () => {
    const notes = await readNotes([
      createNote('C5', 4),
      createBackup(600),
      createForward(300),
      createForward(298),
      createNote('C3', 2),
    ]);
    expect(notes.map((note) => note.startBeat)).toEqual([0, 2]);
  });

  it('uses the printed value of a note that precedes the divisions', async () => {
    const measure = `<measure>${createNote('C4', 2, '<type>half</type>')}</measure>`;
    const { notes } = await parseBytes(`<score-partwise><part>${measure}</part></score-partwise>`);
    expect(toSpans(notes)).toEqual([[60, 0, 2]]);
  });

  it('restores a triplet that was rounded to whole divisions', async () => {
    const notes = await readNotes([
      '<attributes><divisions>256</divisions></attributes>',
      ...[85, 85, 86].map((divisionCount) => createNote('C4', divisionCount / 12)),
    ]);
    expect(notes.map((note) => note.startBeat)).toEqual([0, 0.333333, 0.666667]);
  });

  it('uses the printed value of a note without a duration', async () => {
    const note = createNote('C4', 1, '<type>half</type><dot/>').replace(
      /<duration>.*<.duration>/,
      ''
    );
    expect(toSpans(await readNotes(note))).toEqual([[60, 0, 3]]);
  });

  it('ignores tags inside a comment', async () => {
    const notes = await readNotes([
      `<!-- </measure> ${createNote('D4', 4)} -->`,
      createNote('C4', 4),
    ]);
    expect(toSpans(notes)).toEqual([[60, 0, 4]]);
  });

  it('reads a timewise score', async () => {
    const createPart = (id, name) => `<part id="${id}">${createNote(name, 1 / 3)}</part>`;
    const measure = `<measure>${createPart('P1', 'C5')}${createPart('P2', 'C3')}</measure>`;
    const { notes } = await parseBytes(`<score-timewise>${measure}${measure}</score-timewise>`);
    expect(toSpans(notes)).toEqual([
      [48, 0, 4],
      [72, 0, 4],
      [48, 4, 4],
      [72, 4, 4],
    ]);
  });
});

describe('ties', () => {
  it('merges a chain across bar lines', async () => {
    const notes = await readNotes(
      createNote('C4', 4, TIE_START),
      createNote('C4', 4, TIE_STOP + TIE_START),
      createNote('C4', 4, TIE_STOP)
    );
    expect(notes).toMatchObject([{ startBeat: 0, durationBeats: 12, bar: 1 }]);
  });

  it('merges a tie that is only drawn', async () => {
    const createTied = (type) =>
      createNote('C4', 2, `<notations><tied type="${type}"/></notations>`);
    expect(toSpans(await readNotes([createTied('start'), createTied('stop')]))).toEqual([
      [60, 0, 4],
    ]);
  });

  it('merges a tie from a later voice into an earlier one', async () => {
    const notes = await readNotes([
      createForward(2),
      createNote('C4', 2, `${TIE_STOP}<voice>1</voice>`),
      createBackup(4),
      createNote('C4', 2, `${TIE_START}<voice>2</voice>`),
    ]);
    expect(toSpans(notes)).toEqual([[60, 0, 4]]);
  });

  it('does not carry a tie into a first ending on into the second', async () => {
    const notes = await readNotes(
      createNote('C4', 4, TIE_START),
      [createNote('C4', 1, TIE_STOP), createNote('D4', 3)],
      createNote('C4', 4, TIE_STOP)
    );
    expect(toSpans(notes)).toEqual([
      [60, 0, 5],
      [62, 5, 3],
      [60, 8, 4],
    ]);
  });
});

describe('pitches', () => {
  it('keeps the written spelling', async () => {
    const [note] = await readNotes(createNote('Cb4', 4));
    expect(note).toMatchObject({ pitch: 59, spelling: { step: 'C', alter: -1 } });
  });

  it('moves pitches outside the keyboard by octaves', async () => {
    const notes = await readNotes([createNote('C0', 2), createNote('D9', 2)]);
    expect(notes.map((note) => note.pitch)).toEqual([24, 98]);
  });

  it('writes a transposing instrument at sounding pitch', async () => {
    const attributes =
      '<attributes><key><fifths>2</fifths></key>' +
      '<transpose><diatonic>-1</diatonic><chromatic>-2</chromatic></transpose></attributes>';
    const measures = [[attributes, createNote('C5', 4)]];
    const { notes, barTable } = await parseBytes(createDocument([{ name: 'Clarinet', measures }]));
    expect(notes).toMatchObject([{ pitch: 70, spelling: { step: 'B', alter: -1 } }]);
    expect(barTable[0].keyFifths).toBe(0);
  });

  it('attaches grace notes to the next note, without giving them time', async () => {
    const notes = await readNotes([createNote('B4', 0), createNote('D5', 0), createNote('C5', 4)]);
    expect(notes).toMatchObject([{ startBeat: 0, graceNotes: [{ pitch: 71 }, { pitch: 74 }] }]);
  });

  it('reads an ornamented note as one note', async () => {
    const trill = '<notations><ornaments><trill-mark/></ornaments></notations>';
    expect(toSpans(await readNotes(createNote('C5', 4, trill)))).toEqual([[72, 0, 4]]);
  });
});

describe('hands and fingers', () => {
  it('takes the hand from the staff, also where a voice crosses staves', async () => {
    const notes = await readNotes([
      GRAND_STAFF,
      createNote('C3', 2),
      createNote('C6', 2, LOWER_STAFF),
    ]);
    expect(notes.map((note) => note.hand)).toEqual(['R', 'L']);
  });

  it('gives a lone bass-clef line to the left hand', async () => {
    const bassClef = '<attributes><clef><sign>F</sign></clef></attributes>';
    expect(await readNotes([bassClef, createNote('C4', 4)])).toMatchObject([{ hand: 'L' }]);
  });

  it.each([
    ['3', 3],
    ['4-5', 4],
    ['(2)', 2],
    ['0', undefined],
  ])('reads the fingering "%s" as %s', async (text, finger) => {
    const [note] = await readNotes(createNote('C4', 4, createFingering(text)));
    expect(note.finger).toBe(finger);
  });

  it('spreads a fingering stacked on one note over its chord', async () => {
    const notes = await readNotes([
      GRAND_STAFF,
      createNote('C3', 4, LOWER_STAFF + createFingering('1\n5')),
      createNote('G3', 4, `<chord/>${LOWER_STAFF}`),
    ]);
    expect(notes.map((note) => note.finger)).toEqual([5, 1]);
  });
});
