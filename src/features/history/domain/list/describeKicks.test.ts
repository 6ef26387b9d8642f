import { sessionOf, TODAY } from '../../testing/sessions';
import { describeKicks } from './describeKicks';

test('a session is summed up by its count, its best and its commonest fault', () => {
  const { kicks } = sessionOf(TODAY, [{ score: 70, hipTurn: 20 }, { score: 82, hipTurn: 50 }, 60]);
  expect(describeKicks(kicks)).toBe('3 kicks · Best 82 · Fix hip turn');
});

test('clean kicks have nothing to fix', () => {
  expect(describeKicks(sessionOf(TODAY, [95]).kicks)).toBe('1 kick · Best 95 · All clean');
});
