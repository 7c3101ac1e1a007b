import { screen } from '@testing-library/react-native';
import { renderApp } from '../../dev/testing/renderApp';

test('check 3: a .docx file is rejected before upload as an unsupported file', async () => {
  const { adapters, pickFile } = await renderApp();

  await pickFile({ name: 'Lyrics.docx', bytes: new Uint8Array(64) });

  expect(await screen.findByText('Unsupported file')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Create lesson' })).toBeNull();
  expect(await adapters.files.listPaths()).toEqual([]);
});
