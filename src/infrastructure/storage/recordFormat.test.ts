import { assert, jsonValue, oneof, property, string } from 'fast-check';
import * as v from 'valibot';

import { decodeRecord, encodeRecord } from './recordFormat';

const FIRST = { name: 'note', label: 'a note', schema: v.string() };
const THIRD = {
  ...FIRST,
  schema: v.object({ lines: v.array(v.string()) }),
  migrations: [(text) => ({ text }), ({ text }) => ({ lines: text.split('\n') })],
};

test('any text survives the round trip', () => {
  assert(
    property(string({ unit: 'binary' }), (text) => {
      expect(decodeRecord(FIRST, encodeRecord(FIRST, text))).toEqual({ value: text });
    }),
  );
});

test('an older record goes through each later migration when it is read', () => {
  const expected = { value: { lines: ['a', 'b'] } };
  expect(decodeRecord(THIRD, encodeRecord(FIRST, 'a\nb'))).toEqual(expected);
  expect(decodeRecord(THIRD, '{"version":2,"data":{"text":"a\\nb"}}')).toEqual(expected);
});

test('a newer record is refused as newer, not as damaged', () => {
  expect(decodeRecord(FIRST, encodeRecord(THIRD, { lines: [] }))).toEqual({ cause: 'newer' });
});

test('text that is not a record is damaged, and never empty', () => {
  assert(
    property(
      oneof(
        string(),
        jsonValue().map((value) => JSON.stringify(value)),
      ),
      (text) => {
        expect(decodeRecord(THIRD, text)).toEqual({ cause: 'damaged' });
      },
    ),
  );
});
