export const ORDER_PAGES = {};
