import { isCounted } from '@dayround/domain';
import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { StyleSheet } from 'react-native';

import { COLORS, GAP } from '../../globalStyles';
import { useNameOf } from '../../hooks';
import { counted, dashboardStrings, fill } from '../../localization';
import { formatDay, formatPercent, joinParts } from '../../utilities';
import { ListRow, Tag, Touchable, Type, recordProp } from '../../widgets';
import { ROUTES } from '../routes';
import { fillFraction, toneOfOutcome } from './wording';

const isAboutFrequency = ({ outcome }) => ['atFrequency', 'belowFrequency'].includes(outcome);

const tagOf = row => {
  if (row.share) return formatPercent(row.share.ratio);
  return isAboutFrequency(row)
    ? fill(dashboardStrings.partOfWhole, { part: row.valid, whole: row.required })
    : dashboardStrings.outcomes[row.outcome];
};

const factsOf = row => [
  row.day && formatDay(row.day),
  row.valid && !isAboutFrequency(row) && counted(dashboardStrings.validVisits, row.valid),
  ...Object.entries(dashboardStrings.setbacks).map(
    ([setback, template]) =>
      setback !== row.outcome && row[setback] && fill(template, { count: row[setback] })
  ),
  row.units && counted(dashboardStrings.unitCount, row.units),
  row.rating && !isCounted(row.outcome) && dashboardStrings.outcomes[`rated${row.rating}`],
  row.share && fillFraction(dashboardStrings.prescriptions, row.share),
  row.previousShare && fillFraction(dashboardStrings.previously, row.previousShare),
];

const destinationOf = ({ visitId, orderId, physicianId }) => {
  if (visitId) return [ROUTES.VISIT, { visitId }];
  return orderId ? [ROUTES.ORDER, { orderId }] : [ROUTES.PHYSICIAN, { physicianId }];
};

/** One physician, visit, rating or order behind a figure. A tap opens its record. */
export const ExplanationRow = ({ row, index, namesRep }) => {
  const navigation = useNavigation();
  const personNameOf = useNameOf('user');
  const productNameOf = useNameOf('product');
  return (
    <Touchable
      onPress={() => navigation.navigate(...destinationOf(row))}
      style={{ backgroundColor: index % 2 ? COLORS.zebra : COLORS.card }}
    >
      <ListRow
        index={index}
        leading={row.class && <Tag label={row.class} />}
        title={row.name ?? dashboardStrings.noCustomer}
        subtitle={joinParts(
          row.productId && productNameOf(row.productId),
          ...factsOf(row),
          namesRep && row.repId && personNameOf(row.repId)
        )}
        hasChevron
      >
        <Tag label={tagOf(row)} tone={toneOfOutcome(row.outcome)} />
      </ListRow>
      {Boolean(row.comment) && <Type style={localStyles.comment}>{row.comment}</Type>}
    </Touchable>
  );
};

ExplanationRow.propTypes = {
  row: recordProp.isRequired,
  index: PropTypes.number.isRequired,
  namesRep: PropTypes.bool.isRequired,
};

const localStyles = StyleSheet.create({
  comment: { marginTop: -4, paddingHorizontal: GAP, paddingBottom: 10 },
});
