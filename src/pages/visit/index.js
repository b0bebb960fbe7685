import { ROUTES } from '../routes';
import { VisitPage } from './VisitPage';

export const VISIT_PAGES = { [ROUTES.VISIT]: VisitPage };
