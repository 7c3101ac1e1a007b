import { waitFor } from '@testing-library/react-native';
import { press, renderApp } from '../../dev/testing/renderApp';
import { createWaltzFile } from '../fixtures/songFiles';

/** Reads the finger numbers of a printed page, whose glyph ids hold their code points. */
function listFingers(html) {
  return [...html.matchAll(/<use href="#p\d+g(\w+)-[^>]*class="finger"/g)].map(([, code]) =>
    Number(String.fromCharCode(parseInt(code, 16)))
  );
}

test('check 10: Export PDF at the Easy level shares a PDF that shows the fingering', async () => {
  const { adapters, services, importFile } = await renderApp();
  const songId = await importFile(createWaltzFile());

  await press(/^Easy/, 'radio');
  await press('Export PDF');

  await waitFor(() => expect(adapters.sharing.sharedUris).toHaveLength(1));
  const pdfPath = `${services.songs.getDirectory(songId)}/pdf/easy/Evening waltz - Easy.pdf`;
  expect(adapters.sharing.sharedUris).toEqual([adapters.files.getUri(pdfPath)]);
  // The printer's stand-in stores the HTML that it was given.
  const fingers = listFingers(await adapters.files.readText(pdfPath));
  const { arrangement } = await services.songs.loadLesson(songId, 'easy');
  expect(fingers.sort()).toEqual(arrangement.notes.map((note) => note.finger).sort());
});
