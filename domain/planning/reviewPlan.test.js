import range from 'lodash/range.js';

import { reviewPlan } from './reviewPlan.js';

const review = (visits, physicians = []) =>
  reviewPlan({ physicians, visits, requiredFreq: { A: 3, B: 2, C: 1 } });

const visitTo = (physicianId, date, more) => ({ physicianId, day: `2027-03-${date}`, ...more });

test('a day warns from its thirteenth visit', () => {
  const dayOf = count => range(count).map(index => visitTo(`p${index}`, 10));
  expect(review(dayOf(12)).warnings).toEqual([]);
  expect(review(dayOf(13)).warnings).toMatchObject([{ kind: 'crowded', count: 13 }]);
});

test('visits three days apart warn, and four days apart do not', () => {
  expect(review([visitTo('a', 17), visitTo('a', 10), visitTo('a', 14)]).warnings).toMatchObject([
    { kind: 'close', physicianId: 'a', earlierDay: '2027-03-14', day: '2027-03-17' },
  ]);
});

test('extra and rejected visits do not fill the counter of a class', () => {
  const { counts } = review(
    [visitTo('a', 10), visitTo('a', 20), visitTo('b', 10, { flagReview: 'rejected' })],
    ['a', 'b'].map(id => ({ id, class: 'C' }))
  );
  expect(counts).toContainEqual({ class: 'C', planned: 1, required: 2 });
});
