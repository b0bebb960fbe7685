export const SIGNED_OUT_PASSWORD_PAGES = {};

export const PASSWORD_PAGES = {};
