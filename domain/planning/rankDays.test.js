import range from 'lodash/range.js';

import { rankDays } from './rankDays.js';

const stopAt = (lat, id) => ({ id, visit: { state: 'new' }, physician: { lat, lng: 0 } });
const dayAt = (date, lat, count) => ({
  day: `2027-03-${date}`,
  stops: range(count).map(id => stopAt(lat, id)),
});

test('days rank by warnings, then load, then driving, then date', () => {
  const ranked = rankDays({
    stop: stopAt(1, 'moved'),
    start: { lat: 0, lng: 0 },
    takenDays: ['2027-03-10'],
    days: [
      dayAt(10, 1, 2),
      dayAt(13, 1, 2),
      dayAt(14, 1, 12),
      dayAt(15, 1, 9),
      dayAt(16, -1, 2),
      dayAt(17, 1, 2),
      dayAt(18, 1, 2),
    ],
  });
  expect(ranked.map(({ day }) => Number(day.slice(8)))).toEqual([17, 18, 16, 15, 14, 13, 10]);
});
