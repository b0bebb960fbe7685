import { ROUTES } from '../routes';
import { ThreadPage } from './ThreadPage';

export { MessagesPage } from './MessagesPage';

export const MESSAGE_PAGES = { [ROUTES.THREAD]: ThreadPage };
