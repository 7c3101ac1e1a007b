import { createLine, createMidiFile, createName, createProgram } from '../fixtures/midi';
import { createDocument, createNote, GRAND_STAFF } from '../fixtures/musicXml';
import { parseBytes } from '../fixtures/parseBytes';

const TUNE = [72, 74, 76, 77, 79, 77, 76, 74, 72, 74, 76, 77, 79, 77, 74, 72];
const BASS_LINE = [36, 43, 41, 43, 36, 43, 41, 36];
const DRUM_TRACK = createLine(Array(16).fill(36), { channel: 9 });

const readTracks = (...tracks) => parseBytes(createMidiFile(tracks));
const getDefaultNames = ({ parts }) =>
  parts.filter((part) => part.isDefault).map(({ name }) => name);
const getHand = ({ notes }, pitch) => notes.find((note) => note.pitch === pitch).hand;

function createTrack(program, channel, pitches, options) {
  return [createProgram(program, channel), ...createLine(pitches, { ...options, channel })];
}

describe('MIDI piano files', () => {
  it('takes the hands from two tracks on one channel', async () => {
    const performance = await readTracks(createLine(BASS_LINE), createLine(TUNE));
    expect([getHand(performance, 72), getHand(performance, 36)]).toEqual(['R', 'L']);
    expect(getDefaultNames(performance)).toEqual(['Piano 1', 'Piano 2']);
  });

  it('prefers track names to registers', async () => {
    const performance = await readTracks(
      [createName('Piano LH'), ...createLine(TUNE)],
      [createName('Piano RH'), ...createLine(BASS_LINE)]
    );
    expect([getHand(performance, 72), getHand(performance, 36)]).toEqual(['L', 'R']);
  });

  it('leaves the hands of a single track to inference', async () => {
    const { notes } = await readTracks(createLine(TUNE));
    expect(notes.filter((note) => note.hand)).toEqual([]);
  });

  it('leaves the hands to inference where one track needs both', async () => {
    const { notes } = await readTracks(createLine(TUNE), createLine(Array(16).fill([36, 64])));
    expect(notes.filter((note) => note.hand)).toEqual([]);
  });

  it('keeps the soprano of a chorale that is set to piano sounds', async () => {
    const performance = await readTracks(
      [createName('Soprano'), ...createLine(TUNE)],
      [createName('Bass'), ...createLine(BASS_LINE)]
    );
    expect(getDefaultNames(performance)).toEqual(['Soprano', 'Bass']);
  });

  it('uses the piano of a song for voice and piano', async () => {
    const performance = await readTracks(createTrack(52, 0, TUNE), createTrack(0, 1, BASS_LINE));
    expect(getDefaultNames(performance)).toEqual(['Piano']);
  });
});

