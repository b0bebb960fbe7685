import { useNavigation } from '@react-navigation/native';

import { useHeader, useParams, useSelected, useToday } from '../../hooks';
import { adminStrings } from '../../localization';
import { Button, EmptyState } from '../../widgets';
import { ROUTES } from '../routes';
import { SETUP_KINDS } from './kinds';
import { SearchableList } from './SearchableList';

export const SetupListPage = () => {
  const navigation = useNavigation();
  const { kind } = useParams();
  const { type, icon, isImported, selectRows } = SETUP_KINDS[kind];
  const strings = adminStrings.kinds[kind];
  const rows = useSelected(selectRows, useToday());
  const openForm = row => navigation.navigate(ROUTES.SETUP_FORM, { kind, id: row?.id });
  useHeader(strings.title);

  return (
    <SearchableList
      rows={rows}
      importType={isImported ? type : undefined}
      empty={<EmptyState icon={icon} title={strings.empty} message={strings.hint} />}
      actions={<Button label={strings.add} icon="plus" kind="filled" fills onPress={openForm} />}
      onOpen={openForm}
    />
  );
};
