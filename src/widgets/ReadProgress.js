import PropTypes from 'prop-types';

import { generalStrings } from '../localization';
import { joinSentences } from '../utilities';
import { Button } from './Button';
import { Notice } from './Notice';
import { Waiting } from './Waiting';

export const readProp = PropTypes.shape({
  error: PropTypes.instanceOf(Error),
  isFetching: PropTypes.bool,
  refetch: PropTypes.func,
});

/** A `useServerRead` that has no answer yet: that it is on its way, or why it failed. */
export const ReadProgress = ({ read, why }) =>
  read.error && !read.isFetching ? (
    <Notice tone="warning" message={joinSentences(why, read.error.message)}>
      <Button label={generalStrings.tryAgain} kind="plain" onPress={read.refetch} />
    </Notice>
  ) : (
    <Waiting />
  );

ReadProgress.propTypes = { read: readProp.isRequired, why: PropTypes.string.isRequired };
