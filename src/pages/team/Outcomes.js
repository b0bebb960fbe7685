import { useNavigation } from '@react-navigation/native';
import map from 'lodash/map';
import { useDispatch } from 'react-redux';

import { LocalActions } from '../../actions';
import { useNameOf, useSelected, useToday } from '../../hooks';
import { flagStrings, orderStrings, teamStrings } from '../../localization';
import { selectLocal, selectOutcomes } from '../../selectors';
import { joinParts } from '../../utilities';
import { Button, ListRow, ShortList, Tag } from '../../widgets';
import { STATUS_TONES, describeKind, titleOf } from '../orders/wording';
import { ROUTES } from '../routes';
import { REVIEW_TONES } from '../visit/wording';

const CLEARED = 'clearedOutcomes';

const LOOKS = {
  visit: ({ record, outcome }) => ({
    title: record.physicianName,
    kind: teamStrings.flaggedVisit,
    tag: { label: flagStrings.reviews[outcome], tone: REVIEW_TONES[outcome] },
    page: [ROUTES.VISIT, { visitId: record.id }],
  }),
  orderRequest: ({ record, outcome }) => ({
    title: titleOf(record),
    kind: describeKind(record),
    tag: { label: orderStrings.statuses[outcome], tone: STATUS_TONES[outcome] },
    page: [ROUTES.ORDER, { orderId: record.id }],
  }),
  physician: ({ record }) => ({
    title: record.name,
    kind: teamStrings.movedPin,
    tag: { label: teamStrings.undone, tone: 'danger' },
    page: [ROUTES.PHYSICIAN, { physicianId: record.id }],
  }),
};

/** For a representative's Today: what managers decided about their work lately, until cleared. */
export const Outcomes = () => {
  const dispatch = useDispatch();
  const { navigate } = useNavigation();
  const userNameOf = useNameOf('user');
  const outcomes = useSelected(selectOutcomes, useToday());
  const cleared = new Set(useSelected(selectLocal, CLEARED));
  const unread = outcomes.filter(({ id }) => !cleared.has(id));

  const renderRow = (outcome, index) => {
    const { title, kind, tag, page } = LOOKS[outcome.type](outcome);
    return (
      <ListRow
        key={outcome.id}
        index={index}
        title={title}
        subtitle={joinParts(kind, outcome.note || userNameOf(outcome.by))}
        onPress={() => navigate(...page)}
      >
        <Tag {...tag} />
      </ListRow>
    );
  };
  const clear = () => dispatch(LocalActions.keep(CLEARED, map(outcomes, 'id')));
  return (
    unread.length > 0 && (
      <ShortList
        title={teamStrings.outcomes}
        action={<Button label={teamStrings.clearOutcomes} kind="plain" onPress={clear} />}
        items={unread}
        renderRow={renderRow}
      />
    )
  );
};
