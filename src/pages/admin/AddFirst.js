import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';

import { usePullToSync } from '../../hooks';
import { adminStrings } from '../../localization';
import { Button, EmptyState, PageFrame } from '../../widgets';
import { ROUTES } from '../routes';
import { SETUP_KINDS } from './kinds';

/** Stands in for a page that needs a record of a `kind` first. Other props go to EmptyState. */
export const AddFirst = ({ kind, ...words }) => {
  const navigation = useNavigation();
  return (
    <PageFrame
      refreshControl={usePullToSync()}
      actions={
        <Button
          label={adminStrings.kinds[kind].add}
          icon="plus"
          kind="filled"
          fills
          onPress={() => navigation.push(ROUTES.SETUP_FORM, { kind })}
        />
      }
    >
      <EmptyState icon={SETUP_KINDS[kind].icon} {...words} />
    </PageFrame>
  );
};

AddFirst.propTypes = { kind: PropTypes.oneOf(Object.keys(SETUP_KINDS)).isRequired };
