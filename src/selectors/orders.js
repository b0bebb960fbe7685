import { createSelector } from '@reduxjs/toolkit';
import orderBy from 'lodash/orderBy';

import { sortByName } from '../utilities';
import { selectAll } from './records';

/** Every order and request on the phone, newest first. */
export const selectOrders = createSelector([state => selectAll(state, 'orderRequest')], orders =>
  orderBy(orders, 'createdAt', 'desc')
);

/** The active pharmacies as the options of a Select. */
export const selectPharmacyOptions = createSelector(
  [state => selectAll(state, 'pharmacy')],
  pharmacies =>
    sortByName(pharmacies.filter(({ archived }) => !archived)).map(({ id, name, area }) => ({
      id,
      name,
      detail: area,
    }))
);
