import { createScreener, KEY_COUNT } from './screener';
import { createSpectrogram } from './spectrogram';
import trainerOutput from './trainerOutput.generated.json';
import { createVerifier } from './verifier';

/** Returns what `createNetwork` computes for every key at the trainer's frame. */
function runNetwork(createNetwork) {
  const spectrogram = createSpectrogram(() => 0);
  const network = createNetwork(spectrogram);
  const samples = Float32Array.from(trainerOutput.pcm16, (sample) => sample / 32768);
  let outputs;
  spectrogram.pushSamples(samples, (frame) => {
    if (frame === trainerOutput.frame) outputs = [...network([...Array(KEY_COUNT).keys()])];
  });
  return outputs;
}

const toCloseValues = (values) => values.map((value) => expect.closeTo(value, 1));

it('screens keys as the trainer does', () => {
  expect(runNetwork(createScreener)).toEqual(toCloseValues(trainerOutput.screenerScores));
});

it('verifies keys as the trainer does', () => {
  const logits = runNetwork(createVerifier).map((judgement) => judgement.logit);

  expect(logits).toEqual(toCloseValues(trainerOutput.onsetLogits));
});
