export const FLAG_PAGES = {};
