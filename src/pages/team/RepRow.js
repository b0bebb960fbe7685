import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { StyleSheet } from 'react-native';

import { COLORS, GAP } from '../../globalStyles';
import { useSelected } from '../../hooks';
import { fill, teamStrings } from '../../localization';
import { selectVisitsOn } from '../../selectors';
import { formatPercent } from '../../utilities';
import { Meter, Row, Touchable, Type, recordProp } from '../../widgets';
import { ROUTES } from '../routes';
import { MessageAction } from './MessageAction';
import { progressOf } from './progress';

/** A representative's progress today, coverage this cycle and last sync. It opens their day. */
export const RepRow = ({ rep, index, today, coverage, lastSync }) => {
  const { navigate } = useNavigation();
  const progress = progressOf(useSelected(selectVisitsOn, rep.id, today));
  return (
    <Row gap={0} style={[localStyles.row, index % 2 === 1 && localStyles.striped]}>
      <Touchable
        onPress={() => navigate(ROUTES.REP_DAY, { repId: rep.id })}
        style={localStyles.body}
      >
        <Row wraps style={localStyles.facts}>
          <Type variant="heading" lines={2} fills style={localStyles.name}>
            {rep.name}
          </Type>
          <Type variant={progress ? 'strong' : 'secondary'}>
            {progress?.text ?? teamStrings.noVisits}
          </Type>
        </Row>
        {progress && <Meter ratio={progress.ratio} tone="success" />}
        <Row wraps style={localStyles.facts}>
          <Type variant="secondary">
            {fill(teamStrings.coverage, { percent: formatPercent(coverage) })}
          </Type>
          {lastSync && (
            <Type variant="secondary" tone={lastSync.isToday ? undefined : 'warning'}>
              {lastSync.text}
            </Type>
          )}
        </Row>
      </Touchable>
      <MessageAction userId={rep.id} />
    </Row>
  );
};

RepRow.propTypes = {
  rep: recordProp.isRequired,
  index: PropTypes.number.isRequired,
  today: PropTypes.string.isRequired,
  coverage: PropTypes.number,
  lastSync: PropTypes.shape({ text: PropTypes.string, isToday: PropTypes.bool }),
};

const localStyles = StyleSheet.create({
  row: { paddingRight: 4 },
  striped: { backgroundColor: COLORS.zebra },
  body: { flex: 1, gap: 6, padding: GAP, paddingRight: 4 },
  name: { minWidth: '55%' },
  facts: { justifyContent: 'space-between', rowGap: 0 },
});
