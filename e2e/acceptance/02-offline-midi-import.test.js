import { act, screen } from '@testing-library/react-native';
import { press, renderApp } from '../../dev/testing/renderApp';
import { createWaltzFile } from '../fixtures/songFiles';

async function readNoteCount(levelName) {
  await press(levelName, 'radio');
  const description = await screen.findByText(/ · \d+ notes$/);
  return Number(/(\d+)\snotes$/.exec(description.props.children)[1]);
}

test('check 2: a MIDI file imported offline gets three levels, each with more notes', async () => {
  const { adapters, importFile } = await renderApp();
  await act(async () => adapters.network.setOnline(false));

  await importFile(createWaltzFile());

  const easyCount = await readNoteCount('Easy');
  const mediumCount = await readNoteCount('Medium');
  expect(mediumCount).toBeGreaterThan(easyCount);
  expect(mediumCount).toBeLessThan(await readNoteCount('Pro'));
});
