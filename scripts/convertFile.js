import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { buildLesson } from '../src/domain/arrangement/buildLesson';
import { ImportError } from '../src/domain/ImportError';
import { assertWithinLimit } from '../src/domain/music/limits';
import { getSourceType, isParsedOnDevice, MAX_FILE_BYTES } from '../src/domain/parsing/fileTypes';
import { openFile } from '../src/domain/parsing/parseFile';
import { runSteps } from '../src/domain/steps';

function throwUnreadable(error) {
  throw new ImportError('unreadable', error.message, { cause: error });
}

/** Resolves to the Score or Performance in a file. */
export async function readSource(filePath) {
  const { size } = await stat(filePath).catch(throwUnreadable);
  assertWithinLimit('File size', size, MAX_FILE_BYTES);
  return runSteps(await openFile(await readFile(filePath).catch(throwUnreadable)));
}

/** Runs the phone's import. Resolves to `{filePath, song, arrangements}` or `{filePath, errorCode}`. */
export async function convertFile(filePath) {
  const sourceType = getSourceType(filePath);
  if (!isParsedOnDevice(sourceType)) return { filePath, errorCode: 'unsupported' };
  try {
    const { song, arrangements } = runSteps(buildLesson(await readSource(filePath)));
    const title = song.title ?? path.parse(filePath).name;
    return {
      filePath,
      song: { ...song, title, source: 'import', sourceType, status: 'ready' },
      arrangements,
    };
  } catch (error) {
    if (!(error instanceof ImportError)) throw error;
    return { filePath, errorCode: error.errorCode };
  }
}
