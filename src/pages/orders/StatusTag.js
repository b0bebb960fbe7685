import { orderStrings } from '../../localization';
import { Tag, UnsyncedMark, recordProp } from '../../widgets';
import { STATUS_TONES } from './wording';

export const StatusTag = ({ order }) => (
  <>
    <UnsyncedMark record={order} />
    <Tag label={orderStrings.statuses[order.status]} tone={STATUS_TONES[order.status]} />
  </>
);

StatusTag.propTypes = { order: recordProp.isRequired };
