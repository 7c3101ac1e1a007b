import { z } from 'zod';
import { createCoreFixture } from '../../../dev/testing/createCoreFixture';

const FORMAT = { version: 1, schema: z.object({ count: z.number() }) };
const DAMAGED_TEXTS = [
  ['truncated JSON', '{"version":1,"val'],
  ['a value of the wrong type', '{"version":1,"value":{"count":"one"}}'],
  ['an unknown version', '{"version":2,"value":{"count":1}}'],
];

test('a written record reads back', async () => {
  const { records } = await createCoreFixture();
  await records.write('counter', FORMAT, { count: 3 });
  expect(await records.read('counter', FORMAT)).toEqual({ count: 3 });
});

test('an invalid value is not written', async () => {
  const { records } = await createCoreFixture();
  await expect(records.write('counter', FORMAT, { count: NaN })).rejects.toThrow('count');
});

test.each(DAMAGED_TEXTS)(
  'a record with %s survives a later write, in quarantine',
  async (_, text) => {
    const { records, adapters } = await createCoreFixture();
    adapters.keyValueStore.entries.set('counter', text);

    await records.read('counter', FORMAT);
    await records.write('counter', FORMAT, { count: 0 });

    expect([...adapters.keyValueStore.entries]).toContainEqual([
      expect.stringMatching(/^quarantine:\d+:counter$/),
      text,
    ]);
  }
);

test('a damaged record does not hide the others', async () => {
  const { records, adapters } = await createCoreFixture();
  adapters.keyValueStore.entries.set('counter:1', '{');
  await records.write('counter:2', FORMAT, { count: 2 });
  expect(await records.readAll('counter:', FORMAT)).toEqual([{ count: 2 }]);
});
