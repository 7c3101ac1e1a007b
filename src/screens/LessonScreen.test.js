import { screen, waitFor } from '@testing-library/react-native';
import { press, renderApp } from '../../dev/testing/renderApp';

test('the piece can be heard before it is played', async () => {
  const { adapters } = await renderApp();
  await press('Start lesson');
  await press('Listen');
  await waitFor(() => expect(adapters.audioOutput.playbacks).not.toEqual([]), { timeout: 5000 });
});

test('the explanation stays if the piece cannot be read', async () => {
  const { services } = await renderApp();
  jest.spyOn(services.songs, 'loadLesson').mockRejectedValue(new Error('Reading failed'));
  await press('Start lesson');
  expect(await screen.findByText(/couldn’t draw this lesson/)).toBeOnTheScreen();
  expect(screen.getByText('Your goal')).toBeOnTheScreen();
});
