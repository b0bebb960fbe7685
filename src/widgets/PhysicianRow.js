import { joinParts } from '../utilities';
import { ListRow } from './ListRow';
import { recordProp } from './propTypes';
import { Tag } from './Tag';

/** A ListRow with a physician's class, name, specialty and clinic. */
export const PhysicianRow = ({ physician, ...rowProps }) => (
  <ListRow
    leading={<Tag label={physician.class} />}
    title={physician.name}
    subtitle={joinParts(physician.specialty, physician.clinic)}
    {...rowProps}
  />
);

PhysicianRow.propTypes = { physician: recordProp.isRequired };
