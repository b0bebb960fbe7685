import PropTypes from 'prop-types';

import { generalStrings } from '../localization';
import { GoneState } from './GoneState';
import { PageFrame } from './PageFrame';
import { ReadProgress, readProp } from './ReadProgress';

/** The page for a `useAnyRecord` that has no record. */
export const MissingRecord = ({ isGone, read }) =>
  isGone ? (
    <GoneState />
  ) : (
    <PageFrame>
      <ReadProgress read={read} why={generalStrings.recordOnServer} />
    </PageFrame>
  );

MissingRecord.propTypes = { isGone: PropTypes.bool.isRequired, read: readProp.isRequired };
