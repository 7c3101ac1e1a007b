export const SOURCE_TYPE_NAMES = {
  midi: 'MIDI',
  musicxml: 'MusicXML',
  mxl: 'MusicXML',
  xml: 'MusicXML',
  audio: 'Recording',
  pdf: 'PDF',
  image: 'Photo',
};

const IMPORT_ERRORS = {
  unsupported: {
    title: 'Unsupported file',
    message: 'Choose a MIDI or MusicXML file, a recording, a PDF or a photo of a score.',
  },
  empty: {
    title: 'This file is empty',
    message: 'Download or export it again, then choose the new copy.',
  },
  too_large: {
    title: 'This file is too large',
    message: 'Files can be up to 50 MB. Choose a smaller one, or fewer pages.',
  },
  unreadable: {
    title: 'We couldn’t read this file',
    message: 'It may be damaged, incomplete or protected by a password. Try another copy of it.',
  },
  too_long: {
    title: 'This piece is too long',
    message:
      'The limit is 10 minutes of audio, 50 pages or 50,000 notes. Try one movement at a time.',
  },
  no_notes: {
    title: 'We couldn’t find any notes',
    message: 'Try a file with a piano part, a solo piano recording, or a clearer page of music.',
  },
  interrupted: {
    isTransient: true,
    title: 'The import was interrupted',
    message: 'Your file is still here, so you can try again.',
  },
  not_saved: {
    isTransient: true,
    title: 'We couldn’t save this song',
    message: 'Your device may be full. Free up some space and try again.',
  },
  quota_exceeded: {
    isTransient: true,
    title: 'Your upload storage is full',
    message: 'Delete a recording, PDF or photo that you no longer need, then try again.',
  },
  camera_denied: {
    title: 'Fermata can’t use the camera',
    message: 'Allow the camera in Settings, or choose a photo that you have already taken.',
  },
};

const PHOTO_ADVICE =
  'Photograph printed music flat, in even light, with the whole page in the frame.';
const PHOTO_ERRORS = {
  unreadable: { title: 'We couldn’t read this photo', message: PHOTO_ADVICE },
  no_notes: { ...IMPORT_ERRORS.no_notes, message: PHOTO_ADVICE },
};

/** Returns `{title, message, isTransient?}`. After a transient error the same file can succeed. */
export function getImportError(errorCode, sourceType) {
  const photoError = sourceType === 'image' ? PHOTO_ERRORS[errorCode] : undefined;
  return photoError ?? IMPORT_ERRORS[errorCode] ?? IMPORT_ERRORS.unreadable;
}
