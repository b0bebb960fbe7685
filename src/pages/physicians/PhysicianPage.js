import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';

import { RecordActions, VisitActions } from '../../actions';
import {
  useAnyRecord,
  useAttempt,
  useHeader,
  useParams,
  usePullToSync,
  useSelected,
  useToday,
} from '../../hooks';
import { generalStrings, physicianStrings } from '../../localization';
import { selectMe } from '../../selectors';
import { Button, MissingRecord, Notice, PageFrame } from '../../widgets';
import { ROUTES } from '../routes';
import { useCheckIn } from '../visit/useCheckIn';
import { PhysicianCard } from './PhysicianCard';
import { PhysicianHistory } from './PhysicianHistory';
import { RemovalButtons } from './RemovalButtons';

export const PhysicianPage = () => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { physicianId } = useParams();
  const { record: physician, isCarried, ...missing } = useAnyRecord('physician', physicianId);
  const isRep = useSelected(selectMe).role === 'rep';
  const today = useToday();
  const refreshControl = usePullToSync();
  const [checkIn, isCheckingIn] = useCheckIn(VisitActions.checkInWith);
  const [restore] = useAttempt(() =>
    dispatch(RecordActions.update('physician', physicianId, { archived: false }))
  );
  useHeader(physicianStrings.profile);
  if (!physician) return <MissingRecord {...missing} />;

  const actions = physician.archived ? (
    <Button
      label={physicianStrings.restore}
      icon="archive-restore"
      kind="filled"
      fills
      onPress={restore}
    />
  ) : (
    <>
      <Button
        label={generalStrings.edit}
        icon="pencil"
        fills
        onPress={() => navigation.navigate(ROUTES.PHYSICIAN_FORM, { physicianId })}
      />
      {isRep && (
        <Button
          label={physicianStrings.checkInNow}
          icon="map-pin"
          kind="filled"
          fills
          isBusy={isCheckingIn}
          onPress={() => checkIn(physicianId, today)}
        />
      )}
    </>
  );
  return (
    <PageFrame actions={isCarried && actions} refreshControl={refreshControl}>
      {physician.archived && <Notice tone="warning" message={physicianStrings.archivedNotice} />}
      <PhysicianCard physician={physician} />
      <PhysicianHistory physicianId={physicianId} isCarried={isCarried} />
      {isCarried && !physician.archived && <RemovalButtons physician={physician} />}
    </PageFrame>
  );
};
