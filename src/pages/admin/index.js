import { lazyPage } from '../lazyPage';
import { ROUTES } from '../routes';

export const AdminPage = lazyPage(() => import('./AdminPage'), 'AdminPage');

export const ADMIN_PAGES = {
  [ROUTES.SETUP_LIST]: lazyPage(() => import('./SetupListPage'), 'SetupListPage'),
  [ROUTES.SETUP_FORM]: lazyPage(() => import('./SetupFormPage'), 'SetupFormPage'),
  [ROUTES.TARGETS]: lazyPage(() => import('./targets/TargetsPage'), 'TargetsPage'),
  [ROUTES.TARGET_FORM]: lazyPage(() => import('./targets/TargetFormPage'), 'TargetFormPage'),
  [ROUTES.HANDOVER]: lazyPage(() => import('./users/HandoverPage'), 'HandoverPage'),
};
