import { ROUTES } from '../routes';
import { ChangePasswordPage } from './ChangePasswordPage';
import { CodePage } from './CodePage';

export const SIGNED_OUT_PASSWORD_PAGES = { [ROUTES.SIGN_IN_CODE]: CodePage };

export const PASSWORD_PAGES = { [ROUTES.CHANGE_PASSWORD]: ChangePasswordPage };
