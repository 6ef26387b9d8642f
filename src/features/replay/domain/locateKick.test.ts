import { locateKick } from './locateKick';

let recordedAt = 0;
const session = (id: string, kickType: string, scores: number[]) => ({
  id,
  kickType,
  kicks: scores.map((score, i) => ({ id: id + i, sessionId: id, kickType, score, recordedAt: recordedAt++ })),
});
const SESSIONS = [
  session('a', 'side', [60, 90, 85]),
  session('b', 'side', [80, 90]),
  session('c', 'roundhouse', [99]),
];

test('a kick knows its place and its neighbours in its session', () => {
  expect(locateKick(SESSIONS, 'a1')).toMatchObject({
    number: 2,
    count: 3,
    previous: { id: 'a0' },
    next: { id: 'a2' },
  });
  expect(locateKick(SESSIONS, 'a2').next).toBeUndefined();
});

test('the rival is the best of the type, and of two equal scores the earlier', () => {
  expect(locateKick(SESSIONS, 'b0')).toMatchObject({ rival: { id: 'a1' }, isBest: false });
  expect(locateKick(SESSIONS, 'b1')).toMatchObject({ rival: { id: 'a1' }, isBest: false });
});

test('the rival of the best is the next best, from its own session too', () => {
  expect(locateKick(SESSIONS, 'a1')).toMatchObject({ rival: { id: 'b1' }, isBest: true });
  expect(locateKick(SESSIONS.slice(0, 1), 'a1').rival.id).toBe('a2');
});

test('the only kick of its type has no rival, and an unknown kick is not found', () => {
  expect(locateKick(SESSIONS, 'c0').rival).toBeUndefined();
  expect(locateKick(SESSIONS, 'nope')).toBeNull();
});
