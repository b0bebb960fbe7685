import { createSelector } from '@reduxjs/toolkit';
import orderBy from 'lodash/orderBy';

import { adminStrings, authStrings } from '../../../localization';
import { selectAll, selectTable } from '../../../selectors';
import { joinParts, sortByName } from '../../../utilities';
import { UserActions } from '../users/UserActions';
import { UserFields } from '../users/UserFields';
import { INVITATION_TONES, UserStatus } from '../users/UserStatus';

const tagOf = ({ active, invitation }) => {
  if (!active) return { label: adminStrings.deactivated, tone: 'neutral' };
  const tone = INVITATION_TONES[invitation];
  return tone && { label: adminStrings.invitationTags[invitation], tone };
};

const selectRows = createSelector(
  [state => selectAll(state, 'user'), state => selectTable(state, 'territory')],
  (records, territories) =>
    orderBy(sortByName(records), 'active', 'desc').map(user => ({
      ...user,
      detail: joinParts(
        authStrings.roles[user.role],
        territories.get(user.territoryId)?.name,
        user.role === 'rep' && !user.managerId && adminStrings.noManager,
        user.email
      ),
      tag: tagOf(user),
    }))
);

export const users = {
  type: 'user',
  icon: 'users',
  isImported: true,
  selectRows,
  blank: () => ({ email: '', role: 'rep', territoryId: null, managerId: null }),
  Fields: UserFields,
  Status: UserStatus,
  Actions: UserActions,
};
