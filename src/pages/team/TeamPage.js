import { LIMITS } from '@dayround/domain';

import { useHeader, usePullToSync, useToday } from '../../hooks';
import { fill, navStrings, teamStrings } from '../../localization';
import { formatDay } from '../../utilities';
import { Notice, PageFrame, Section, Select, Waiting } from '../../widgets';
import { Inbox } from './Inbox';
import { OtherTeams } from './OtherTeams';
import { RepList } from './RepList';
import { useTeamChoice } from './useTeamChoice';

/** Today, for a manager or an admin. */
export const TeamPage = () => {
  const { options, headId, mustPick, choose, isFetching } = useTeamChoice();
  const refreshControl = usePullToSync();
  useHeader(navStrings.today, formatDay(useToday()));
  if (isFetching) return <Waiting message={teamStrings.fetchingTeam} />;

  const choice = options.length > 1 && (
    <Select label={teamStrings.team} options={options} value={headId} onChange={choose} />
  );
  return (
    <PageFrame refreshControl={refreshControl}>
      {mustPick && choice}
      {mustPick && !headId ? (
        <>
          <Notice message={fill(teamStrings.pickTeam, { count: LIMITS.carriedTerritories })} />
          <OtherTeams title={teamStrings.waitingAnywhere} onChoose={choose} />
        </>
      ) : (
        <>
          <Inbox />
          {mustPick && <OtherTeams title={teamStrings.waitingElsewhere} onChoose={choose} />}
          <Section title={teamStrings.representatives}>
            {!mustPick && choice}
            <RepList headId={headId} />
          </Section>
        </>
      )}
    </PageFrame>
  );
};
