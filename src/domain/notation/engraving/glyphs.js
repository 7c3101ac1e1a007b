import glyphTable from '../glyphs.generated.json';

/** Drawing units: y grows downwards, a staff space is 10 and a staff's top line is at y = 0. */
export const STAFF_HEIGHT = 40;
export const MUSIC_FONT_SIZE = 40;

export const GLYPHS = {
  brace: '\ue000',
  segno: '\ue047',
  coda: '\ue048',
  treble: '\ue050',
  bass: '\ue062',
  wholeHead: '\ue0a2',
  blackHead: '\ue0a4',
  crossHead: '\ue0a9',
  dot: '\ue1e7',
  octaveUp: '\ue511',
  octaveDown: '\ue51c',
  metronomeHalf: '\ueca3',
  metronomeQuarter: '\ueca5',
  metronomeEighth: '\ueca7',
};

const FALLBACK_GLYPH = glyphTable.glyphs['?'.charCodeAt(0)];
const scaledGlyphsBySize = new Map();

export function getPositionY(staffPosition) {
  return STAFF_HEIGHT / 2 - 5 * staffPosition;
}

/** Converts an outline to relative commands, so that one leading move positions all of it. */
function toRelativePath(outline, scale) {
  let current = [0, 0];
  let contourStart = current;
  return outline.replace(/([MLQCZ])([^MLQCZ]*)/g, (_, command, operands) => {
    if (command === 'Z') {
      current = contourStart;
      return 'z';
    }
    const hundredths = operands.split(' ').map((value) => Math.round(value * scale * 100));
    const offsets = hundredths.map((value, index) => (value - current[index % 2]) / 100);
    current = hundredths.slice(-2);
    if (command === 'M') contourStart = current;
    return command.toLowerCase() + offsets.join(' ');
  });
}

function scaleGlyph(code, fontSize) {
  const { advance, box, outline } = glyphTable.glyphs[code] ?? FALLBACK_GLYPH;
  const scale = fontSize / glyphTable.unitsPerEm;
  const [left, top, right, bottom] = box.map((value) => value * scale);
  let relativePath;
  return {
    id: `g${code.toString(16)}-${Math.round(fontSize * 10)}`,
    character: String.fromCharCode(code),
    advance: advance * scale,
    left,
    top,
    right,
    bottom,
    getRelativePath: () => (relativePath ??= toRelativePath(outline, scale)),
  };
}

/** Returns the metrics and outline of `character`, relative to its origin on the baseline. */
export function getGlyph(character, fontSize = MUSIC_FONT_SIZE) {
  if (!scaledGlyphsBySize.has(fontSize)) scaledGlyphsBySize.set(fontSize, new Map());
  const glyphs = scaledGlyphsBySize.get(fontSize);
  if (!glyphs.has(character)) glyphs.set(character, scaleGlyph(character.charCodeAt(0), fontSize));
  return glyphs.get(character);
}

/** Returns `{width, top, bottom}`: the advance and the extent of the ink around the baseline. */
export function measureText(text, fontSize) {
  const metrics = { width: 0, top: text ? Infinity : 0, bottom: text ? -Infinity : 0 };
  for (let index = 0; index < text.length; index++) {
    const glyph = getGlyph(text[index], fontSize);
    metrics.width += glyph.advance;
    metrics.top = Math.min(metrics.top, glyph.top);
    metrics.bottom = Math.max(metrics.bottom, glyph.bottom);
  }
  return metrics;
}
