export const MAX_FILE_BYTES = 50 * 1024 * 1024;

const EXTENSIONS_BY_SOURCE_TYPE = {
  midi: ['mid', 'midi', 'kar', 'rmi'],
  musicxml: ['musicxml'],
  mxl: ['mxl'],
  xml: ['xml'],
  pdf: ['pdf'],
  image: ['png', 'jpg', 'jpeg', 'heic', 'webp'],
  audio: ['mp3', 'm4a', 'aac', 'wav', 'aiff', 'flac', 'ogg', 'opus'],
};
const ON_DEVICE_SOURCE_TYPES = ['midi', 'musicxml', 'mxl', 'xml'];

/** Returns the `sourceType` for the extension of `fileName`, or null if it is not accepted. */
export function getSourceType(fileName) {
  const extension = /\.([^.]+)$/.exec(fileName)?.[1].toLowerCase();
  const sourceTypes = Object.keys(EXTENSIONS_BY_SOURCE_TYPE);
  return sourceTypes.find((type) => EXTENSIONS_BY_SOURCE_TYPE[type].includes(extension)) ?? null;
}

export function isParsedOnDevice(sourceType) {
  return ON_DEVICE_SOURCE_TYPES.includes(sourceType);
}
