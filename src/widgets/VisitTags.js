import PropTypes from 'prop-types';
import { StyleSheet } from 'react-native';

import { VISIT_TONES } from '../globalStyles';
import { visitStrings } from '../localization';
import { Column } from './Column';
import { recordProp } from './propTypes';
import { Tag } from './Tag';
import { UnsyncedMark } from './UnsyncedMark';

/** A visit's state, whether it is unsynced, and any flag that keeps it out of the figures. */
export const VisitTags = ({ visit, isMissed = false }) => (
  <>
    <UnsyncedMark record={visit} />
    <Column gap={4} style={localStyles.tags}>
      {isMissed ? (
        <Tag label={visitStrings.missed} tone="danger" />
      ) : (
        <Tag label={visitStrings.states[visit.state]} tone={VISIT_TONES[visit.state]} />
      )}
      {visit.flagReview === 'open' && <Tag label={visitStrings.flags[visit.flag]} tone="danger" />}
      {visit.flagReview === 'rejected' && <Tag label={visitStrings.rejected} tone="danger" />}
    </Column>
  </>
);

VisitTags.propTypes = { visit: recordProp.isRequired, isMissed: PropTypes.bool };

const localStyles = StyleSheet.create({ tags: { alignItems: 'flex-end' } });
