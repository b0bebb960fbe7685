import { lazyPage } from '../lazyPage';
import { ADMIN_ROUTES } from './routes';

export const AdminPage = lazyPage(() => import('./AdminPage'), 'AdminPage');

export const ADMIN_PAGES = {
  [ADMIN_ROUTES.LIST]: lazyPage(() => import('./SetupListPage'), 'SetupListPage'),
  [ADMIN_ROUTES.FORM]: lazyPage(() => import('./SetupFormPage'), 'SetupFormPage'),
  [ADMIN_ROUTES.TARGETS]: lazyPage(() => import('./targets/TargetsPage'), 'TargetsPage'),
  [ADMIN_ROUTES.TARGET_FORM]: lazyPage(() => import('./targets/TargetFormPage'), 'TargetFormPage'),
  [ADMIN_ROUTES.HANDOVER]: lazyPage(() => import('./users/HandoverPage'), 'HandoverPage'),
};
