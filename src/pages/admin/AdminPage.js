import { useNavigation } from '@react-navigation/native';

import { useHeader, usePullToSync, useSelected } from '../../hooks';
import { adminStrings, counted, navStrings } from '../../localization';
import { selectCompany, selectFailedInvitees } from '../../selectors';
import { Button, Notice, PageFrame, Row, Section } from '../../widgets';
import { ROUTES } from '../routes';
import { AdminMenu } from './AdminMenu';
import { SetupChecklist } from './SetupChecklist';
import { ResendButton } from './users/ResendButton';

export const AdminPage = () => {
  const { navigate } = useNavigation();
  const uninvited = useSelected(selectFailedInvitees);
  useHeader(navStrings.admin, useSelected(selectCompany).name);

  return (
    <PageFrame refreshControl={usePullToSync()}>
      {uninvited.length > 0 && (
        <Notice
          tone="danger"
          message={counted(adminStrings.invitationsFailed, uninvited.length, uninvited[0])}
        >
          <ResendButton users={uninvited} tone="danger" />
        </Notice>
      )}
      <SetupChecklist />
      <Section title={adminStrings.settings}>
        <AdminMenu />
      </Section>
      <Section title={adminStrings.spreadsheets}>
        <Row>
          <Button
            label={adminStrings.import}
            icon="file-up"
            fills
            onPress={() => navigate(ROUTES.IMPORT)}
          />
          <Button
            label={adminStrings.export}
            icon="file-down"
            fills
            onPress={() => navigate(ROUTES.EXPORT)}
          />
        </Row>
      </Section>
    </PageFrame>
  );
};
