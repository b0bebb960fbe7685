import range from 'lodash/range.js';

import { explain, physician } from './figures.fixtures.js';

test('the pages of a long explanation hold every row once, in order', () => {
  const names = range(3000).map(n => `Dr ${String((n * 7) % 3000).padStart(4, '0')}`);
  const records = { physician: names.map(name => physician(name)) };
  const listed = [];
  for (let offset = 0; offset !== null;) {
    const page = explain(records, { figure: 'coverage', show: 'notVisited', offset, limit: 750 });
    listed.push(...page.rows.map(({ name }) => name));
    offset = page.nextOffset;
  }
  expect(listed).toEqual(names.sort());
});
