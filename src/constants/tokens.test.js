import { darkColors, lightColors } from './tokens';
import { TONES } from './tones';

const MIN_TEXT_CONTRAST = 4.5;

function parseColor(color) {
  if (color.startsWith('#')) return [...color.match(/\w\w/g).map((hex) => parseInt(hex, 16)), 1];
  return color.match(/[\d.]+/g).map(Number);
}

/** Returns the WCAG relative luminance of `color` drawn over the opaque `baseColor`. */
function getLuminance(color, baseColor = color) {
  const [channels, baseChannels] = [color, baseColor].map(parseColor);
  const alpha = channels[3];
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const value = (channels[index] * alpha + baseChannels[index] * (1 - alpha)) / 255;
    return sum + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function getContrast(textColor, fillColor, baseColor) {
  const luminances = [getLuminance(textColor), getLuminance(fillColor, baseColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const SURFACE_NAMES = ['background', 'card'];
const TEXT_NAMES = [
  'text',
  'textMuted',
  'accentText',
  'leftHand',
  'rightHand',
  'success',
  'danger',
];

// Each is [text, fill, the surface below the fill].
const COMBINATIONS = SURFACE_NAMES.flatMap((surface) => [
  ...TEXT_NAMES.map((text) => [text, surface, surface]),
  ...Object.values(TONES).flatMap(({ foreground, background }) =>
    [foreground, 'text', 'accentText'].map((text) => [text, background, surface])
  ),
]);

test.each([
  ['dark', darkColors],
  ['light', lightColors],
])('text in the %s theme has a contrast of 4.5 on every surface and tone', (_, colors) => {
  const failingCombinations = COMBINATIONS.filter(
    (names) => getContrast(...names.map((name) => colors[name])) < MIN_TEXT_CONTRAST
  );
  expect(failingCombinations).toEqual([]);
});
