import { LIMITS } from '@dayround/domain';
import { useNavigation } from '@react-navigation/native';
import intersection from 'lodash/intersection';
import PropTypes from 'prop-types';

import { useSelected, useToday } from '../../hooks';
import { counted, teamStrings } from '../../localization';
import {
  selectCarriedReps,
  selectCoverageByRep,
  selectCycleOn,
  selectRepsUnder,
  selectViewer,
} from '../../selectors';
import { Button, Card, EmptyState, Notice } from '../../widgets';
import { ROUTES } from '../routes';
import { RepRow } from './RepRow';
import { useLastSyncs } from './useLastSyncs';

/** A row for each representative under `headId` whose records this phone carries. */
export const RepList = ({ headId }) => {
  const { navigate } = useNavigation();
  const today = useToday();
  const { isAdmin } = useSelected(selectViewer);
  const team = useSelected(selectRepsUnder, headId);
  const reps = intersection(team, useSelected(selectCarriedReps));
  const coverage = useSelected(selectCoverageByRep, today, useSelected(selectCycleOn, today)?.id);
  const lastSyncOf = useLastSyncs();
  const leftOut = team.length - reps.length;

  return (
    <>
      {leftOut > 0 && (
        <Notice
          tone="warning"
          message={counted(teamStrings.teamCut, leftOut, { most: LIMITS.carriedTerritories })}
        />
      )}
      <Card isFlush>
        {reps.map((rep, index) => (
          <RepRow
            key={rep.id}
            rep={rep}
            index={index}
            today={today}
            coverage={coverage[rep.id]?.ratio}
            lastSync={lastSyncOf(rep.id)}
          />
        ))}
        {!team.length && (
          <EmptyState
            icon="users"
            title={teamStrings.noReps}
            message={isAdmin ? undefined : teamStrings.noRepsHint}
          >
            {isAdmin && (
              <Button
                label={teamStrings.setUp}
                kind="filled"
                onPress={() => navigate(ROUTES.ADMIN)}
              />
            )}
          </EmptyState>
        )}
      </Card>
    </>
  );
};

RepList.propTypes = { headId: PropTypes.string };
