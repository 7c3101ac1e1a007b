import { ImportError } from '../../ImportError';
import { assertWithinLimit, MAX_BAR_COUNT, MAX_NOTE_COUNT } from '../../music/limits';
import { compareNotes } from '../../music/notes';
import { resolvePlayOrder } from '../../music/playOrder';
import { scaleProgress } from '../../steps';
import { chooseParts } from '../parts/chooseParts';
import { findKeyboardPart } from '../parts/instruments';
import { buildBars } from './buildBars';
import { collectNotes, getClefHand } from './collectNotes';
import { readHeader } from './readHeader';
import { createPart, readMeasure } from './readMeasure';
import { splitDocument } from './splitDocument';
import { decodeXml } from './xml';

const READ_PROGRESS = 0.9;

function countOccurrences(text, searchText) {
  let count = 0;
  for (let index = text.indexOf(searchText); index >= 0; count++) {
    index = text.indexOf(searchText, index + searchText.length);
  }
  return count;
}

/** Rejects an oversized score before parsing it. A tied continuation is not a note of its own. */
function assertNoteCount(text) {
  const minNoteLength = '<note><pitch><step>C</step><octave>4</octave></pitch></note>'.length;
  if (text.length < MAX_NOTE_COUNT * minNoteLength) return;
  const headCount = countOccurrences(text, '</pitch>');
  const tieCount = headCount > MAX_NOTE_COUNT ? countOccurrences(text, '<tie type="stop"') : 0;
  assertWithinLimit('Note count', headCount - tieCount, MAX_NOTE_COUNT);
}

function* readParts(measures, partInfos, textLength) {
  const partsById = new Map();
  for (const { partId, measure, content, endIndex } of measures) {
    const id = partId ?? partInfos[0]?.id ?? 'P1';
    if (!partsById.has(id)) {
      const partInfo = partInfos.find((info) => info.id === id);
      partsById.set(id, createPart({ name: null, program: null, ...partInfo, id }));
    }
    const part = partsById.get(id);
    part.measures.push(readMeasure(measure, content, part));
    assertWithinLimit('Bar count', part.measures.length, MAX_BAR_COUNT);
    yield endIndex / textLength;
  }
  return [...partsById.values()];
}

/** Yields progress, and returns the Score of an uncompressed MusicXML file. */
export function* parseMusicXml(bytes) {
  const text = decodeXml(bytes);
  yield 0;
  const { header, measures } = splitDocument(text);
  assertNoteCount(text);
  const { title, composer, partInfos } = readHeader(header);
  const allParts = yield* scaleProgress(
    readParts(measures, partInfos, text.length),
    0,
    READ_PROGRESS
  );
  const pitchedParts = allParts.filter(
    (part) => !part.isPercussion && part.measures.some(({ notes }) => notes.length > 0)
  );
  if (pitchedParts.length === 0) throw new ImportError('no_notes', 'The score has no pitched note');

  const leadPart = findKeyboardPart(pitchedParts) ?? pitchedParts[0];
  const bars = buildBars([leadPart, ...allParts.filter((part) => part !== leadPart)]);
  const partsWithNotes = [];
  for (const part of pitchedParts) {
    const steps = collectNotes(part, bars.barTable);
    const notes = yield* scaleProgress(steps, READ_PROGRESS, READ_PROGRESS);
    partsWithNotes.push({ ...part, notes, clefHand: getClefHand(part) });
  }
  const parts = chooseParts(partsWithNotes);
  yield READ_PROGRESS;

  const notes = partsWithNotes.flatMap((part) => part.notes).sort(compareNotes);
  assertWithinLimit('Note count', notes.length, MAX_NOTE_COUNT);
  const playOrder = resolvePlayOrder(bars.barTable);
  return { kind: 'score', title, composer, parts, notes, ...bars, playOrder };
}
