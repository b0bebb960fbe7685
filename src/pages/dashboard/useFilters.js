import { cycleBefore, cycleOn } from '@dayround/domain';
import mapValues from 'lodash/mapValues';
import sortBy from 'lodash/sortBy';
import { useMemo, useState } from 'react';

import { useSelected, useToday } from '../../hooks';
import { dashboardStrings, fill } from '../../localization';
import { selectAll, selectCycles, selectViewer } from '../../selectors';
import { formatFullDay, formatShortDay, sortByName } from '../../utilities';
import { scopeNameOf } from './wording';

const cycleChoice = cycles => ({
  label: dashboardStrings.cycle,
  options: [...cycles].reverse().map(({ id, name, start, end }) => ({
    id,
    name,
    detail: fill(dashboardStrings.cycleDays, {
      start: formatShortDay(start),
      end: formatFullDay(end),
    }),
  })),
});

const allOrOneOf = (label, allName, options) => ({
  label,
  options: [{ id: null, name: allName }, ...options],
});

const personChoice = ({ user, people, isAdmin }) => {
  const managerIds = new Set(people.map(({ managerId }) => managerId));
  const listed = people.filter(
    ({ id, role }) => (isAdmin || id !== user.id) && (role === 'rep' || managerIds.has(id))
  );
  return allOrOneOf(
    dashboardStrings.team,
    isAdmin ? dashboardStrings.wholeCompany : dashboardStrings.wholeTeam,
    sortBy(sortByName(listed), [({ active }) => !active, 'role']).map(person => ({
      id: person.id,
      name: scopeNameOf(person),
      detail: person.active ? undefined : dashboardStrings.deactivated,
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
        detail: retired ? dashboardStrings.retired : line,
      }))
  );

/** The dashboard's `filters`, and by filter the props of the Select that sets it. */
export const useFilters = (firstPicks = {}) => {
  const today = useToday();
  const cycles = useSelected(selectCycles);
  const viewer = useSelected(selectViewer);
  const products = useSelected(selectAll, 'product');
  const [picked, setPicked] = useState(firstPicks);

  const choices = useMemo(
    () => ({
      cycleId: cycleChoice(cycles),
      ...(viewer.user.role !== 'rep' && { repId: personChoice(viewer) }),
      productId: productChoice(products),
    }),
    [cycles, viewer, products]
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
