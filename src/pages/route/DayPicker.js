import union from 'lodash/union';
import PropTypes from 'prop-types';
import { useState } from 'react';

import { layoutStyles } from '../../globalStyles';
import { useSelected, useToday } from '../../hooks';
import { fill, navStrings, routeStrings } from '../../localization';
import { selectVisitDays } from '../../selectors';
import { formatDay, joinParts } from '../../utilities';
import { IconAction, OptionSheet, Row, Touchable, Type } from '../../widgets';

/** Steps through today and the days that have visits. A tap lists those to come. */
export const DayPicker = ({ day, onChange }) => {
  const today = useToday();
  const days = union(useSelected(selectVisitDays), [today, day]).sort();
  const [isListing, setIsListing] = useState(false);
  const nameOf = id => joinParts(id === today && navStrings.today, formatDay(id));

  const step = (icon, label, offset) => {
    const target = days[days.indexOf(day) + offset];
    return (
      <IconAction icon={icon} label={label} disabled={!target} onPress={() => onChange(target)} />
    );
  };
  return (
    <Row gap={0} style={layoutStyles.outlined}>
      {step('chevron-left', routeStrings.previousDay, -1)}
      <Touchable
        aria-label={fill(routeStrings.day, { day: nameOf(day) })}
        style={layoutStyles.fill}
        onPress={() => setIsListing(true)}
      >
        <Type variant="heading" tone="accent" isCentred>
          {nameOf(day)}
        </Type>
      </Touchable>
      {step('chevron-right', routeStrings.nextDay, 1)}
      {isListing && (
        <OptionSheet
          title={routeStrings.pickDay}
          options={days.filter(id => id >= today).map(id => ({ id, name: nameOf(id) }))}
          value={day}
          onPick={onChange}
          onClose={() => setIsListing(false)}
        />
      )}
    </Row>
  );
};

DayPicker.propTypes = { day: PropTypes.string.isRequired, onChange: PropTypes.func.isRequired };
