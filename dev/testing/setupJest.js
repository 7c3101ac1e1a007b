import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);

// A phone has no global Buffer. Where there is one, @exodus/bytes takes Expo's UTF-8-only
// TextDecoder for Node's, so the library is loaded without it.
const { Buffer } = globalThis;
delete globalThis.Buffer;
require('@exodus/bytes/encoding-lite.js');
globalThis.Buffer = Buffer;

setUpTests();
configure({ asyncUtilTimeout: 20000 });

// Each test file loads its own copy of the app, which V8 is slow to collect. A worker that holds
// several takes longer to free them at exit than the 500 ms that Jest allows.
setFlagsFromString('--expose-gc');
afterAll(() => runInNewContext('gc')());
