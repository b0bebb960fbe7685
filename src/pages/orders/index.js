import { ROUTES } from '../routes';
import { OrderFormPage } from './OrderFormPage';
import { OrderPage } from './OrderPage';
import { OrdersPage } from './OrdersPage';

export const ORDER_PAGES = {
  [ROUTES.ORDERS]: OrdersPage,
  [ROUTES.ORDER]: OrderPage,
  [ROUTES.ORDER_FORM]: OrderFormPage,
};
