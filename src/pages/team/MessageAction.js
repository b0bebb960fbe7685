import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';

import { useNameOf } from '../../hooks';
import { fill, teamStrings } from '../../localization';
import { IconAction } from '../../widgets';
import { ROUTES } from '../routes';

/** Opens the one-to-one thread with a colleague. */
export const MessageAction = ({ userId }) => {
  const { navigate } = useNavigation();
  const name = useNameOf('user')(userId);
  return (
    <IconAction
      icon="message-square"
      label={fill(teamStrings.messageTo, { name })}
      onPress={() => navigate(ROUTES.THREAD, { userId })}
    />
  );
};

MessageAction.propTypes = { userId: PropTypes.string.isRequired };
