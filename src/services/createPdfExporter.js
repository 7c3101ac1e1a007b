import { LEVEL_NAMES } from '../constants/levels';
import { getPaperSize } from '../domain/notation/layout/layOutPages';
import { buildScoreHtml } from '../domain/notation/output/buildScoreHtml';
import { runInSlices } from './runInSlices';

// At up to 4 bytes a character, the name stays within the file systems' limit of 255 bytes.
const MAX_TITLE_CHARACTER_COUNT = 50;
// Path separators, URI delimiters, characters that other systems reject, and control characters.
const UNSAFE_CHARACTERS = /[\\/:*?"<>|#%[\]{}^`\u0000-\u001f\u007f\u202a-\u202e\u2066-\u2069]/g;

export function getPdfFileName(title, level) {
  const words = title
    .replace(UNSAFE_CHARACTERS, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+/, '');
  const name = [...words].slice(0, MAX_TITLE_CHARACTER_COUNT).join('').trim();
  return `${name || 'Score'} - ${LEVEL_NAMES[level]}.pdf`;
}

/** Prints arrangements. Every export rebuilds its PDF, inside the directory of its song. */
export function createPdfExporter({ songs, files, printer, sharing, locale, clock }) {
  /** Resolves to the path of the new PDF, or to null if the song was deleted meanwhile. */
  async function createPdf(songId, level) {
    const lesson = await songs.loadLesson(songId, level);
    const paper = getPaperSize(locale.getRegionCode());
    const steps = buildScoreHtml({ ...lesson, levelName: LEVEL_NAMES[level], paper });
    const bytes = await printer.printPdf({ html: await runInSlices(steps, { clock }), ...paper });

    const directory = `${songs.getDirectory(songId)}/pdf/${level}`;
    const pdfPath = `${directory}/${getPdfFileName(lesson.song.title, level)}`;
    await files.remove(directory);
    await files.writeBytes(pdfPath, bytes);
    if (songs.getSong(songId)) return pdfPath;
    await files.remove(songs.getDirectory(songId));
    return null;
  }

  async function sharePdf(songId, level) {
    const pdfPath = await createPdf(songId, level);
    if (pdfPath) await sharing.sharePdf(files.getUri(pdfPath));
  }

  return { sharePdf };
}
