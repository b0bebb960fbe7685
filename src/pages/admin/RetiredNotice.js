import PropTypes from 'prop-types';

import { adminStrings } from '../../localization';
import { Button, Notice, recordProp } from '../../widgets';
import { useUpdate } from './useUpdate';

export const RetiredNotice = ({ type, record }) => {
  const restore = useUpdate(type, record.id, { retired: false });
  return (
    Boolean(record.retired) && (
      <Notice message={adminStrings.retiredNotice}>
        <Button label={adminStrings.restore} kind="plain" onPress={restore} />
      </Notice>
    )
  );
};

RetiredNotice.propTypes = { type: PropTypes.string.isRequired, record: recordProp.isRequired };
