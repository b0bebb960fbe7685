import { useHeader, useNameOf, useParams, useSelected } from '../../hooks';
import { visitStrings } from '../../localization';
import { selectMe, selectRecord } from '../../selectors';
import { GoneState } from '../../widgets';
import { PlannedVisit } from './PlannedVisit';
import { ReportForm } from './ReportForm';
import { VisitRecord } from './VisitRecord';

export const VisitPage = () => {
  const visit = useSelected(selectRecord, 'visit', useParams().visitId);
  const isMine = useSelected(selectMe).id === visit?.repId;
  const userNameOf = useNameOf('user');
  useHeader(visitStrings.title, visit && !isMine ? userNameOf(visit.repId) : undefined);

  if (!visit) return <GoneState />;
  if (isMine && visit.state === 'new') return <PlannedVisit visit={visit} />;
  if (isMine && visit.state === 'pending') return <ReportForm key={visit.id} visit={visit} />;
  return <VisitRecord visit={visit} />;
};
