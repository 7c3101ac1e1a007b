import { act } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { openTab, renderApp } from '../../dev/testing/renderApp';

const FOLDED = { width: 344, height: 882, scale: 2, fontScale: 1 };
const UNFOLDED = { width: 690, height: 829, scale: 2, fontScale: 1 };

const resizeScreen = (screen, window = screen) => act(() => Dimensions.set({ screen, window }));

async function launchOnScreen(screen, window) {
  resizeScreen(screen, window);
  return (await renderApp()).adapters.orientation;
}

test('a phone is locked to landscape only while an instrument screen is open', async () => {
  const orientation = await launchOnScreen(FOLDED);
  await openTab('Free Play');
  expect(orientation.getLock()).toBe('landscape');

  await openTab('Home');
  expect(orientation.getLock()).toBe('portrait');
});

test('unfolding releases the lock', async () => {
  const orientation = await launchOnScreen(FOLDED);
  expect(orientation.getLock()).toBe('portrait');

  resizeScreen(UNFOLDED);
  expect(orientation.getLock()).toBe('none');
});

test('folding on an instrument screen locks to landscape', async () => {
  const orientation = await launchOnScreen(UNFOLDED);
  await openTab('Free Play');

  resizeScreen(FOLDED);
  expect(orientation.getLock()).toBe('landscape');
});

test('a phone-sized window on a large screen is not locked', async () => {
  const orientation = await launchOnScreen(UNFOLDED, FOLDED);
  expect(orientation.getLock()).toBe('none');
});
