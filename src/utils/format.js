const BYTES_PER_KILOBYTE = 1024;
const BYTES_PER_MEGABYTE = 1024 * 1024;

/** `formatCount(1, 'bar')` is "1 bar"; `formatCount(2, 'bar')` is "2 bars". */
export function formatCount(count, noun) {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatFileSize(byteCount) {
  if (byteCount >= BYTES_PER_MEGABYTE) return `${(byteCount / BYTES_PER_MEGABYTE).toFixed(1)} MB`;
  return `${Math.ceil(byteCount / BYTES_PER_KILOBYTE)} KB`;
}

/** Joins the truthy `parts` into one line of details. */
export function joinDetails(parts) {
  return parts.filter(Boolean).join(' · ');
}
