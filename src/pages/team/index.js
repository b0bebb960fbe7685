import { ROUTES } from '../routes';
import { RepDayPage } from './RepDayPage';

export { TeamPage } from './TeamPage';

export const TEAM_PAGES = { [ROUTES.REP_DAY]: RepDayPage };
