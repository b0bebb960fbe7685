import PropTypes from 'prop-types';

import { usePullToSync, useSelected, useToday } from '../../hooks';
import { fill, physicianStrings } from '../../localization';
import { selectCycleOn, selectValidVisitCounts } from '../../selectors';
import { PhysicianRow, ResultList, Tag, Type, UnsyncedMark, recordProp } from '../../widgets';

/** Physicians with their valid visits this cycle. Other props go to ResultList. */
export const PhysicianList = ({ physicians, onOpen, ...listProps }) => {
  const cycle = useSelected(selectCycleOn, useToday());
  const visitCounts = useSelected(selectValidVisitCounts, cycle);

  const renderRow = (physician, index) => {
    const done = visitCounts[physician.id] ?? 0;
    const required = cycle?.requiredFreq[physician.class];
    return (
      <PhysicianRow
        physician={physician}
        index={index}
        hasChevron
        onPress={() => onOpen(physician.id)}
      >
        <UnsyncedMark record={physician} />
        {physician.archived && <Tag label={physicianStrings.archived} tone="warning" />}
        {cycle && !physician.archived && (
          <Type variant="secondary" tone={done >= required ? 'success' : undefined}>
            {fill(physicianStrings.visitsOfRequired, { done, required })}
          </Type>
        )}
      </PhysicianRow>
    );
  };
  return (
    <ResultList
      items={physicians}
      renderRow={renderRow}
      refreshControl={usePullToSync()}
      {...listProps}
    />
  );
};

PhysicianList.propTypes = {
  physicians: PropTypes.arrayOf(recordProp).isRequired,
  onOpen: PropTypes.func.isRequired,
};
