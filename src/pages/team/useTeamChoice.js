import { ensure } from '@dayround/domain';
import { useMemo } from 'react';
import { useDispatch } from 'react-redux';

import { LocalActions } from '../../actions';
import { useAttempt, useSelected, useSession } from '../../hooks';
import { fill, teamStrings } from '../../localization';
import { CARRIED_TEAM, selectCarriedTeamId, selectViewer } from '../../selectors';
import { sortByName } from '../../utilities';

const optionsFor = ({ user, isAdmin, people, mustPickTeam }) => {
  const managerIds = new Set(people.map(({ managerId }) => managerId));
  const teams = sortByName(people.filter(({ id }) => managerIds.has(id))).map(manager => ({
    id: manager.id,
    name: fill(teamStrings.teamOf, manager),
  }));
  if (mustPickTeam) return [...teams, ...sortByName(people.filter(({ role }) => role === 'rep'))];
  return [
    { id: null, name: teamStrings.everyone },
    ...teams.filter(({ id }) => isAdmin || id !== user.id),
  ];
};

/**
 * Whose team Today shows: `headId` among `options`. Where the phone cannot carry everyone, `choose`
 * also fetches that team, and goes back to the one it holds if it cannot.
 */
export const useTeamChoice = () => {
  const dispatch = useDispatch();
  const { sync } = useSession().workspace;
  const viewer = useSelected(selectViewer);
  const keptId = useSelected(selectCarriedTeamId);
  const options = useMemo(() => optionsFor(viewer), [viewer]);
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
