import * as fc from 'fast-check';
import JSZip from 'jszip';

import { ImportError } from '../ImportError';
import { MAX_FILE_BYTES } from './fileTypes';
import { createLine, createMidiFile } from './fixtures/midi';
import { createNote, createPianoDocument, createRest } from './fixtures/musicXml';
import { parseBytes } from './fixtures/parseBytes';
import { openFile } from './parseFile';

const SCORE_XML = createPianoDocument(
  [createNote('C4', 4), createNote('D4', 4)],
  '<work><work-title>Für Elise</work-title></work>'
);
const SCORE_BYTES = new TextEncoder().encode(SCORE_XML);
const MIDI_BYTES = createMidiFile([createLine([60, 62]), createLine([48, 50])]);
const CONTAINER_XML =
  '<container><rootfiles><rootfile full-path="music/score.xml"/></rootfiles></container>';
const ZIP_CENTRAL_HEADER = 'PK\x01\x02';

function createArchive(entries) {
  const zip = new JSZip();
  for (const [name, content] of Object.entries(entries)) {
    zip.file(name, content, { createFolders: false, date: new Date(2020, 0) });
  }
  return zip.generateAsync({ type: 'nodebuffer', compression: 'DEFLATE' });
}

function createMxl(scoreContent) {
  return createArchive({
    'music/score.xml': scoreContent,
    'META-INF/container.xml': CONTAINER_XML,
  });
}

const expectErrorCode = (content, errorCode) =>
  expect(parseBytes(content)).rejects.toMatchObject({ errorCode });

describe('recognising a file by its content', () => {
  it('reads plain XML as a score', async () => {
    expect(await parseBytes(SCORE_XML)).toMatchObject({ kind: 'score', title: 'Für Elise' });
  });

  it('reads MIDI as a performance', async () => {
    expect((await parseBytes(MIDI_BYTES)).kind).toBe('performance');
  });

  it('reads the entry that the container of an MXL names', async () => {
    const archive = await createArchive({
      'cover.xml': '<cover/>',
      'music/score.xml': SCORE_XML,
      'META-INF/container.xml': CONTAINER_XML,
    });
    expect(await parseBytes(archive)).toEqual(await parseBytes(SCORE_XML));
  });

  it('reads a score that a user zipped without a container', async () => {
    const archive = await createArchive({ '__MACOSX/._a.xml': '', 'a.musicxml': SCORE_XML });
    expect((await parseBytes(archive)).notes).toHaveLength(2);
  });

  it.each(['little', 'big'])('opens an MXL holding %s-endian UTF-16', async (byteOrder) => {
    const bytes = Buffer.from(`\ufeff${SCORE_XML}`, 'utf16le');
    const archive = await createMxl(byteOrder === 'big' ? bytes.swap16() : bytes);
    expect(await parseBytes(archive)).toEqual(await parseBytes(SCORE_XML));
  });

  it('lets timers run while it inflates a large MXL', async () => {
    const padding = Array.from({ length: 40000 }, (_, index) => `<!-- ${index ** 2} -->`).join('');
    const archive = await createMxl(SCORE_XML + padding);
    const setTimer = jest.spyOn(globalThis, 'setTimeout');
    const { notes } = await parseBytes(archive);
    const timerCount = setTimer.mock.calls.length;
    setTimer.mockRestore();
    expect(notes).toHaveLength(2);
    expect(timerCount).toBeGreaterThan(2);
  });

  it('reports progress that never falls', async () => {
    for (const bytes of [SCORE_BYTES, MIDI_BYTES]) {
      const values = [...(await openFile(bytes))];
      expect(values.length).toBeGreaterThan(2);
      expect(values).toEqual([...values].sort((left, right) => left - right));
    }
  });
});

describe('unreadable files', () => {
  it.each([
    ['an empty file', ''],
    ['plain text', 'Shopping list'],
    ['XML that is not a score', '<html><body/></html>'],
    ['a score with a measure left open', SCORE_XML.replace('</measure>', '')],
    ['a score with an invalid step', SCORE_XML.replace('<step>C', '<step>H')],
  ])('rejects %s', (_, content) => expectErrorCode(content, 'unreadable'));

  it('rejects an archive without a score', async () => {
    await expectErrorCode(await createArchive({ 'readme.txt': 'Hello' }), 'unreadable');
  });

  it('rejects an encrypted archive', async () => {
    const archive = await createMxl(SCORE_XML);
    const flagsOffset = archive.indexOf(ZIP_CENTRAL_HEADER) + 8;
    archive[flagsOffset] |= 1;
    await expectErrorCode(archive, 'unreadable');
  });

  it.each([
    ['MusicXML', () => SCORE_BYTES],
    ['MXL', () => createMxl(SCORE_XML)],
    ['MIDI', () => MIDI_BYTES],
  ])('rejects %s truncated at any length', async (_, createBytes) => {
    const bytes = await createBytes();
    for (let length = 0; length < bytes.length; length++) {
      await expectErrorCode(bytes.subarray(0, length), 'unreadable');
    }
  });

  it.each([
    ['MusicXML', SCORE_BYTES],
    ['MIDI', MIDI_BYTES],
  ])('gives playable notes or an ImportError for %s with a corrupt byte', async (_, original) => {
    const corruption = fc.tuple(fc.nat(original.length - 1), fc.nat(255));
    const property = fc.asyncProperty(corruption, async ([offset, value]) => {
      const bytes = original.map((byte, index) => (index === offset ? value : byte));
      const result = await parseBytes(bytes).catch((error) => error);
      const isPlayable = (note) =>
        note.pitch >= 21 && note.pitch <= 108 && (note.durationBeats ?? note.durationSec) > 0;
      return result instanceof ImportError || result.notes.every(isPlayable);
    });
    await fc.assert(property, { seed: 1, numRuns: 400 });
  });
});

describe('limits', () => {
  it('rejects a file over 50 MB', () =>
    expectErrorCode(new Uint8Array(MAX_FILE_BYTES + 1), 'too_long'));

  it('rejects an archive that unzips to over 50 MB, whatever size it declares', async () => {
    const archive = await createMxl(new Uint8Array(MAX_FILE_BYTES + 1));
    await expectErrorCode(archive, 'too_long');
    const sizeOffset = archive.indexOf(ZIP_CENTRAL_HEADER) + 24;
    archive.writeUInt32LE(1000, sizeOffset);
    await expectErrorCode(archive, 'too_long');
  });

  it('rejects a score of over 50,000 notes before parsing a measure', async () => {
    const xml = createPianoDocument(Array(12501).fill(createNote('C4', 1).repeat(4)));
    const steps = await openFile(new TextEncoder().encode(xml));
    steps.next();
    expect(() => steps.next()).toThrow(expect.objectContaining({ errorCode: 'too_long' }));
  });

  it('rejects a MIDI file of over 50,000 notes', () =>
    expectErrorCode(createMidiFile(Array(251).fill(createLine(Array(200).fill(60)))), 'too_long'));

  it('rejects a bar of absurd length', () =>
    expectErrorCode(createPianoDocument([createNote('C4', 1e9)]), 'too_long'));
});

describe('files without notes', () => {
  it('reports a score of rests', () =>
    expectErrorCode(createPianoDocument([createRest(4)]), 'no_notes'));

  it('reports a score for drums only', () => {
    const drumNote = '<note><unpitched/><duration>48</duration></note>';
    return expectErrorCode(createPianoDocument([drumNote]), 'no_notes');
  });

  it('reports a MIDI file of drums only', () =>
    expectErrorCode(createMidiFile([createLine([36, 38], { channel: 9 })]), 'no_notes'));
});
