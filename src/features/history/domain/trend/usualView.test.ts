import { daysAgo, sessionOf, TODAY } from '../../testing/sessions';
import { usualView } from './usualView';

const viewFor = (...ages) =>
  usualView(
    ages.map((days) => sessionOf(daysAgo(days), [70], 'roundhouse')),
    TODAY,
  );

test('a long history opens on the last six months of the kick last trained', () => {
  expect(viewFor(1, 400)).toMatchObject({ range: 'sixMonths', kickType: 'roundhouse' });
});

test('a short history, or one that was left long ago, opens on all time', () => {
  expect(viewFor(1, 20).range).toBe('allTime');
  expect(viewFor(300, 400).range).toBe('allTime');
});
