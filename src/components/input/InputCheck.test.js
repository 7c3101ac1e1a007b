import { act, screen } from '@testing-library/react-native';
import { openTab, press, renderApp } from '../../../dev/testing/renderApp';

test.each([
  ['a', 'That’s middle C'],
  ['g', 'That was G4. Try further to the left.'],
])('key %s shows "%s"', async (key, expectedText) => {
  const { adapters } = await renderApp();
  await openTab('Settings');
  await press('Default input');
  await press('Computer keyboard', 'radio');

  await act(async () => adapters.hardwareKeys.press(key));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
