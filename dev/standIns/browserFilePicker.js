import * as DocumentPicker from 'expo-document-picker';

async function pickFiles(options) {
  const { assets } = await DocumentPicker.getDocumentAsync({ base64: false, ...options });
  return (assets ?? []).map(({ uri, name, size }) => ({ uri, name, size }));
}

export const browserFilePicker = {
  pickDocument: () => pickFiles(),
  takePhoto: () => pickFiles({ type: 'image/*' }),
  pickPhotos: () => pickFiles({ type: 'image/*', multiple: true }),
};