describe('MIDI band files', () => {
  const bassTrack = createTrack(33, 1, BASS_LINE, { beats: 2 });
  const strumTrack = createTrack(25, 2, Array(32).fill([52, 55, 60, 64]), { beats: 0.5 });

  it('uses the melody and the bass, and leaves out dense strumming', async () => {
    const performance = await readTracks(
      strumTrack,
      createTrack(73, 0, TUNE),
      bassTrack,
      DRUM_TRACK
    );
    expect(performance.parts).toMatchObject([
      { name: 'Acoustic guitar (steel)', isDefault: false },
      { name: 'Flute', isDefault: true, role: 'melody' },
      { name: 'Electric bass (finger)', isDefault: true, role: 'bass' },
    ]);
    expect([getHand(performance, 72), getHand(performance, 36)]).toEqual(['R', 'L']);
  });

  it('adds sparse chords that lie between melody and bass', async () => {
    const chordTrack = createTrack(48, 3, Array(4).fill([60, 64, 67]), { beats: 4 });
    const { parts } = await readTracks(createTrack(73, 0, TUNE), bassTrack, chordTrack, DRUM_TRACK);
    expect(parts.map((part) => part.role)).toEqual(['melody', 'bass', 'accompaniment']);
  });

  it('adds dense strumming where the bass enters late', async () => {
    const lateBass = createTrack(33, 1, [36, 43], { beats: 4, startBeat: 8 });
    const { parts } = await readTracks(createTrack(73, 0, TUNE), lateBass, strumTrack, DRUM_TRACK);
    expect(parts.map((part) => part.role)).toEqual(['melody', 'bass', 'accompaniment']);
  });

  it('does not take backing singers for the melody because of their program', async () => {
    const backingTrack = createTrack(53, 3, [67, 69, 67, 65], { beats: 4 });
    const { parts } = await readTracks(
      backingTrack,
      createTrack(73, 0, TUNE),
      bassTrack,
      DRUM_TRACK
    );
    expect(parts.find((part) => part.role === 'melody').name).toBe('Flute');
  });

  it('prefers a low part named as the singer to a lead guitar', async () => {
    const lowTune = TUNE.map((pitch) => pitch - 17);
    const { parts } = await readTracks(
      [createName('Lead guitar'), ...createTrack(27, 0, TUNE)],
      [createName('Vocal'), ...createTrack(66, 3, lowTune)],
      bassTrack,
      DRUM_TRACK
    );
    expect(parts.find((part) => part.role === 'melody').name).toBe('Vocal');
  });

  it('takes the part that the lyrics follow as the melody', async () => {
    const sungTrack = createTrack(65, 3, Array(8).fill(60), { beats: 2, startBeat: 0.5 });
    const lyrics = BASS_LINE.map((_, index) => ({
      beat: 0.5 + 2 * index,
      type: 'lyrics',
      text: 'la',
    }));
    const { parts } = await readTracks(lyrics, createTrack(73, 0, TUNE), sungTrack, bassTrack);
    expect(parts.find((part) => part.role === 'melody').name).toBe('Alto sax');
  });
});

describe('MusicXML scores', () => {
  const createPart = (name, noteName, opening = '') => ({
    name,
    measures: [opening + createNote(noteName, 4)],
  });
  const readParts = (...parts) => parseBytes(createDocument(parts));

  it('uses the piano of a song for voice and piano, and offers the voice', async () => {
    const { parts } = await readParts(
      createPart('Voice', 'C5'),
      createPart('Piano', 'C4', GRAND_STAFF)
    );
    expect(parts).toEqual([
      { id: 'P1', name: 'Voice', isDefault: false },
      { id: 'P2', name: 'Piano', isDefault: true },
    ]);
  });

  it('prefers the piano to a choir on two staves', async () => {
    const choir = createPart('Choir', 'C5', GRAND_STAFF);
    const score = await readParts(choir, createPart('Klavier', 'C4', GRAND_STAFF));
    expect(getDefaultNames(score)).toEqual(['Klavier']);
  });

  it('reads two one-staff parts as the two hands', async () => {
    const score = await readParts(createPart('Piano', 'C5'), createPart('Piano', 'C3'));
    expect([getHand(score, 72), getHand(score, 48)]).toEqual(['R', 'L']);
  });

  it('uses every voice of a chorale', async () => {
    const voices = { Soprano: 'C5', Alto: 'G4', Tenor: 'E4', Bass: 'C3' };
    const score = await readParts(...Object.entries(voices).map((voice) => createPart(...voice)));
    expect(getDefaultNames(score)).toEqual(Object.keys(voices));
  });

  it('reduces an ensemble to melody, bass and one inner part', async () => {
    const players = { Flute: 'C6', Oboe: 'E4', Horn: 'C4', Viola: 'G3', Cello: 'C2' };
    const score = await readParts(
      ...Object.entries(players).map((player) => createPart(...player))
    );
    expect(getDefaultNames(score)).toEqual(['Flute', 'Oboe', 'Cello']);
  });
});
