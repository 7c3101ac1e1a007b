import { act, screen } from '@testing-library/react-native';
import { press, renderApp } from '../../dev/testing/renderApp';

beforeEach(() => jest.useFakeTimers());

async function playAfterClicks(clickCount) {
  const { adapters, services, navigate } = await renderApp({
    settings: { defaultInput: 'computer', latencyMs: { computer: 200, mic: 90 } },
  });
  await navigate('Calibration');
  await press('Start');

  adapters.clock.advance(1000 + 70);
  for (let clickIndex = 0; clickIndex < clickCount; clickIndex++) {
    await act(async () => adapters.hardwareKeys.press('a'));
    adapters.hardwareKeys.release('a');
    adapters.clock.advance(750);
  }
  return services;
}

test('each note after the count-in is shown as heard', async () => {
  await playAfterClicks(6);
  expect(screen.getByLabelText('2 of 8 notes heard')).toBeOnTheScreen();
});

test('playing 70 ms after each click replaces the input’s latency with 70 ms', async () => {
  const services = await playAfterClicks(12);
  await act(async () => jest.advanceTimersByTime(10000));

  expect(screen.getByText('70 ms')).toBeOnTheScreen();
  expect(services.settings.store.getState().latencyMs).toEqual({ computer: 70, mic: 90 });
});
