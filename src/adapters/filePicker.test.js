import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { createMemoryFilePicker } from '../../dev/standIns/memoryFilePicker';
import { filePicker } from './filePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

const CANCELLED = { canceled: true, assets: null };

function writeCacheFile(name, content) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(content);
  return file.uri;
}

function mockConversion() {
  const uri = writeCacheFile('converted.jpg', 'JPEG');
  const image = { saveAsync: async () => ({ uri }), release: jest.fn() };
  const context = { renderAsync: async () => image, release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { uri, image, context };
}

beforeEach(() => {
  getDocumentAsync.mockResolvedValue(CANCELLED);
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockResolvedValue(CANCELLED);
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(CANCELLED);
});

describe.each([
  ['device', filePicker],
  ['memory', createMemoryFilePicker()],
])('%s file picker', (_, picker) => {
  test.each(['pickDocument', 'takePhoto', 'pickPhotos'])(
    'a cancelled %s resolves to no files',
    async (functionName) => {
      expect(await picker[functionName]()).toEqual([]);
    }
  );
});

test('a HEIC document becomes a JPEG', async () => {
  const { uri } = mockConversion();
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: 'file:///a.heic', name: 'Page.HEIC' }] });
  expect(await filePicker.pickDocument()).toEqual([{ uri, name: 'Page.jpg', size: 4 }]);
});

test('a decoded photo is released once it is saved', async () => {
  const { image, context } = mockConversion();
  ImagePicker.launchCameraAsync.mockResolvedValue({ assets: [{ uri: 'file:///a.jpg' }] });
  await filePicker.takePhoto();
  expect(image.release).toHaveBeenCalled();
  expect(context.release).toHaveBeenCalled();
});

test('a denied camera rejects with camera_denied', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  await expect(filePicker.takePhoto()).rejects.toMatchObject({ code: 'camera_denied' });
});
