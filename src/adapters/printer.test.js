import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { printer } from './printer';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));

test('printing returns the bytes of the PDF and leaves no copy in the cache', async () => {
  const bytes = Uint8Array.of(37, 80, 68, 70);
  const cachedFile = { bytes: async () => bytes, delete: jest.fn() };
  printToFileAsync.mockResolvedValue({ uri: 'file:///cache/print.pdf' });
  File.mockImplementation(() => cachedFile);

  await expect(printer.printPdf({ html: '<p>', width: 595, height: 842 })).resolves.toBe(bytes);
  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ width: 595, height: 842 })
  );
  expect(cachedFile.delete).toHaveBeenCalled();
});
