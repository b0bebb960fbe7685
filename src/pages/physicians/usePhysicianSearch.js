import { useMemo, useState } from 'react';

import { useSelected } from '../../hooks';
import { selectPhysicians } from '../../selectors';
import { createSearch, foldText } from '../../utilities';

export const FILTERED_FIELDS = ['specialty', 'class', 'area'];

const searchPhysicians = createSearch(({ name, clinic, specialty, area }) => [
  name,
  clinic,
  specialty,
  area,
]);

const applyFilters = (physicians, filters) => {
  const passes = physician => field =>
    !filters[field] || foldText(physician[field] ?? '') === foldText(filters[field]);
  return physicians.filter(
    physician => physician.archived === filters.archived && FILTERED_FIELDS.every(passes(physician))
  );
};

/** The list's `query` and `filters`, and the physicians `found` by them. */
export const usePhysicianSearch = () => {
  const everyone = useSelected(selectPhysicians);
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState({ archived: false });
  const archivedCount = useMemo(
    () => everyone.filter(({ archived }) => archived).length,
    [everyone]
  );
  // Restoring the last archived physician leads back to the active ones.
  if (filters.archived && !archivedCount) setFilters({ archived: false });

  const filtered = useMemo(() => applyFilters(everyone, filters), [everyone, filters]);
  return {
    found: useMemo(() => searchPhysicians(filtered, query), [filtered, query]),
    activeCount: everyone.length - archivedCount,
    archivedCount,
    query,
    setQuery,
    filters,
    setFilters,
    clear: () => {
      setQuery('');
      setFilters({ archived: filters.archived });
    },
  };
};
