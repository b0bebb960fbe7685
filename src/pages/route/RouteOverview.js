import PropTypes from 'prop-types';
import { StyleSheet } from 'react-native';

import { COLORS } from '../../globalStyles';
import { routeStrings } from '../../localization';
import { formatDriving, joinParts, joinSentences } from '../../utilities';
import { Card, Column, StopsMap, Type, pointProp, recordProp } from '../../widgets';

const startPin = (id, point) =>
  point && { id, ...point, name: routeStrings.start, color: COLORS.text };

const canReorder = stops => stops.filter(({ visit }) => visit.state === 'new').length > 1;

/** The head of the list of stops: their map and the total. */
export const RouteOverview = ({ stops, start, here, distanceM }) => (
  <Card isFlush style={localStyles.joinedToList}>
    <StopsMap
      label={routeStrings.map}
      stops={stops}
      start={startPin('start', start)}
      here={startPin('here', here)}
      height={210}
    />
    {distanceM > 0 && (
      <Column gap={0} isPadded>
        <Type variant="heading">{joinParts(routeStrings.total, formatDriving(distanceM))}</Type>
        <Type variant="secondary">
          {joinSentences(routeStrings.estimates, canReorder(stops) && routeStrings.holdToMove)}
        </Type>
      </Column>
    )}
  </Card>
);

RouteOverview.propTypes = {
  stops: PropTypes.arrayOf(recordProp).isRequired,
  start: pointProp,
  here: pointProp,
  distanceM: PropTypes.number.isRequired,
};

const localStyles = StyleSheet.create({
  joinedToList: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
