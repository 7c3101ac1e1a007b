import { createMemoryAppState } from '../../../dev/standIns/memoryEvents';
import { createMemoryMicrophone } from '../../../dev/standIns/memoryMicrophone';
import { createMicrophoneInput } from './createMicrophoneInput';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startListening() {
  const microphone = createMemoryMicrophone();
  const start = jest.spyOn(microphone, 'start');
  const clock = { now: () => Date.now() };
  const input = createMicrophoneInput({ microphone, clock, appState: createMemoryAppState() });
  input.setEnabled(true);
  await jest.advanceTimersByTimeAsync(0);
  const statuses = [];
  input.store.subscribe(({ status }) => statuses.push(status));

  async function stallStream() {
    const [, onStall] = start.mock.lastCall;
    onStall();
    await jest.advanceTimersByTimeAsync(0);
  }

  const sendSilence = () => microphone.sendBuffer(new Float32Array(1600), 16000);
  return { start, statuses, sendSilence, stallStream };
}

test('a stalled stream goes off and then restarts', async () => {
  const { statuses, sendSilence, stallStream } = await startListening();
  sendSilence();
  await stallStream();
  expect(statuses).toEqual(['off', 'listening']);
});

test('the microphone is unavailable if the restart is refused', async () => {
  const { start, statuses, sendSilence, stallStream } = await startListening();
  sendSilence();
  start.mockRejectedValue(new Error('Session activation failed'));
  await stallStream();
  expect(statuses).toEqual(['off', 'unavailable']);
});

test('a stream that never delivered a buffer is not restarted', async () => {
  const { start, statuses, stallStream } = await startListening();
  await stallStream();
  expect(statuses).toEqual(['off', 'unavailable']);
  expect(start).toHaveBeenCalledTimes(1);
});
