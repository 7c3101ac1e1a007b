import ReactNativeFormData from 'react-native/Libraries/Network/FormData';
import { http } from './http';

jest.mock('./files', () => ({ files: { getUri: (path) => `file:///documents/${path}` } }));

/** Starts an upload with React Native's FormData, and resolves to its XMLHttpRequest. */
function startUpload(options) {
  return new Promise((resolve) => {
    const request = { upload: {}, open: jest.fn(), setRequestHeader: jest.fn() };
    request.abort = () => request.onabort();
    request.send = (form) => resolve({ request, form, response });
    Object.assign(globalThis, {
      FormData: ReactNativeFormData,
      XMLHttpRequest: jest.fn(() => request),
    });
    const response = http.uploadForm({
      url: 'https://api.test/files',
      headers: {},
      fields: { title: 'Waltz' },
      filePaths: ['songs/1/original-1.jpg', 'songs/1/original-2.jpg'],
      signal: new AbortController().signal,
      ...options,
    });
  });
}

test('an upload gives the native layer each file by URI, in order', async () => {
  const { form } = await startUpload();
  expect(form.getParts()).toMatchObject([
    { fieldName: 'title', string: 'Waltz' },
    { fieldName: 'file', uri: 'file:///documents/songs/1/original-1.jpg', name: 'original-1.jpg' },
    { fieldName: 'file', uri: 'file:///documents/songs/1/original-2.jpg', name: 'original-2.jpg' },
  ]);
});

test('an upload reports its progress as a fraction', async () => {
  const onProgress = jest.fn();
  const { request } = await startUpload({ onProgress });
  request.upload.onprogress({ loaded: 25, total: 100 });
  expect(onProgress).toHaveBeenCalledWith(0.25);
});

test('aborting the signal rejects the upload', async () => {
  const controller = new AbortController();
  const { response } = await startUpload({ signal: controller.signal });
  controller.abort();
  await expect(response).rejects.toThrow('aborted');
});
