import { engraveLine } from '../engraving/engraveLine';
import { frameLine } from '../engraving/spaceBars';
import { createSystemSpec, fitSystems } from './breakSystems';

const MAX_STRETCH = 4;
const MIN_PREVIEW_SCALE = 0.55;
const PREVIEW_STRETCH = 0.9;

/**
 * Engraves a system to fill `width` dp, at `maxScale` or the largest scale at which it fits
 * `height`. Returns `{line, scale}`.
 */
export function engraveToFit(notation, spec, { width, height = Infinity, maxScale, ...options }) {
  const engraveAtScale = (scale) =>
    engraveLine(notation, spec, { maxStretch: MAX_STRETCH, ...options, width: width / scale });
  let line = engraveAtScale(maxScale);
  if (line.height * maxScale > height) line = engraveAtScale(height / line.height);
  return { line, scale: Math.min(maxScale, width / line.width, height / line.height) };
}

/** Engraves the opening systems. The scale drops, within reason, until two bars fit the first. */
export function engravePreview(notation, { width, height, maxScale, systemCount }) {
  const openingSpec = createSystemSpec(notation, 1, Math.min(2, notation.barCount));
  const openingScale = width / (frameLine(notation, openingSpec).getWidth(PREVIEW_STRETCH) + 1);
  const scale = openingScale < MIN_PREVIEW_SCALE ? maxScale : Math.min(maxScale, openingScale);
  return fitSystems(notation, 1, width / scale, systemCount).map((spec) =>
    engraveToFit(notation, spec, { width, height, maxScale: scale })
  );
}
