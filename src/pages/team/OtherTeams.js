import { MINUTE_MS } from '@dayround/domain';
import sumBy from 'lodash/sumBy';
import PropTypes from 'prop-types';

import { COLORS } from '../../globalStyles';
import { useIsWatching, useSelected, useServerRead } from '../../hooks';
import { fill, teamStrings } from '../../localization';
import { formatDateTime, formatNumber, joinParts } from '../../utilities';
import { Icon, ListRow, ReadProgress, Section, ShortList, Tag } from '../../widgets';
import { selectOtherTeams } from './selectOtherTeams';

/** The teams with work to decide that this phone does not carry. A tap carries one. */
export const OtherTeams = ({ title, onChoose }) => {
  const read = useServerRead('/team/waiting', undefined, {
    enabled: useIsWatching(),
    staleTime: 0,
    refetchInterval: MINUTE_MS,
  });
  const teams = useSelected(selectOtherTeams, read.data?.waiting);
  if (!read.data) {
    return (
      <Section title={title}>
        <ReadProgress read={read} why={teamStrings.notCounted} />
      </Section>
    );
  }

  const renderRow = ({ id, name, count }, index) => (
    <ListRow
      key={id}
      index={index}
      leading={<Icon name="users" color={COLORS.accent} />}
      title={name}
      hasChevron
      onPress={() => onChoose(id)}
    >
      <Tag label={formatNumber(count)} tone="accent" />
    </ListRow>
  );
  return (
    <ShortList
      title={title}
      detail={joinParts(
        teams.length && formatNumber(sumBy(teams, 'count')),
        read.isError && fill(teamStrings.asOf, { time: formatDateTime(read.dataUpdatedAt) })
      )}
      items={teams}
      renderRow={renderRow}
      emptyText={teamStrings.nothingWaiting}
    />
  );
};

OtherTeams.propTypes = { title: PropTypes.string.isRequired, onChoose: PropTypes.func.isRequired };
