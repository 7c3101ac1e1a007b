import { createCoreFixture } from '../../../dev/testing/createCoreFixture';
import { waitForState } from '../../../dev/testing/waitForState';
import { createWaltzFile } from '../../../e2e/fixtures/songFiles';
import { createAdjustmentEditor } from './createAdjustmentEditor';

async function openEditor(edits) {
  const { songs, adapters, importFile } = await createCoreFixture();
  const { id: songId } = await importFile(createWaltzFile());
  if (edits) await songs.applyEdits(songId, edits);
  const editor = createAdjustmentEditor({ songs, songId });
  await editor.load();
  const waitForSave = () =>
    waitForState(editor.store, () => editor.store.getState().status !== 'saving');
  return { songs, songId, adapters, editor, waitForSave };
}

test('changes made during a rebuild are saved together', async () => {
  const { songs, songId, editor, waitForSave } = await openEditor();
  const { revision } = songs.getSong(songId);

  [1, 2, 3, 4, 5].forEach((transposeSemitones) => editor.change({ transposeSemitones }));
  await waitForSave();

  expect(songs.getSong(songId)).toMatchObject({ keySig: 'F major', revision: revision + 2 });
});

test('an undo during a rebuild restores the song', async () => {
  const { songs, songId, editor, waitForSave } = await openEditor();

  editor.change({ transposeSemitones: 2 });
  editor.undo();
  await waitForSave();

  expect(songs.getSong(songId).keySig).toBe('C major');
});

test('a reset keeps the corrections', async () => {
  const corrections = [{ type: 'delete', noteId: 0 }];
  const { songs, songId, editor, waitForSave } = await openEditor({
    adjustments: { swapHands: true },
    corrections,
  });

  editor.reset();
  await waitForSave();

  expect(await songs.loadEdits(songId)).toEqual({ adjustments: {}, corrections });
});

test('a change that alters nothing adds no undo step', async () => {
  const { editor } = await openEditor();
  editor.change({ tempoFactor: 1 });
  expect(editor.store.getState()).toMatchObject({ status: 'saved', history: [] });
});

test('a source that cannot be read fails the load', async () => {
  const { songs, songId, adapters, editor } = await openEditor();
  await adapters.files.remove(songs.getDirectory(songId));
  await editor.load();
  expect(editor.store.getState().status).toBe('loadFailed');
});
