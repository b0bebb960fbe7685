import { sortByName } from './text';

test('names sort without regard to case or accents, and numbers by value', () => {
  const names = ['ábalos', 'Abel', 'Region 2', 'region 10', 'Zoë'];
  const records = names.map(name => ({ name }));
  expect(sortByName([...records].reverse())).toEqual(records);
});
