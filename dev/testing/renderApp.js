import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createApp } from '../../App';
import { createMemoryAdapters } from '../standIns/createMemoryAdapters';

let runningRuntime = null;

afterEach(() => {
  runningRuntime?.dispose();
  runningRuntime = null;
});

/** Waits for the control with the accessible `name`, and presses it. */
export async function press(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export function openTab(name) {
  return press(name, 'tab');
}

/**
 * Renders the whole app on in-memory stand-ins, past Onboarding unless `settings` says otherwise.
 * Rendering again with the same `adapters` is a restart.
 */
export async function renderApp({ adapters = createMemoryAdapters(), settings } = {}) {
  if (runningRuntime) {
    screen.unmount();
    runningRuntime.dispose();
  }
  const { App, runtime, navigationRef } = createApp(adapters);
  runningRuntime = runtime;
  await runtime.started;
  const { services } = runtime.store.getState();
  await services.settings.update({ hasOnboarded: true, ...settings });
  render(<App />);
  await act(async () => {});

  const navigate = (name, params) => act(async () => navigationRef.navigate(name, params));

  /** Opens Import and picks `file`, which is `{name, bytes, size?}`. */
  async function pickFile(file) {
    adapters.filePicker.setNextFiles(file);
    await navigate('Import');
    await press('Choose a file');
  }

  /** Imports `file` through the UI, waits for Song Detail, and resolves to the song's id. */
  async function importFile(file) {
    await pickFile(file);
    await press('Create lesson');
    await screen.findByRole('button', { name: 'Practise' });
    return navigationRef.getCurrentRoute().params.songId;
  }

  return { adapters, services, navigationRef, navigate, pickFile, importFile };
}
