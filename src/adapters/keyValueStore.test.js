import { createMemoryKeyValueStore } from '../../dev/standIns/memoryKeyValueStore';
import { keyValueStore as deviceStore } from './keyValueStore';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock')
);

describe.each([
  ['device', deviceStore],
  ['memory', createMemoryKeyValueStore()],
])('%s key-value store', (_, store) => {
  beforeEach(() =>
    store.multiSet([
      ['a', '1'],
      ['b', '2'],
    ])
  );

  test('a missing key reads as null', async () => {
    expect(await store.multiGet(['a', 'c'])).toEqual([
      ['a', '1'],
      ['c', null],
    ]);
  });

  test('a removed key is no longer listed', async () => {
    await store.multiRemove(['a']);
    expect(await store.getAllKeys()).toEqual(['b']);
  });

  test('an empty list of keys reads nothing', async () => {
    expect(await store.multiGet([])).toEqual([]);
  });
});
