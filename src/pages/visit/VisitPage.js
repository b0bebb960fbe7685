import {
  useAnyRecord,
  useHeader,
  useIsMissed,
  useNameOf,
  useParams,
  useSelected,
} from '../../hooks';
import { visitStrings } from '../../localization';
import { selectMe } from '../../selectors';
import { MissingRecord } from '../../widgets';
import { PlannedVisit } from './PlannedVisit';
import { ReportForm } from './ReportForm';
import { VisitRecord } from './VisitRecord';

export const VisitPage = () => {
  const { record: visit, isCarried, ...missing } = useAnyRecord('visit', useParams().visitId);
  const isMine = useSelected(selectMe).id === visit?.repId;
  const isMissed = useIsMissed();
  const userNameOf = useNameOf('user');
  useHeader(visitStrings.title, visit && !isMine ? userNameOf(visit.repId) : undefined);
  if (!visit) return <MissingRecord {...missing} />;

  // Moving or making a missed visit would take it out of an ended cycle's figures.
  if (!isMine || !isCarried || isMissed(visit) || visit.state === 'submitted')
    return <VisitRecord visit={visit} isCarried={isCarried} />;
  if (visit.state === 'new') return <PlannedVisit visit={visit} />;
  return <ReportForm key={visit.id} visit={visit} />;
};
