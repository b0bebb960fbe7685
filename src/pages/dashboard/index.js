import { lazyPage } from '../lazyPage';
import { ROUTES } from '../routes';

export const DashboardPage = lazyPage(() => import('./DashboardPage'), 'DashboardPage');

export const DASHBOARD_PAGES = {
  [ROUTES.EXPLANATION]: lazyPage(() => import('./ExplanationPage'), 'ExplanationPage'),
};
