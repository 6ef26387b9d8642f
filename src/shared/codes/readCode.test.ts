import * as fc from 'fast-check';

import { SCORE_RULE, shape } from '../rules/rules';
import { readCode } from './readCode';
import { codeOf } from './testing/arbitraries';

const FORMAT = { kind: 'drill', rule: shape({ score: SCORE_RULE }) };
const code = (change = {}) => codeOf({ version: 1, kind: 'drill', score: 7, ...change });
const read = (text) => readCode(FORMAT, text);
const refusal = (hint) => ({ hint: expect.stringContaining(hint) });

test.each([
  ['nothing', ''],
  ['abc', 'abc'],
  ['JSON that is not base64', '{"version":1,"kind":"drill","score":7}'],
  ['a list', codeOf([{ version: 1, kind: 'drill', score: 7 }])],
  ['null', codeOf('null')],
  ['no version', code({ version: undefined })],
  ['version 0', code({ version: 0 })],
  ['a version as text', code({ version: '1' })],
  ['an unknown kind', code({ kind: 'toString' })],
  ['a __proto__ key', codeOf('{"version":1,"kind":"drill","score":7,"__proto__":{"a":1}}')],
  [
    'a nested, escaped __proto__ key',
    codeOf('{"version":1,"kind":"drill","score":7,"a":[{"\\u005f_proto__":1}]}'),
  ],
  ['bytes that are not UTF-8', btoa('{"version":1,"kind":"drill","score":7,"a":"\xff"}')],
  ['endless nesting', codeOf(`{"version":1,"a":${'['.repeat(30_000)}${']'.repeat(30_000)}}`)],
])('%s is refused', (_, text) => {
  expect(read(text)).toEqual(refusal('Copy the whole code'));
});

test('a newer version asks for an update', () => {
  expect(read(code({ version: 2 }))).toEqual(refusal('Update the app'));
});

test('a code of the other kind says where it belongs', () => {
  expect(read(code({ kind: 'report' }))).toEqual(refusal('Coach tab'));
  expect(readCode({ ...FORMAT, kind: 'report' }, code())).toEqual(refusal('Import drill code'));
});

test('100 KB is read and one byte more is refused', () => {
  expect(read(code().padEnd(100_000))).toEqual({ value: { score: 7 } });
  expect(read(code().padEnd(100_001))).toEqual(refusal('too long'));
});

test('a code pasted twice is one code, and two different codes are not guessed between', () => {
  expect(read(`${code()}\nagain: ${code()}`)).toEqual({ value: { score: 7 } });
  expect(read(`${code()}\n${code({ score: 8 })}`)).toEqual(refusal('2 different codes'));
});

test('a whole code is found after a cut-off one and beside one of the other kind', () => {
  expect(read(`${code().slice(0, 25)} sorry: ${code()} ${code({ kind: 'report' })}`)).toEqual({
    value: { score: 7 },
  });
});

test('a code from another JSON writer is read, without its unknown fields', () => {
  expect(read(codeOf('{\n  "score": 7,\n  "kind": "drill",\n  "note": "}",\n  "version": 1\n}\n'))).toEqual({
    value: { score: 7 },
  });
});

test('arbitrary text is refused without an exception', () => {
  const started = fc.base64String().map((rest) => code().slice(0, 16) + rest);
  const texts = fc.oneof(fc.string({ unit: 'binary' }), fc.base64String(), fc.json().map(codeOf), started);
  fc.assert(
    fc.property(texts, (text) => {
      expect(read(text)).toEqual({ hint: expect.any(String) });
    }),
    { numRuns: 1000 },
  );
});
