import { runSteps } from '../../../steps';
import { runMeterNetwork } from './meterNetwork';
import reference from './meterNetworkReference.generated.json';

const toApproximate = (values) => values.map((value) => expect.closeTo(value, 2));

it('gives the logits that the trainer gives', () => {
  expect(runSteps(runMeterNetwork(reference.features))).toEqual({
    downbeatLogits: toApproximate(reference.levels[0]),
    strongLogits: toApproximate(reference.levels[1]),
    groupingLogits: toApproximate(reference.groupings),
  });
});
