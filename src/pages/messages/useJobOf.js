import { useCallback } from 'react';

import { useNameOf } from '../../hooks';
import { authStrings } from '../../localization';
import { joinParts } from '../../utilities';

/** Returns a function from a user to their role and territory, which tell namesakes apart. */
export const useJobOf = () => {
  const territoryName = useNameOf('territory');
  return useCallback(
    ({ role, territoryId }) =>
      joinParts(authStrings.roles[role], territoryId && territoryName(territoryId)),
    [territoryName]
  );
};
