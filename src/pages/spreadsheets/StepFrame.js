import PropTypes from 'prop-types';

import { useSelected } from '../../hooks';
import { importStrings } from '../../localization';
import { selectIsOffline } from '../../selectors';
import { Notice, PageFrame } from '../../widgets';

/** A step of an import, below whatever stands in its way. */
export const StepFrame = ({ failure, actions, children }) => {
  const isOffline = useSelected(selectIsOffline);
  return (
    <PageFrame actions={actions}>
      {Boolean(failure) && <Notice tone="danger" message={failure} />}
      {isOffline && !failure && <Notice tone="warning" message={importStrings.importOffline} />}
      {children}
    </PageFrame>
  );
};

StepFrame.propTypes = {
  failure: PropTypes.string,
  actions: PropTypes.node.isRequired,
  children: PropTypes.node.isRequired,
};
