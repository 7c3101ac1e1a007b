import { htmlPrinter } from '../../dev/standIns/htmlPrinter';
import { createMemorySharing } from '../../dev/standIns/memorySharing';
import { createCoreFixture } from '../../dev/testing/createCoreFixture';
import { createWaltzFile } from '../../e2e/fixtures/songFiles';
import { createPdfExporter, getPdfFileName } from './createPdfExporter';

async function createFixture({ printer = htmlPrinter, regionCode = 'GB' } = {}) {
  const { adapters, songs, importFile } = await createCoreFixture();
  const { id: songId } = await importFile(createWaltzFile());
  const sharing = createMemorySharing();
  const locale = { getRegionCode: () => regionCode };
  const exporter = createPdfExporter({ ...adapters, songs, printer, sharing, locale });
  const listPdfPaths = async () =>
    (await adapters.files.listPaths()).filter((path) => path.endsWith('.pdf'));

  async function exportAndRead() {
    await exporter.sharePdf(songId, 'pro');
    return adapters.files.readText((await listPdfPaths())[0]);
  }
  return { songs, songId, sharing, exporter, listPdfPaths, exportAndRead };
}

test('a rename replaces the PDF, in its name and in its heading', async () => {
  const { songs, songId, listPdfPaths, exportAndRead } = await createFixture();
  await exportAndRead();
  await songs.rename(songId, 'Morning waltz');

  expect(await exportAndRead()).toContain('>Morning waltz</text>');
  expect(await listPdfPaths()).toEqual([expect.stringMatching(/\/Morning waltz - Pro\.pdf$/)]);
});

test.each([
  ['an adjustment', { adjustments: { transposeSemitones: 2 }, corrections: [] }],
  ['a correction', { adjustments: {}, corrections: [{ type: 'delete', noteId: 0 }] }],
])('the PDF follows %s', async (_, edits) => {
  const { songs, songId, exportAndRead } = await createFixture();
  const original = await exportAndRead();
  await songs.applyEdits(songId, edits);
  expect(await exportAndRead()).not.toBe(original);
});

test('the PDF is deleted with the song', async () => {
  const { songs, songId, listPdfPaths, exportAndRead } = await createFixture();
  await exportAndRead();
  await songs.remove(songId);
  expect(await listPdfPaths()).toEqual([]);
});

test('a song deleted while it prints leaves no file and opens no share sheet', async () => {
  const printPdf = async (job) => {
    await fixture.songs.remove(fixture.songId);
    return htmlPrinter.printPdf(job);
  };
  const fixture = await createFixture({ printer: { printPdf } });
  await fixture.exporter.sharePdf(fixture.songId, 'easy');

  expect(await fixture.listPdfPaths()).toEqual([]);
  expect(fixture.sharing.sharedUris).toEqual([]);
});

test('the printer is given the paper size of the region', async () => {
  const printPdf = jest.fn(htmlPrinter.printPdf);
  await (await createFixture({ printer: { printPdf }, regionCode: 'CA' })).exportAndRead();
  expect(printPdf).toHaveBeenCalledWith(expect.objectContaining({ width: 612, height: 792 }));
});

test.each([
  ['Für Elise', 'Für Elise - Easy.pdf'],
  ['../../secrets', 'secrets - Easy.pdf'],
  ['Nocturne #2: 100% "live"?', 'Nocturne 2 100 live - Easy.pdf'],
  ['???', 'Score - Easy.pdf'],
  ['🎹'.repeat(120), `${'🎹'.repeat(50)} - Easy.pdf`],
])('the title %s gives a safe file name', (title, expected) => {
  expect(getPdfFileName(title, 'easy')).toBe(expected);
});
