import { scaleProgress } from '../../steps';
import { roundCoordinate as round } from '../engraving/drawing';
import { layOutPages, PAGE_MARGIN } from '../layout/layOutPages';
import { createNotation } from '../model/createNotation';
import { formatLines } from './pathData';
import { escapeHtml, fitText } from './pageText';

// Points per drawing unit: a staff is 7.3 mm high for beginners and 6.5 mm in the full part.
const LEVEL_SCALES = { easy: 0.52, medium: 0.48, pro: 0.46 };
const SANS_SERIF = 'Helvetica, Roboto, Arial, sans-serif';
const SERIF = "Georgia, 'Noto Serif', 'Times New Roman', serif";

function formatText(text, { x, y, fontSize, anchor, fontFamily = SANS_SERIF }) {
  return (
    `<text x="${round(x)}" y="${round(y)}" font-size="${round(fontSize)}" ` +
    `font-family="${fontFamily}" text-anchor="${anchor}">${escapeHtml(text)}</text>`
  );
}

function formatHeading({ title, composer }, levelName, paper) {
  const width = paper.width - 2 * PAGE_MARGIN;
  const heading = fitText(title, width, { maxFontSize: 24, minFontSize: 16, maxLineCount: 2 });
  const credit = fitText(composer ?? '', width * 0.7, { maxFontSize: 12, minFontSize: 9 });
  const firstLineY = heading.lines.length > 1 ? 56 : 70;
  const centred = { x: paper.width / 2, anchor: 'middle', fontFamily: SERIF };
  const right = { x: paper.width - PAGE_MARGIN, anchor: 'end', fontFamily: SERIF };
  return [
    ...heading.lines.map((line, index) =>
      formatText(line, { ...centred, y: firstLineY + index * 21, fontSize: heading.fontSize })
    ),
    ...credit.lines.map((line) =>
      formatText(line, { ...right, y: 102, fontSize: credit.fontSize })
    ),
    formatText(levelName, { x: PAGE_MARGIN, y: 102, fontSize: 10, anchor: 'start' }),
  ].join('');
}

function formatFooter({ title }, levelName, paper, pageNumber, pageCount) {
  const style = { y: paper.height - 28, fontSize: 8 };
  const [shortTitle = ''] = fitText(title, paper.width / 2, {
    maxFontSize: 8,
    minFontSize: 8,
  }).lines;
  const footer =
    formatText(`${shortTitle} · ${levelName}`, { ...style, x: PAGE_MARGIN, anchor: 'start' }) +
    formatText(`Page ${pageNumber} of ${pageCount}`, {
      ...style,
      x: paper.width - PAGE_MARGIN,
      anchor: 'end',
    });
  return `<g opacity="0.65">${footer}</g>`;
}

function formatLayer({ y, glyphs, lines, shapes }, getGlyphId) {
  const strokes = formatLines(lines).map(
    ({ thickness, pathData }) =>
      `<path fill="none" stroke="currentColor" stroke-width="${round(thickness)}" d="${pathData}"/>`
  );
  const fills = shapes.map((shape) => `<path d="${shape}"/>`);
  const uses = glyphs.map(({ glyph, x, y: glyphY, role }) => {
    const roleAttribute = role ? ` class="${role}"` : '';
    return `<use href="#${getGlyphId(glyph)}" x="${round(x)}" y="${round(glyphY)}"${roleAttribute}/>`;
  });
  return `<g transform="translate(0 ${round(y)})">${[...strokes, ...fills, ...uses].join('')}</g>`;
}

/** Each page defines the outlines that it uses once, and refers to them. */
function formatSystems(systems, pageNumber) {
  const usedGlyphs = new Set();
  const getGlyphId = (glyph) => {
    usedGlyphs.add(glyph);
    return `p${pageNumber}${glyph.id}`;
  };
  const groups = systems.map(({ line, scale, x, y }) => {
    const layers = line.layers.map((layer) => formatLayer(layer, getGlyphId)).join('');
    return `<g transform="translate(${x} ${round(y)}) scale(${scale.toFixed(4)})">${layers}</g>`;
  });
  const definitions = [...usedGlyphs].map(
    (glyph) => `<path id="${getGlyphId(glyph)}" d="M0 0${glyph.getRelativePath()}"/>`
  );
  return `<defs>${definitions.join('')}</defs>${groups.join('')}`;
}

/**
 * Returns a self-contained HTML document with one vector page per sheet of `paper`, for printing.
 * Yields progress.
 */
export function* buildScoreHtml({ song, arrangement, levelName, paper }) {
  const notation = createNotation(song, arrangement.notes);
  const pageSteps = layOutPages(notation, paper, LEVEL_SCALES[arrangement.level]);
  const pages = yield* scaleProgress(pageSteps, 0, 0.9);
  // A page's picture is slightly shorter than the sheet, so rounding cannot add a blank page.
  const viewBox = `0 0 ${paper.width} ${paper.height - 12}`;
  const pictures = [];
  for (const systems of pages) {
    const pageNumber = pictures.length + 1;
    const content =
      (pageNumber === 1 ? formatHeading(song, levelName, paper) : '') +
      formatSystems(systems, pageNumber) +
      formatFooter(song, levelName, paper, pageNumber, pages.length);
    pictures.push(`<svg viewBox="${viewBox}">${content}</svg>`);
    yield 0.9 + (0.1 * pageNumber) / pages.length;
  }
  return `<!DOCTYPE html>
<html lang="en-GB"><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(song.title)}</title>
<style>
@page { size: ${paper.width}pt ${paper.height}pt; margin: 0; }
body { margin: 0; }
svg { display: block; width: 100%; page-break-inside: avoid; }
svg + svg { page-break-before: always; }
</style></head>
<body>${pictures.join('\n')}</body></html>`;
}
