import * as fc from 'fast-check';

import { nameRule } from './nameRule';

const rule = nameRule(30);

test.each([
  'a',
  '李',
  '𠮷',
  'e\u0301',
  '\u1112\u1161\u11AB',
  'น้ำ',
  'क्षि',
  '👍🏽',
  '🇹🇭',
  '1️⃣',
  '👨‍👩‍👧‍👦',
  '👩🏽‍❤️‍💋‍👨🏿',
  '🏴󠁧󠁢󠁷󠁬󠁳󠁿',
])('%s is one character', (character) => {
  expect(rule(character.repeat(30))).toEqual({ value: character.repeat(30) });
  expect(rule(character.repeat(31))).toEqual({ error: 'Use 30 characters or fewer' });
});

test('outer spaces, line breaks and direction overrides are not part of a name', () => {
  expect(rule('\uFEFF\u00A0 Ana\r\nSilva\u202E\u3000').value).toBe('Ana Silva');
  expect(rule(` ${'x'.repeat(30)} `).value).toHaveLength(30);
});

test.each(['', '  ', '\u200B\u200D', '\n', null, 7])('%j is no name', (input) => {
  expect(rule(input)).toEqual({ error: 'Enter a name' });
});

test('one letter under a thousand marks is too long', () => {
  expect(rule(`a${'\u0301'.repeat(1000)}`).value).toBeUndefined();
});

test('a name that passes is unchanged by passing again', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: fc.constantFrom(' ', '\n', '\u200B', '\u200D', '\u0301', 'a', '🥋') }),
      (text) => {
        const { value } = rule(text);
        expect(rule(value).value).toBe(value);
      },
    ),
  );
});
