import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

const NO_MARGINS = { top: 0, right: 0, bottom: 0, left: 0 };

export const printer = {
  /** Resolves to the bytes of `html` as a PDF whose pages are `width` by `height` points. */
  async printPdf({ html, width, height }) {
    const { uri } = await printToFileAsync({ html, width, height, margins: NO_MARGINS });
    const temporaryFile = new File(uri);
    try {
      return await temporaryFile.bytes();
    } finally {
      temporaryFile.delete();
    }
  },
};
