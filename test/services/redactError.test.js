import { inspect } from 'node:util';
import { ServiceError } from '@/domain/ServiceError';
import { redactError } from '@/services/redactError';
import { createSdkError } from './createSdkError';

const USER_TEXT = '성수 파스타';

test.each([
  [new TypeError(USER_TEXT), 'TypeError'],
  [createSdkError('auth/internal-error'), 'Error: auth/internal-error'],
  [new ServiceError('unreachable'), 'ServiceError: unreachable'],
])('summarises %p as "%s"', (error, expected) => {
  expect(redactError(error).message).toBe(expected);
});

test('keeps Hermes stack frames', () => {
  const frames = [
    '    at saveCampaign (address at index.android.bundle:1:482113)',
    '    at forEach (native)',
  ];
  const stack = [`RangeError: ${USER_TEXT}`, ...frames].join('\n');

  const redactedError = redactError(Object.assign(new RangeError(USER_TEXT), { stack }));

  expect(redactedError.stack.split('\n')).toEqual(['RangeError', ...frames]);
});

test.each([
  ['the message', new Error(`Invalid title "${USER_TEXT}"`)],
  ['a message line that looks like a frame', new Error(`Notes:\n    at ${USER_TEXT} 18:30:00`)],
  ['the cause', new ServiceError('unknown', new Error(USER_TEXT))],
  ['the code', createSdkError(USER_TEXT)],
  ['a custom field', Object.assign(new Error(), { input: USER_TEXT })],
  ['a thrown string', USER_TEXT],
  ['a thrown object', { name: USER_TEXT }],
])('removes user text from %s', (_location, thrownValue) => {
  expect(inspect(redactError(thrownValue), { showHidden: true })).not.toContain(USER_TEXT);
});

test('accepts a rejection without a value', () => {
  expect(redactError(undefined).message).toBe('NonError');
});
