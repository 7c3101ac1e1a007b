import * as ExpoAudio from 'expo-audio';
import { createMemoryMicrophone } from '../../dev/standIns/memoryMicrophone';
import { microphone } from './microphone';

jest.mock('expo-audio', () => ({
  getRecordingPermissionsAsync: jest.fn(),
  requestRecordingPermissionsAsync: jest.fn(),
  setAudioModeAsync: jest.fn(async () => {}),
  AudioModule: { AudioStream: jest.fn() },
}));

const SAMPLES = Float32Array.of(0.5, -0.25);
let stream;

function createStream() {
  const listeners = new Set();
  return {
    start: jest.fn(async () => {}),
    stop: jest.fn(),
    release: jest.fn(),
    addListener(eventName, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    sendBuffer: (samples, sampleRate) =>
      listeners.forEach((listener) => listener({ data: samples.buffer, sampleRate })),
  };
}

function sendBuffersFor(durationMs) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 100) {
    stream.sendBuffer(SAMPLES, 16000);
    jest.advanceTimersByTime(100);
  }
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  stream = createStream();
  jest.requireMock('expo-audio').AudioModule.AudioStream.mockImplementation(() => stream);
});

afterEach(() => jest.useRealTimers());

const memoryMicrophone = createMemoryMicrophone();

test.each([
  ['device', microphone, () => stream],
  ['memory', memoryMicrophone, () => memoryMicrophone],
])('the %s microphone delivers buffers until it is stopped', async (_, adapter, getSource) => {
  const onBuffer = jest.fn();
  const stop = await adapter.start(onBuffer, jest.fn());
  getSource().sendBuffer(SAMPLES, 16000);
  stop();
  getSource().sendBuffer(SAMPLES, 16000);
  expect(onBuffer.mock.calls).toEqual([[SAMPLES, 16000]]);
});

test('a granted permission is not requested again', async () => {
  ExpoAudio.getRecordingPermissionsAsync.mockResolvedValue({ granted: true });
  expect(await microphone.requestAccess({ canPrompt: true })).toBe(true);
  expect(ExpoAudio.requestRecordingPermissionsAsync).not.toHaveBeenCalled();
});

test('a missing permission is requested only with canPrompt', async () => {
  ExpoAudio.getRecordingPermissionsAsync.mockResolvedValue({ granted: false });
  ExpoAudio.requestRecordingPermissionsAsync.mockResolvedValue({ granted: true });
  expect(await microphone.requestAccess({ canPrompt: false })).toBe(false);
  expect(await microphone.requestAccess({ canPrompt: true })).toBe(true);
});

test('playback still mixes with other apps after recording', async () => {
  (await microphone.start(jest.fn(), jest.fn()))();
  expect(ExpoAudio.setAudioModeAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ allowsRecording: false, interruptionMode: 'mixWithOthers' })
  );
});

test('a stream that fails to start is released', async () => {
  stream.start.mockRejectedValue(new Error('Session activation failed'));
  await expect(microphone.start(jest.fn(), jest.fn())).rejects.toThrow('activation failed');
  expect(stream.release).toHaveBeenCalled();
});

test('a stall is reported once, and only after buffers cease', async () => {
  const onStall = jest.fn();
  await microphone.start(jest.fn(), onStall);
  sendBuffersFor(10000);
  expect(onStall).not.toHaveBeenCalled();
  jest.advanceTimersByTime(10000);
  expect(onStall).toHaveBeenCalledTimes(1);
});

test('a stream that stalls at startup restarts in its record-only session', async () => {
  const onStall = jest.fn();
  await microphone.start(jest.fn(), onStall);
  jest.advanceTimersByTime(1500);
  sendBuffersFor(5000);
  expect(stream.start).toHaveBeenCalledTimes(2);
  expect(ExpoAudio.setAudioModeAsync).toHaveBeenCalledTimes(1);
  expect(onStall).not.toHaveBeenCalled();
});

test('a stopped stream reports no stall', async () => {
  const onStall = jest.fn();
  (await microphone.start(jest.fn(), onStall))();
  jest.advanceTimersByTime(10000);
  expect(onStall).not.toHaveBeenCalled();
});
