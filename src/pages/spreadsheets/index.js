export const SPREADSHEET_PAGES = {};
