import { ROUTES } from '../routes';
import { OrderFormPage } from './OrderFormPage';
import { OrderPage } from './OrderPage';
import { OrdersPage } from './OrdersPage';
import { ORDER_FORM } from './routes';

export const ORDER_PAGES = {
  [ROUTES.ORDERS]: OrdersPage,
  [ROUTES.ORDER]: OrderPage,
  [ORDER_FORM]: OrderFormPage,
};
