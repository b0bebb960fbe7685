import { PageFrame, Row, recordProp } from '../../widgets';
import { ArrivalButtons } from './ArrivalButtons';
import { MoveVisitButton } from './MoveVisitButton';
import { VisitSummary } from './VisitSummary';

export const PlannedVisit = ({ visit }) => (
  <PageFrame actions={<ArrivalButtons visit={visit} />}>
    <VisitSummary visit={visit} />
    <Row gap={10}>
      <MoveVisitButton visit={visit} isNotMet fills />
      <MoveVisitButton visit={visit} fills />
    </Row>
  </PageFrame>
);

PlannedVisit.propTypes = { visit: recordProp.isRequired };
