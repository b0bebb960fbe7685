import { ensure } from '@dayround/domain';
import { createSelector } from '@reduxjs/toolkit';
import { useDispatch } from 'react-redux';

import { LocalActions } from '../../actions';
import { useAttempt, useSelected, useSession } from '../../hooks';
import { fill, teamStrings } from '../../localization';
import {
  CARRIED_TEAM,
  selectCarriedTeamId,
  selectOverseenReps,
  selectTeamHeads,
  selectViewer,
} from '../../selectors';

const selectOptions = createSelector(
  [selectViewer, selectTeamHeads, selectOverseenReps],
  ({ user, isAdmin, mustPickTeam }, heads, reps) => {
    const teams = heads.map(head => ({ id: head.id, name: fill(teamStrings.teamOf, head) }));
    if (mustPickTeam) return [...teams, ...reps];
    return [
      { id: null, name: teamStrings.everyone },
      ...teams.filter(({ id }) => isAdmin || id !== user.id),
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
