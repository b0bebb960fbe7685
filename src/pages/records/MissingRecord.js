import PropTypes from 'prop-types';

import { physicianStrings } from '../../localization';
import { GoneState, PageFrame } from '../../widgets';
import { ReadProgress, readProp } from './ReadProgress';

/** The page for a `useAnyRecord` that has no record. */
export const MissingRecord = ({ isGone, read }) =>
  isGone ? (
    <GoneState />
  ) : (
    <PageFrame>
      <ReadProgress read={read} why={physicianStrings.recordOnServer} />
    </PageFrame>
  );

MissingRecord.propTypes = { isGone: PropTypes.bool.isRequired, read: readProp.isRequired };
