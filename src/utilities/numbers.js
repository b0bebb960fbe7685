const EASTERN_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;
const PLAIN = /^[-+]?\d+$/;
const GROUPED = /^[1-9]\d{0,2}( \d{3})+$/;

/**
 * A whole number as it was typed: in Western or Arabic digits, with spaces or this locale's own
 * thousands separator. Blank gives null, and anything else comes back as it is.
 */
export const parseCount = typed => {
  const separator = (10000).toLocaleString().charAt(2);
  const text = typed
    .replace(EASTERN_DIGITS, digit => digit.charCodeAt(0) % 16)
    .replaceAll(separator, ' ')
    .trim();
  if (!typed.trim()) return null;
  return PLAIN.test(text) || GROUPED.test(text) ? Number(text.replaceAll(' ', '')) : typed;
};
