import range from 'lodash/range.js';

import {
  AFTER_MARCH,
  explain,
  figuresOf,
  outcomesIn,
  physician,
  visit,
} from './figures.fixtures.js';

describe('coverage', () => {
  const records = {
    physician: [
      ...['twice', 'accepted', 'by another', 'flagged', 'refused', 'draft', 'planned', 'early'].map(
        name => physician(name)
      ),
      physician('retired', { archived: true }),
      physician('vacant', { ownerRepId: null }),
      physician('elsewhere', { ownerRepId: 'zed', territoryId: 'east' }),
    ],
    visit: [
      visit('twice', { day: '2027-03-01' }),
      visit('twice'),
      visit('accepted', { flagReview: 'accepted' }),
      visit('by another', { repId: 'zed' }),
      visit('flagged', { flagReview: 'rejected' }),
      visit('flagged', { flagReview: 'open' }),
      visit('refused', { flagReview: 'rejected' }),
      visit('draft', { state: 'pending' }),
      visit('planned', { state: 'new' }),
      visit('early', { day: '2027-02-28' }),
      visit('retired'),
      visit('elsewhere'),
    ],
  };

  test('is active assigned physicians with a valid visit, over all of them', () => {
    expect(figuresOf(records).coverage).toEqual({ part: 3, whole: 8, ratio: 0.375 });
  });

  test('says why each of the others was left out', () => {
    expect(outcomesIn(explain(records, { figure: 'coverage', show: 'leftOut' }))).toEqual([
      'flagged: awaitingReview',
      'draft: unsubmitted',
      'refused: rejected',
      'early: notVisited',
      'planned: notVisited',
      'vacant: unassigned',
      'retired: archived',
    ]);
  });

  test("for a team adds up physicians, and does not average its members' percentages", () => {
    const bens = range(4).map(n => physician(`b${n}`, { ownerRepId: 'ben', territoryId: 'south' }));
    const team = { physician: [physician('a'), ...bens], visit: [visit('a'), visit('b0')] };
    expect(figuresOf(team)).toMatchObject({
      coverage: { ratio: 0.4 },
      coverageByRep: { ana: { ratio: 1 }, ben: { ratio: 0.25 } },
    });
    expect(figuresOf(team, { repId: 'ben' }).coverage.ratio).toBe(0.25);
  });
});

test('six calls on one physician fill attainment, but leave the other below frequency', () => {
  const { classes } = figuresOf({
    physician: [physician('a1'), physician('a2'), physician('b', { class: 'B' })],
    visit: [...range(6).map(() => visit('a1')), visit('b'), visit('b', { flagReview: 'open' })],
  });
  expect(classes).toMatchObject([
    { class: 'A', attainment: { part: 6, whole: 6, ratio: 1 }, atFrequency: { part: 1, whole: 2 } },
    { class: 'B', attainment: { ratio: 0.5 }, atFrequency: { part: 0, whole: 1 } },
    { class: 'C', attainment: { ratio: null }, atFrequency: { ratio: null } },
  ]);
});

test("an ended cycle goes by its last moment in the company's time zone", () => {
  const [lastMoment, nextDay] = ['2027-03-28T14:59:59.999Z', '2027-03-28T15:00:00.000Z'];
  const changed = (name, field, from, to, at) =>
    physician(name, { [field]: to, history: [{ field, from, to, at }] });
  const records = {
    physician: [
      changed('archived in time', 'archived', false, true, lastMoment),
      changed('archived later', 'archived', false, true, nextDay),
      changed('demoted later', 'class', 'A', 'C', nextDay),
      changed('given away later', 'ownerRepId', 'ana', 'zed', nextDay),
      changed('received later', 'ownerRepId', 'zed', 'ana', nextDay),
      physician('added later', { createdAt: nextDay }),
    ],
    visit: [visit('given away later', { day: '2027-03-28' }), visit('received later')],
  };
  expect(figuresOf(records, AFTER_MARCH)).toMatchObject({
    coverage: { part: 1, whole: 3 },
    classes: [{ attainment: { part: 1, whole: 9 } }, {}, { attainment: { whole: 0 } }],
  });
});
