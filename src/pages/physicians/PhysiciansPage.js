import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useHeader, useSelected } from '../../hooks';
import { fill, navStrings, physicianStrings } from '../../localization';
import { selectCarriedTeamName } from '../../selectors';
import { formatNumber, joinParts } from '../../utilities';
import {
  Button,
  EmptyState,
  IconAction,
  NoMatches,
  PageFrame,
  Row,
  SearchField,
  useIsKeyboardUp,
} from '../../widgets';
import { ROUTES } from '../routes';
import { PhysicianFilter } from './PhysicianFilter';
import { PhysicianList } from './PhysicianList';
import { PhysicianMap } from './PhysicianMap';
import { FILTERED_FIELDS, usePhysicianSearch } from './usePhysicianSearch';

export const PhysiciansPage = () => {
  const navigation = useNavigation();
  const { found, activeCount, archivedCount, query, setQuery, filters, setFilters, clear } =
    usePhysicianSearch();
  const [isMap, setIsMap] = useState(false);
  const isTyping = useIsKeyboardUp();
  const [count, counting] = filters.archived
    ? [archivedCount, physicianStrings.archivedCount]
    : [activeCount, physicianStrings.activeCount];
  useHeader(
    navStrings.physicians,
    joinParts(fill(counting, { count: formatNumber(count) }), useSelected(selectCarriedTeamName))
  );

  const open = physicianId => navigation.navigate(ROUTES.PHYSICIAN, { physicianId });

  const toolbar = activeCount + archivedCount > 0 && (
    <>
      <Row gap={4}>
        <SearchField label={physicianStrings.search} value={query} fills onChange={setQuery} />
        {archivedCount > 0 && (
          <IconAction
            icon={filters.archived ? 'archive-x' : 'archive'}
            label={fill(
              filters.archived ? physicianStrings.hideArchived : physicianStrings.showArchived,
              { count: formatNumber(archivedCount) }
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
  const empty = count ? (
    <NoMatches onClear={clear} />
  ) : (
    <EmptyState icon="stethoscope" title={physicianStrings.empty} />
  );

  return (
    <PageFrame
      scrolls={false}
      toolbar={toolbar}
      actions={
        !isTyping && (
          <Button
            label={physicianStrings.add}
            icon="plus"
            kind="filled"
            fills
            onPress={() => navigation.navigate(ROUTES.PHYSICIAN_FORM)}
          />
        )
      }
    >
      {isMap && found.length ? (
        <PhysicianMap physicians={found} onOpen={open} />
      ) : (
        <PhysicianList
          key={JSON.stringify(filters)}
          query={query}
          physicians={found}
          onOpen={open}
          empty={empty}
        />
      )}
    </PageFrame>
  );
};
