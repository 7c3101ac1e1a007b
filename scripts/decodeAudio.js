import { execFileSync } from 'node:child_process';
import path from 'node:path';

const MAX_OUTPUT_BYTES = 2 ** 30;

/** Decodes an audio file to mono samples at `sampleRate`, with ffmpeg. */
export function decodeAudio(filePath, sampleRate) {
  const input = ['-protocol_whitelist', 'file', '-i', path.resolve(filePath)];
  const output = ['-vn', '-ac', '1', '-ar', String(sampleRate), '-f', 'f32le', '-'];
  const bytes = execFileSync('ffmpeg', ['-nostdin', '-v', 'error', ...input, ...output], {
    maxBuffer: MAX_OUTPUT_BYTES,
    stdio: 'pipe',
  });
  return new Float32Array(new Uint8Array(bytes).buffer);
}
