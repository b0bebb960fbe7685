export const NewsPage = null;

export const NEWS_PAGES = {};
