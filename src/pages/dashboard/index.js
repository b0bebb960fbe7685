import { lazyPage } from '../lazyPage';
import { EXPLANATION_ROUTE } from './routes';

export const DashboardPage = lazyPage(() => import('./DashboardPage'), 'DashboardPage');

export const DASHBOARD_PAGES = {
  [EXPLANATION_ROUTE]: lazyPage(() => import('./ExplanationPage'), 'ExplanationPage'),
};
