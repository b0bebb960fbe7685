import { usePullToSync } from '../../hooks';
import { ButtonRow, PageFrame, recordProp } from '../../widgets';
import { ArrivalButtons } from './ArrivalButtons';
import { MoveVisitButton } from './MoveVisitButton';
import { VisitSummary } from './VisitSummary';

export const PlannedVisit = ({ visit }) => (
  <PageFrame actions={<ArrivalButtons visit={visit} />} refreshControl={usePullToSync()}>
    <VisitSummary visit={visit} />
    <ButtonRow>
      <MoveVisitButton visit={visit} isNotMet fills />
      <MoveVisitButton visit={visit} fills />
    </ButtonRow>
  </PageFrame>
);

PlannedVisit.propTypes = { visit: recordProp.isRequired };
