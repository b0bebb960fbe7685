import { useNavigation } from '@react-navigation/native';

import { useHeader, usePullToSync, useSelected } from '../../hooks';
import { adminStrings, importStrings, navStrings } from '../../localization';
import { selectCompany } from '../../selectors';
import { Button, ButtonRow, PageFrame, Section } from '../../widgets';
import { ROUTES } from '../routes';
import { AdminMenu } from './AdminMenu';
import { SetupChecklist } from './SetupChecklist';
import { UninvitedNotice } from './users/UninvitedNotice';

export const AdminPage = () => {
  const { navigate } = useNavigation();
  useHeader(navStrings.admin, useSelected(selectCompany).name);

  return (
    <PageFrame refreshControl={usePullToSync()}>
      <UninvitedNotice />
      <SetupChecklist />
      <Section title={adminStrings.settings}>
        <AdminMenu />
      </Section>
      <Section title={adminStrings.spreadsheets}>
        <ButtonRow>
          <Button
            label={importStrings.import}
            icon="file-up"
            fills
            onPress={() => navigate(ROUTES.IMPORT)}
          />
          <Button
            label={importStrings.export}
            icon="download"
            fills
            onPress={() => navigate(ROUTES.EXPORT)}
          />
        </ButtonRow>
      </Section>
    </PageFrame>
  );
};
