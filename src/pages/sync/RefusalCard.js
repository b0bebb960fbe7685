import { DEFINITIONS } from '@dayround/domain';
import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';

import { RecordActions, SyncActions } from '../../actions';
import { GUTTER } from '../../globalStyles';
import { useSelected } from '../../hooks';
import { fill, generalStrings, syncStrings } from '../../localization';
import { selectRecord } from '../../selectors';
import { joinParts } from '../../utilities';
import { Button, Card, ConfirmButton, Notice, Row, Type, recordProp } from '../../widgets';
import { ROUTES } from '../routes';
import { useChangeLabel } from './useChangeLabel';

const PAGE_OF = {
  visit: ({ id }) => [ROUTES.VISIT, { visitId: id }],
  physician: ({ id }) => [ROUTES.PHYSICIAN, { physicianId: id }],
  marketShareEntry: ({ physicianId }) => [ROUTES.PHYSICIAN, { physicianId }],
  orderRequest: ({ id }) => [ROUTES.ORDER, { orderId: id }],
  cyclePlan: ({ repId, cycleId }) => [ROUTES.CYCLE_PLAN, { repId, cycleId }],
};

const typedTextIn = (value, schema = {}) => {
  if (schema.items) return (value ?? []).flatMap(item => typedTextIn(item, schema.items));
  if (schema.properties)
    return Object.keys(value ?? {}).flatMap(key => typedTextIn(value[key], schema.properties[key]));
  return ['text', 'email'].includes(schema.format) ? [value] : [];
};

/** A change that the server refused: why, what it held, and what can be done about it. */
export const RefusalCard = ({ refusal }) => {
  const { change, error, status } = refusal;
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { title, subtitle } = useChangeLabel(change, refusal.name);
  const record = useSelected(selectRecord, change.type, change.recordId);

  const page = record && PAGE_OF[change.type]?.(record);
  const text = joinParts(...typedTextIn(change.fields, DEFINITIONS[change.type].changeSchema));
  return (
    <Card title={title}>
      <Type variant="secondary">{subtitle}</Type>
      <Notice tone="danger" message={error.message} />
      {Boolean(text) && <Type>{fill(syncStrings.entered, { text })}</Type>}
      <Row gap={GUTTER} wraps>
        {page && (
          <Button
            label={syncStrings.open}
            kind="plain"
            onPress={() => navigation.navigate(...page)}
          />
        )}
        {status !== 409 && (
          <Button
            label={generalStrings.tryAgain}
            kind="plain"
            onPress={() => dispatch(RecordActions.retry(refusal))}
          />
        )}
        <ConfirmButton
          label={generalStrings.discard}
          kind="plain"
          title={syncStrings.discardTitle}
          message={syncStrings.discardMessage}
          confirmLabel={syncStrings.confirmDiscard}
          onConfirm={() => dispatch(SyncActions.refusalDiscarded(refusal.id))}
        />
      </Row>
    </Card>
  );
};

RefusalCard.propTypes = { refusal: recordProp.isRequired };
