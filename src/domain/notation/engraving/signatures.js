import { getGlyph, GLYPHS, measureText } from './glyphs';
import { createStave, recordStamp } from './vexflow';

const KEY_NAMES = 'Cb Gb Db Ab Eb Bb F C G D A E B F# C#'.split(' ');
const CLEF_LINE_YS = { treble: 30, bass: 10 };
const CLEF_CHANGE_FONT_SIZE = 30;
const CLEF_WIDTH = 34;
const SIGNATURE_PADDING = 7;

export const CLEF_CHANGE_WIDTH = getGlyph(GLYPHS.bass, CLEF_CHANGE_FONT_SIZE).advance + 4;

/** Returns the stamp, with its `width`, of the last modifier that `addModifier` puts on a stave. */
function getSignature(cacheKey, addModifier) {
  const stamp = recordStamp(cacheKey, (context) => {
    addModifier(createStave().setContext(context)).getModifiers().pop().setX(0).draw();
  });
  stamp.width ??= Math.max(
    0,
    ...stamp.texts.map(({ text, x, fontSize }) => x + measureText(text, fontSize).width)
  );
  return stamp;
}

function getKeySignature(clef, keyFifths, cancelledFifths) {
  // Naturals cancel the old key only where the new one has no signature to replace it.
  const cancelledKey = keyFifths === 0 ? KEY_NAMES[cancelledFifths + 7] : undefined;
  const key = KEY_NAMES[keyFifths + 7];
  return getSignature(`${clef} ${key} ${cancelledKey}`, (stave) =>
    stave.addClef(clef).addKeySignature(key, cancelledKey)
  );
}

/**
 * Lays out what opens a bar on each staff: any of clefs, a key signature and a time signature.
 * Returns `{width, draw(drawing, staffIndex, x)}`.
 */
export function layOutSignatures({ clefs, hasClef, keyFifths, cancelledFifths, timeSig }) {
  const items = [];
  if (keyFifths !== undefined) {
    items.push(clefs.map((clef) => getKeySignature(clef, keyFifths, cancelledFifths)));
  }
  if (timeSig) {
    items.push(clefs.map(() => getSignature(timeSig, (stave) => stave.addTimeSignature(timeSig))));
  }
  let width = hasClef ? CLEF_WIDTH : 0;
  const positionedItems = items
    .filter(([signature]) => signature.width > 0)
    .map((signatures) => {
      const offset = width + SIGNATURE_PADDING;
      width = offset + signatures[0].width;
      return { offset, signatures };
    });

  function draw(drawing, staffIndex, x) {
    const clef = clefs[staffIndex];
    if (hasClef) drawing.addText(GLYPHS[clef], x + SIGNATURE_PADDING, CLEF_LINE_YS[clef]);
    for (const { offset, signatures } of positionedItems) {
      drawing.addStamp(signatures[staffIndex], x + offset);
    }
  }
  return { width, draw };
}

export function drawClefChange(drawing, clef, x) {
  drawing.addText(GLYPHS[clef], x, CLEF_LINE_YS[clef], CLEF_CHANGE_FONT_SIZE);
}
