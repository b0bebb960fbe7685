import { useNavigation } from '@react-navigation/native';
import memoize from 'lodash/memoize';
import { useMemo, useState } from 'react';

import { useHeader, useSelected } from '../../hooks';
import { fill, generalStrings, navStrings, physicianStrings } from '../../localization';
import { selectActivePhysicians, selectPhysicians } from '../../selectors';
import { foldText, formatNumber, searchPhysicians } from '../../utilities';
import { Button, EmptyState, IconAction, PageFrame, Row, SearchField } from '../../widgets';
import { ROUTES } from '../routes';
import { FILTERED_FIELDS, PhysicianFilter } from './PhysicianFilter';
import { PhysicianList } from './PhysicianList';
import { PhysicianMap } from './PhysicianMap';

const applyFilters = (physicians, filters) => {
  const fold = memoize(foldText);
  const passes = physician => field =>
    !filters[field] || fold(physician[field] ?? '') === fold(filters[field]);
  return physicians.filter(
    physician => physician.archived === filters.archived && FILTERED_FIELDS.every(passes(physician))
  );
};

export const PhysiciansPage = () => {
  const navigation = useNavigation();
  const everyone = useSelected(selectPhysicians);
  const activeCount = useSelected(selectActivePhysicians).length;
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState({ archived: false });
  const [isMap, setIsMap] = useState(false);
  useHeader(
    navStrings.physicians,
    fill(physicianStrings.activeCount, { count: formatNumber(activeCount) })
  );

  const filtered = useMemo(() => applyFilters(everyone, filters), [everyone, filters]);
  const physicians = useMemo(() => searchPhysicians(filtered, query), [filtered, query]);
  const archivedCount = everyone.length - activeCount;
  const open = physicianId => navigation.navigate(ROUTES.PHYSICIAN, { physicianId });

  const toolbar = everyone.length > 0 && (
    <>
      <Row gap={4}>
        <SearchField label={physicianStrings.search} value={query} fills onChange={setQuery} />
        {(archivedCount > 0 || filters.archived) && (
          <IconAction
            icon={filters.archived ? 'archive-x' : 'archive'}
            label={fill(
              filters.archived ? physicianStrings.hideArchived : physicianStrings.showArchived,
              { count: archivedCount }
            )}
            onPress={() => setFilters({ archived: !filters.archived })}
          />
        )}
        <IconAction
          icon={isMap ? 'list' : 'map'}
          label={isMap ? physicianStrings.showList : physicianStrings.showMap}
          onPress={() => setIsMap(!isMap)}
        />
      </Row>
      <Row>
        {FILTERED_FIELDS.map(field => (
          <PhysicianFilter
            key={field}
            field={field}
            value={filters[field]}
            onChange={value => setFilters({ ...filters, [field]: value })}
          />
        ))}
      </Row>
    </>
  );
  const empty = activeCount ? (
    <EmptyState
      icon="search"
      title={generalStrings.noMatches}
      message={generalStrings.noMatchesHint}
    />
  ) : (
    <EmptyState icon="stethoscope" title={physicianStrings.empty} />
  );

  return (
    <PageFrame
      scrolls={false}
      toolbar={toolbar}
      actions={
        <Button
          label={physicianStrings.add}
          icon="plus"
          kind="filled"
          fills
          onPress={() => navigation.navigate(ROUTES.PHYSICIAN_FORM)}
        />
      }
    >
      {isMap && physicians.length ? (
        <PhysicianMap physicians={physicians} onOpen={open} />
      ) : (
        <PhysicianList physicians={physicians} onOpen={open} empty={empty} />
      )}
    </PageFrame>
  );
};
