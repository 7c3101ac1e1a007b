import { act, fireEvent, screen } from '@testing-library/react-native';
import { getPitchName } from '../../src/domain/music/pitch';
import { renderApp } from './renderApp';

const TICK_WAIT_MS = 40;

const getKeyLabel = (pitch) => `${getPitchName(pitch)} key`;

/** Presses and releases an on-screen key. */
export function playKey(pitch) {
  const event = { nativeEvent: { actionName: 'activate' } };
  return act(async () =>
    fireEvent(screen.getByLabelText(getKeyLabel(pitch)), 'accessibilityAction', event)
  );
}

/** Returns the labels of the keys that show a finger hint. */
export function listHintedKeys() {
  return screen
    .getAllByLabelText(/^[A-G]♯?\d key$/)
    .filter((key) => key.props['aria-selected'] ?? key.props.accessibilityState?.selected)
    .map((key) => (key.props['aria-label'] ?? key.props.accessibilityLabel).replace(' key', ''));
}

/** Renders the app, imports `file`, and opens it in Practice at Pro level with the route `params`. */
export async function openPractice(file, params = {}, appOptions = {}) {
  const app = await renderApp(appOptions);
  const songId = await app.importFile(file);
  await app.navigate('Practice', { songId, level: 'pro', ...params });
  await screen.findByLabelText('End take');

  /** Moves the manual clock, and waits for the session's next tick. */
  const advanceClock = (durationMs) =>
    act(async () => {
      app.adapters.clock.advance(durationMs);
      await new Promise((resolve) => setTimeout(resolve, TICK_WAIT_MS));
    });

  return { ...app, songId, advanceClock };
}
