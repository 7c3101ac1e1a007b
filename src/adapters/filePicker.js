import * as DocumentPicker from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

// Neither system has a type for MusicXML, so it appears as generic binary data, XML or a zip file.
// The importer checks the extension.
const DOCUMENT_TYPES = [
  'audio/*',
  'image/*',
  'application/pdf',
  'application/xml',
  'text/xml',
  'application/zip',
  'application/ogg',
  'application/x-midi',
  'application/vnd.recordare.musicxml',
  'application/vnd.recordare.musicxml+xml',
  'application/octet-stream',
];
const JPEG_OPTIONS = { format: SaveFormat.JPEG, compress: 0.9 };

function describeFile(uri, name) {
  return { uri, name, size: new File(uri).size };
}

async function convertToJpeg(uri, name) {
  const context = ImageManipulator.manipulate(uri);
  const image = await context.renderAsync();
  const jpeg = await image.saveAsync(JPEG_OPTIONS);
  // A decoded 12-megapixel photo is 48 MB, which would otherwise be held until garbage collection.
  context.release();
  image.release();
  return describeFile(jpeg.uri, `${name.replace(/\.[^.]*$/, '')}.jpg`);
}

async function convertPhotos({ assets }) {
  const photos = [];
  for (const asset of assets ?? []) {
    photos.push(await convertToJpeg(asset.uri, asset.fileName ?? 'Photo'));
  }
  return photos;
}

/** Each function resolves to `[{uri, name, size}]`, which is empty if the user cancels. */
export const filePicker = {
  async pickDocument() {
    const { assets } = await DocumentPicker.getDocumentAsync({ type: DOCUMENT_TYPES });
    if (!assets) return [];
    const [{ uri, name }] = assets;
    return [/\.heic$/i.test(name) ? await convertToJpeg(uri, name) : describeFile(uri, name)];
  },

  /** Rejects with `code` `camera_denied` without the camera permission. */
  async takePhoto() {
    if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) {
      throw Object.assign(new Error('Camera permission is denied'), { code: 'camera_denied' });
    }
    return convertPhotos(await ImagePicker.launchCameraAsync());
  },

  async pickPhotos() {
    const options = { allowsMultipleSelection: true, orderedSelection: true };
    return convertPhotos(await ImagePicker.launchImageLibraryAsync(options));
  },
};
