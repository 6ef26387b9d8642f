import { previousSession } from './previousSession';

const SESSIONS = ['side', 'side', 'roundhouse', 'side', 'side'].map((kickType, i) => ({
  kickType,
  startedAt: -i,
}));

test('a session is compared with the last one of its kick type before it', () => {
  expect(previousSession(SESSIONS, SESSIONS[1])).toBe(SESSIONS[3]);
});

test('the first session of a kick type has none', () => {
  expect(previousSession(SESSIONS, SESSIONS[2])).toBeUndefined();
});
