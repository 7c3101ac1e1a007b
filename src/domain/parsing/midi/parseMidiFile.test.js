import {
  createLine,
  createMeter,
  createMidiFile,
  createName,
  createNoteOff,
  createNoteOn,
  createTempo,
} from '../fixtures/midi';
import { parseBytes } from '../fixtures/parseBytes';

const HEADER_CHUNK_LENGTH = 14;
const SCALE_FILE = createMidiFile([createLine([60, 62, 64])]);

const readTracks = (...tracks) => parseBytes(createMidiFile(tracks));
const toSpans = ({ notes }) => notes.map((note) => [note.pitch, note.onsetSec, note.durationSec]);
const joinBytes = (...parts) => Buffer.concat(parts.map((part) => Buffer.from(part, 'latin1')));

describe('notes', () => {
  it('reads a note-on with velocity 0 as a note-off', async () => {
    const performance = await readTracks([createNoteOn(60, 0), createNoteOn(60, 3, 0, 0)]);
    expect(toSpans(performance)).toEqual([[60, 0, 1.5]]);
  });

  it('gives a positive duration to a note-on and note-off at one tick', async () => {
    const { notes } = await readTracks([createNoteOn(60, 1), createNoteOff(60, 1)]);
    expect(notes[0].durationSec).toBeGreaterThan(0);
  });

  it('gives a positive duration to a note with no note-off', async () => {
    expect(toSpans(await readTracks([createNoteOn(60, 0)]))).toEqual([[60, 0, 0.5]]);
  });

  it('keeps a repeated note whose note-on precedes the previous note-off', async () => {
    const events = [
      createNoteOn(60, 0),
      createNoteOn(60, 1),
      createNoteOff(60, 1),
      createNoteOff(60, 2),
    ];
    expect(toSpans(await readTracks(events))).toEqual([
      [60, 0, 0.5],
      [60, 0.5, 0.5],
    ]);
  });

  it('keeps the later notes of a key in time after a note with no note-off', async () => {
    const events = [createNoteOn(60, 0), ...createLine([60, 62, 60], { startBeat: 8 })];
    const { notes } = await readTracks(events);
    expect(notes.map((note) => note.durationSec)).toEqual([0.5, 0.5, 0.5, 0.5]);
  });

  it('ends a held note where its key is struck again', async () => {
    const events = [...createLine([60], { beats: 4 }), ...createLine([60], { startBeat: 2 })];
    expect(toSpans(await readTracks(events))[0]).toEqual([60, 0, 1]);
  });

  it('shortens a note that is held for longer than a piano sounds', async () => {
    expect(toSpans(await readTracks(createLine([60], { beats: 100 })))).toEqual([[60, 0, 2]]);
  });

  it('ignores a stray note-off', async () => {
    const performance = await readTracks([createNoteOff(60, 0), ...createLine([60])]);
    expect(toSpans(performance)).toEqual([[60, 0, 0.5]]);
  });

  it('pairs every note of a long repetition', async () => {
    const { notes } = await readTracks(createLine(Array(300).fill(60)));
    expect(notes.map((note) => note.durationSec)).toEqual(Array(300).fill(0.5));
  });

  it('leaves out a drum kit that a bank selects on a melodic channel', async () => {
    const drumBank = { beat: 0, type: 'controller', channel: 1, controllerType: 0, value: 127 };
    const { notes } = await readTracks(createLine([60]), [
      drumBank,
      ...createLine([36], { channel: 1 }),
    ]);
    expect(notes.map((note) => note.pitch)).toEqual([60]);
  });

  it('moves pitches outside the keyboard by octaves', async () => {
    const { notes } = await readTracks(createLine([0, 127]));
    expect(notes.map((note) => note.pitch)).toEqual([24, 103]);
  });
});

describe('time', () => {
  it('plays at 120 bpm until a first tempo event after tick 0', async () => {
    const { notes } = await readTracks([createTempo(60, 2)], createLine([60, 62, 64, 65]));
    expect(notes.map((note) => note.onsetSec)).toEqual([0, 0.5, 1, 2]);
  });

  it('reads SMPTE time, on which tempo events have no effect', async () => {
    const track = [createTempo(30), ...createLine([60, 62])];
    const bytes = createMidiFile([track], { framesPerSecond: 25, ticksPerFrame: 40 });
    expect(toSpans(await parseBytes(bytes))).toEqual([
      [60, 0, 0.48],
      [62, 0.48, 0.48],
    ]);
  });

  it('plays the tracks of format 2 one after another', async () => {
    const tracks = [createLine([60]), createLine([62])];
    const { notes } = await parseBytes(createMidiFile(tracks, { format: 2, ticksPerBeat: 480 }));
    expect(notes.map((note) => note.onsetSec)).toEqual([0, 0.5]);
  });

  it('keeps the declared meter and minor key', async () => {
    const key = { beat: 0, type: 'keySignature', key: -1, scale: 1 };
    const { grid } = await readTracks([createMeter(6, 8), key, ...createLine([62])]);
    expect(grid).toMatchObject({
      meters: [{ startBeat: 0, timeSig: '6/8' }],
      keys: [{ keyFifths: -1, keyMode: 'minor' }],
    });
  });
});

describe('containers', () => {
  it('unwraps RMID', async () => {
    const bytes = joinBytes('RIFF\0\0\0\0RMIDdata\0\0\0\0', SCALE_FILE, 'LIST\0\0\0\0');
    expect(await parseBytes(bytes)).toEqual(await parseBytes(SCALE_FILE));
  });

  it('skips unknown chunks and trailing bytes', async () => {
    const header = SCALE_FILE.subarray(0, HEADER_CHUNK_LENGTH);
    const track = SCALE_FILE.subarray(HEADER_CHUNK_LENGTH);
    const bytes = joinBytes(header, 'XFIH\0\0\0\x02ab', track, '\x1a\x1a');
    expect(await parseBytes(bytes)).toEqual(await parseBytes(SCALE_FILE));
  });
});

describe('title', () => {
  it('is the UTF-8 name of the conductor track', async () => {
    const name = createName(Buffer.from('Träumerei').toString('latin1'));
    expect((await readTracks([name], createLine([60]))).title).toBe('Träumerei');
  });

  it('is not the name of a part', async () => {
    const performance = await readTracks(
      [createName('Flute'), ...createLine([72])],
      createLine([48])
    );
    expect(performance.title).toBeNull();
  });

  it('comes from the header of a karaoke file', async () => {
    const texts = ['@TDaisy Bell', '@THarry Dacre'].map((text) => ({
      beat: 0,
      type: 'text',
      text,
    }));
    const performance = await readTracks([createName('Soft Karaoke'), ...texts], createLine([60]));
    expect(performance).toMatchObject({ title: 'Daisy Bell', composer: 'Harry Dacre' });
  });
});
