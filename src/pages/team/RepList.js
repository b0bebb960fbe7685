import { LIMITS } from '@dayround/domain';
import intersection from 'lodash/intersection';
import PropTypes from 'prop-types';

import { useSelected, useToday } from '../../hooks';
import { counted, teamStrings } from '../../localization';
import {
  selectCarriedReps,
  selectCoverageByRep,
  selectCycleOn,
  selectRepsUnder,
} from '../../selectors';
import { Card, EmptyState, Notice } from '../../widgets';
import { RepRow } from './RepRow';
import { useLastSyncs } from './useLastSyncs';

/** A row for each representative under `headId` whose records this phone carries. */
export const RepList = ({ headId }) => {
  const today = useToday();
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
          <EmptyState icon="users" title={teamStrings.noReps} message={teamStrings.noRepsHint} />
        )}
      </Card>
    </>
  );
};

RepList.propTypes = { headId: PropTypes.string };
