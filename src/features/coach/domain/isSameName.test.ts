import { isSameName } from './isSameName';

test.each([
  ['Ana Silva', ' ana  SILVA '],
  ['Zoë', 'ZOE\u0308'],
  ['Strauß', 'STRAUSS'],
  ['Νίκος', 'ΝΊΚΟΣ'],
  ['İpek', 'ipek'],
  ['Ｋｅｎ', 'ken'],
])('%s and %s are one student', (a, b) => {
  expect(isSameName(a, b)).toBe(true);
});

test.each([
  ['Zoë', 'Zoe'],
  ['Ana', 'Ana S'],
  ['Bo 🥋', 'Bo 🥊'],
])('%s and %s are two students', (a, b) => {
  expect(isSameName(a, b)).toBe(false);
});
