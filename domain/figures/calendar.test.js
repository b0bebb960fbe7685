import { figuresOf, visit } from './figures.fixtures.js';
import { behindPace } from './index.js';

test('a New visit is overdue after its day, and missed only after the last day', () => {
  const days = ['2027-02-26', '2027-03-09', '2027-03-10', '2027-03-28'];
  const records = { visit: days.map(day => visit('a', { state: 'new', ratings: {}, day })) };
  const on = today => figuresOf(records, { today }).visits;
  expect(on('2027-03-10')).toMatchObject({ overdue: 1, planned: 2, missed: 0 });
  expect(on('2027-03-28')).toMatchObject({ overdue: 2, planned: 1, missed: 0 });
  expect(on('2027-03-29')).toMatchObject({ overdue: 0, planned: 0, missed: 3 });
});

test.each([
  ['2027-02-27', [1, 2, 3, 4, 5], 0, 20],
  ['2027-03-01', [1, 2, 3, 4, 5], 1, 20],
  ['2027-03-14', [1, 2, 3, 4, 5], 10, 20],
  ['2027-03-14', [6, 7, 1, 2, 3, 4], 12, 24],
  ['2027-03-05', [7, 1, 2, 3, 4], 4, 20],
  ['2027-05-01', [1, 2, 3, 4, 5], 20, 20],
])('the pace on %s, working on days %j, is %i of %i', (today, workingDays, part, whole) => {
  expect(figuresOf({}, { today, workingDays }).pace).toMatchObject({ part, whole });
});

test('an actual is behind the pace only by whole visits or units', () => {
  const behind = (part, whole) => behindPace({ part, whole }, { part: 7, whole: 20 });
  expect([behind(30, 100), behind(35, 100), behind(60, 100), behind(3, 10)]).toEqual([5, 0, 0, 0]);
});
