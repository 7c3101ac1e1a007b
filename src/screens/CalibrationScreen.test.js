import { act, screen } from '@testing-library/react-native';
import { press, renderApp } from '../../dev/testing/renderApp';

afterEach(() => jest.useRealTimers());

test('playing 70 ms after each click replaces the input’s latency with 70 ms', async () => {
  const { adapters, services, navigate } = await renderApp({
    settings: { defaultInput: 'computer', latencyMs: { computer: 200, mic: 90 } },
  });
  await navigate('Calibration');
  jest.useFakeTimers();
  await press('Start');

  adapters.clock.advance(1000 + 70);
  for (let clickIndex = 0; clickIndex < 12; clickIndex++) {
    await act(async () => adapters.hardwareKeys.press('a'));
    adapters.hardwareKeys.release('a');
    adapters.clock.advance(750);
  }
  await act(() => jest.advanceTimersByTimeAsync(10000));

  expect(screen.getByText('70 ms')).toBeOnTheScreen();
  expect(services.settings.store.getState().latencyMs).toEqual({ computer: 70, mic: 90 });
});
