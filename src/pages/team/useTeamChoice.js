import { ensure } from '@dayround/domain';
import { createSelector } from '@reduxjs/toolkit';
import union from 'lodash/union';
import { useDispatch } from 'react-redux';

import { LocalActions } from '../../actions';
import { useAttempt, useSelected, useSession } from '../../hooks';
import { teamStrings } from '../../localization';
import {
  CARRIED_TEAM,
  scopeNameOf,
  selectCarriedTeamId,
  selectOverseenReps,
  selectTeamHeads,
  selectViewer,
} from '../../selectors';

const optionOf = person => ({ id: person.id, name: scopeNameOf(person) });

const selectOptions = createSelector(
  [selectViewer, selectTeamHeads, selectOverseenReps, selectCarriedTeamId],
  ({ user, people, isAdmin, mustPickTeam }, heads, reps, keptId) => {
    // Someone promoted with work still waiting is neither a head nor a representative.
    const kept = people.filter(({ id }) => id === keptId);
    if (mustPickTeam) return union(heads, reps, kept).map(optionOf);
    return [
      { id: null, name: teamStrings.everyone },
      ...heads.filter(({ id }) => isAdmin || id !== user.id).map(optionOf),
    ];
  }
);

/**
 * Whose team Today shows: `headId` among `options`. Where the phone cannot carry everyone, `choose`
 * also fetches that team, and goes back to the one it holds if it cannot.
 */
export const useTeamChoice = () => {
  const dispatch = useDispatch();
  const { sync } = useSession().workspace;
  const viewer = useSelected(selectViewer);
  const keptId = useSelected(selectCarriedTeamId);
  const options = useSelected(selectOptions);
  const headId = options.find(({ id }) => id === keptId)?.id ?? null;

  const fetchTeam = async () => {
    const failure = await sync.run();
    if (failure) dispatch(LocalActions.keep(CARRIED_TEAM, headId));
    ensure(!failure, 'unavailable', { message: teamStrings.teamNeedsConnection });
  };
  const [choose, isFetching] = useAttempt(id => {
    dispatch(LocalActions.keep(CARRIED_TEAM, id));
    return viewer.mustPickTeam && fetchTeam();
  });
  return { options, headId, mustPick: viewer.mustPickTeam, choose, isFetching };
};
