import { View } from 'react-native';

import { COLORS } from '../globalStyles';
import { syncStrings } from '../localization';
import { Icon } from './Icon';
import { recordProp } from './propTypes';

/** Shown for as long as a record has changes that the server does not. */
export const UnsyncedMark = ({ record }) =>
  record.syncState === 'local' && (
    <View accessible role="img" aria-label={syncStrings.unsynced}>
      <Icon name="cloud-upload" size={18} color={COLORS.warning} />
    </View>
  );

UnsyncedMark.propTypes = { record: recordProp.isRequired };
