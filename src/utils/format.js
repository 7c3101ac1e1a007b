const BYTES_PER_KILOBYTE = 1024;
const BYTES_PER_MEGABYTE = 1024 * 1024;
const NO_BREAK_SPACE = '\u00a0';
const MAX_UNBROKEN_LENGTH = 16;

/** `formatCount(1, 'bar')` is "1 bar"; `formatCount(2, 'bar')` is "2 bars". */
export function formatCount(count, noun) {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatFileSize(byteCount) {
  if (byteCount >= BYTES_PER_MEGABYTE) return `${(byteCount / BYTES_PER_MEGABYTE).toFixed(1)} MB`;
  return `${Math.ceil(byteCount / BYTES_PER_KILOBYTE)} KB`;
}

/** Rounds down, so that 79.9% never reads as the pass mark. */
export function formatWholeAccuracy(accuracy) {
  return `${Math.floor(accuracy)}%`;
}

/** Joins the truthy `parts`. A line breaks neither before a separator nor inside a short part. */
export function joinDetails(parts) {
  return parts
    .filter(Boolean)
    .map((part) => (part.length <= MAX_UNBROKEN_LENGTH ? part.replace(/ /g, NO_BREAK_SPACE) : part))
    .join(`${NO_BREAK_SPACE}· `);
}
