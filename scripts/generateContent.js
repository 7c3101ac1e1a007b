import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { packScore } from '../src/content/packedScore';
import { buildLesson } from '../src/domain/arrangement/buildLesson';
import { summariseLesson } from '../src/domain/arrangement/summariseLesson';
import { runSteps } from '../src/domain/steps';
import { fillFingerPositions } from './content/fillFingerPositions';
import { readAbcTunes } from './content/readAbc';

const CONTENT_DIRECTORY = path.join(__dirname, '../src/content');

function createSlug(title) {
  return title
    .toLowerCase()
    .replace(/[’']/g, '')
    .replace(/[^a-z0-9]+/g, '-');
}

function readCollection(collection, getSongId) {
  const directory = path.join(CONTENT_DIRECTORY, collection);
  const fileNames = readdirSync(directory).filter((fileName) => fileName.endsWith('.abc'));
  return fileNames.sort().flatMap((fileName) => {
    const scores = readAbcTunes(readFileSync(path.join(directory, fileName), 'utf8'));
    const fileStem = path.basename(fileName, '.abc');
    return scores.map((score) => ({ id: getSongId(fileStem, score), collection, score }));
  });
}

function summarisePiece({ id, collection, score }) {
  return {
    id,
    source: 'builtin',
    sourceType: null,
    status: 'ready',
    collection,
    edition: score.edition,
    ...summariseLesson(runSteps(buildLesson(score))),
  };
}

function compareDifficulty({ levels: { pro: left } }, { levels: { pro: right } }) {
  return left.difficulty - right.difficulty || left.noteCount - right.noteCount;
}

/** Writes one entry a line, so that a diff names the pieces that changed. */
function writeEntries(fileName, [opening, closing], entries) {
  const filePath = path.join(CONTENT_DIRECTORY, 'generated', fileName);
  writeFileSync(filePath, `${opening}\n${entries.join(',\n')}\n${closing}\n`);
}

const classics = readCollection('classics', (fileStem) => `classic-${fileStem}`);
const coursePieces = readCollection(
  'course',
  (_, score) => `course-${createSlug(score.title)}`
).map((piece) => ({ ...piece, score: fillFingerPositions(piece.score) }));
const pieces = [...classics, ...coursePieces];
const summaries = [
  ...classics.map(summarisePiece).sort(compareDifficulty),
  ...coursePieces.map(summarisePiece),
];

writeEntries(
  'summaries.generated.json',
  '[]',
  summaries.map((summary) => JSON.stringify(summary))
);
writeEntries(
  'scores.generated.json',
  '{}',
  pieces.map(({ id, score }) => `"${id}":${JSON.stringify(packScore(score))}`)
);
