import { getSourceType, MAX_FILE_BYTES } from '../../domain/parsing/fileTypes';

const MAX_PAGE_COUNT = 50;

/** Returns why `pickedFiles` (`{name, size}`) are refused before they are read, or `null`. */
export function checkPickedFiles(pickedFiles) {
  if (pickedFiles.some((file) => !getSourceType(file.name))) return 'unsupported';
  if (pickedFiles.some((file) => file.size === 0)) return 'empty';
  if (pickedFiles.length > MAX_PAGE_COUNT) return 'too_long';
  if (getTotalSize(pickedFiles) > MAX_FILE_BYTES) return 'too_large';
  return null;
}

function getTotalSize(pickedFiles) {
  return pickedFiles.reduce((byteCount, file) => byteCount + file.size, 0);
}
