// The print engine chooses the font, so widths are upper estimates, in ems.
const NARROW_WIDTH = 0.54;
const CAPITAL_WIDTH = 0.76;
const FULL_WIDTH = 1.05;
const FIRST_WIDE_CODE_POINT = 0x1100;

export function escapeHtml(text) {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function estimateWidth(characters) {
  return characters.reduce((width, character) => {
    if (character.codePointAt(0) >= FIRST_WIDE_CODE_POINT) return width + FULL_WIDTH;
    return width + (character === character.toLowerCase() ? NARROW_WIDTH : CAPITAL_WIDTH);
  }, 0);
}

function countFittingCharacters(characters, maxWidth) {
  let width = 0;
  const count = characters.findIndex(
    (character) => (width += estimateWidth([character])) > maxWidth
  );
  return count < 0 ? characters.length : count;
}

/** Fits `text` into `width` by shrinking, then wrapping, then cutting it: `{lines, fontSize}`. */
export function fitText(text, width, { maxFontSize, minFontSize, maxLineCount = 1 }) {
  let characters = [...text.trim().replace(/\s+/g, ' ')];
  const fontSize = Math.max(minFontSize, Math.min(maxFontSize, width / estimateWidth(characters)));
  const lines = [];
  while (characters.length > 0 && lines.length < maxLineCount) {
    const count = countFittingCharacters(characters, width / fontSize + 0.01);
    const spaceIndex = count < characters.length ? characters.lastIndexOf(' ', count) : -1;
    const breakIndex = spaceIndex > 0 ? spaceIndex : count;
    lines.push(characters.slice(0, breakIndex).join('').trim());
    characters = characters.slice(breakIndex);
  }
  if (characters.length > 0) lines[lines.length - 1] += '…';
  return { lines, fontSize };
}
