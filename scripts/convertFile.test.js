import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createLine, createMidiFile } from '../src/domain/parsing/fixtures/midi';
import { createNote, createPianoDocument } from '../src/domain/parsing/fixtures/musicXml';
import { convertFile } from './convertFile';

const directory = mkdtempSync(path.join(tmpdir(), 'fermata-convert-'));

afterAll(() => rmSync(directory, { recursive: true }));

function convertContent(fileName, content) {
  const filePath = path.join(directory, fileName);
  writeFileSync(filePath, content);
  return convertFile(filePath);
}

it('returns the song and three levels, titled after the file', async () => {
  const { song, arrangements } = await convertContent(
    'Air.MID',
    createMidiFile([createLine([60, 62])])
  );
  expect(song).toMatchObject({ title: 'Air', sourceType: 'midi', bars: 1, timeSig: '4/4' });
  expect(arrangements.map(({ level }) => level)).toEqual(['easy', 'medium', 'pro']);
});

it('reads plain XML that is named .mxl', async () => {
  const { arrangements } = await convertContent(
    'air.mxl',
    createPianoDocument([createNote('C4', 4)])
  );
  expect(arrangements[2].notes).toMatchObject([{ pitch: 60 }]);
});

it('rejects an unaccepted extension whatever the content', async () => {
  const result = await convertContent('air.docx', createMidiFile([createLine([60])]));
  expect(result.errorCode).toBe('unsupported');
});

it('reports a missing file as unreadable', async () => {
  const filePath = path.join(directory, 'missing.mid');
  expect(await convertFile(filePath)).toEqual({ filePath, errorCode: 'unreadable' });
});
