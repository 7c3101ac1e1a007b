import { listContractViolations } from './listContractViolations';

const STATUS = 'GET /files/{id}/status';
const READY = { status: 'ready', confidence: 0.54, errorCode: null };

test('a response that matches openapi.yaml has no violation', () => {
  const exchange = { operation: STATUS, response: { status: 200, body: READY } };
  expect(listContractViolations([exchange])).toEqual([]);
});

test.each([
  ['an unknown operation', { operation: 'GET /songs' }],
  ['an unspecified status', { operation: STATUS, response: { status: 418 } }],
  ['an invalid request', { operation: 'POST /auth/verify', requestBody: { code: '12' } }],
  [
    'an invalid response',
    { operation: STATUS, response: { status: 200, body: { ...READY, status: 'done' } } },
  ],
])('%s is a violation', (_, exchange) => {
  expect(listContractViolations([exchange])).toHaveLength(1);
});
