import { cycleBefore, cycleOn } from '@dayround/domain';
import mapValues from 'lodash/mapValues';
import sortBy from 'lodash/sortBy';
import { useMemo, useState } from 'react';

import { useSelected, useToday } from '../../hooks';
import { adminStrings, dashboardStrings } from '../../localization';
import {
  scopeNameOf,
  selectAll,
  selectCycles,
  selectOverseenReps,
  selectTeamHeads,
  selectViewer,
} from '../../selectors';
import { sortByName } from '../../utilities';
import { cycleOptionsOf } from './wording';

const allOrOneOf = (label, allName, options) => ({
  label,
  options: [{ id: null, name: allName }, ...options],
});

const personChoice = ({ user, isAdmin }, heads, reps) => {
  const listed = [...heads.filter(({ id }) => isAdmin || id !== user.id), ...reps];
  return allOrOneOf(
    dashboardStrings.team,
    isAdmin ? dashboardStrings.wholeCompany : dashboardStrings.wholeTeam,
    sortBy(listed, ({ active }) => !active).map(person => ({
      id: person.id,
      name: scopeNameOf(person),
      detail: person.active ? undefined : adminStrings.deactivated,
    }))
  );
};

const productChoice = products =>
  allOrOneOf(
    dashboardStrings.product,
    dashboardStrings.allProducts,
    sortBy(sortByName(products), 'retired')
      .filter(({ isCompetitor }) => !isCompetitor)
      .map(({ id, name, line, retired }) => ({
        id,
        name,
        detail: retired ? adminStrings.retired : line,
      }))
  );

/** The dashboard's `filters`, and by filter the props of the Select that sets it. */
export const useFilters = (firstPicks = {}) => {
  const today = useToday();
  const cycles = useSelected(selectCycles);
  const viewer = useSelected(selectViewer);
  const heads = useSelected(selectTeamHeads);
  const reps = useSelected(selectOverseenReps);
  const products = useSelected(selectAll, 'product');
  const [picked, setPicked] = useState(firstPicks);

  const choices = useMemo(
    () => ({
      cycleId: { label: dashboardStrings.cycle, options: cycleOptionsOf(cycles) },
      ...(viewer.user.role !== 'rep' && { repId: personChoice(viewer, heads, reps) }),
      productId: productChoice(products),
    }),
    [cycles, viewer, heads, reps, products]
  );
  // A pick lapses when what it names is deleted or leaves the team.
  const filters = mapValues(
    choices,
    ({ options }, name) => options.find(({ id }) => id && id === picked[name])?.id
  );
  filters.cycleId ??= (cycleOn(cycles, today) ?? cycleBefore(cycles, today) ?? cycles[0])?.id;

  return {
    filters,
    selects: mapValues(choices, (choice, name) => ({
      ...choice,
      value: filters[name],
      onChange: id => setPicked({ ...picked, [name]: id }),
    })),
  };
};
