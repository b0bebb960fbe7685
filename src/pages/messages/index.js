export const MessagesPage = null;

export const MESSAGE_PAGES = {};
