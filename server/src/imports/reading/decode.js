import { isUtf8 } from 'node:buffer';

import { ensureValid } from '@dayround/domain';
import iconv from 'iconv-lite';

// Nothing in a file names its code page, and detectors guess wrong on lists of names. So only
// Western Europe's is read, and spellings that its languages hardly have get the file refused.
const NOT_WESTERN = [
  // Signs in place of letters: Bia³ek for Białek, Yýlmaz for Yılmaz.
  /[ðþýÐÞÝŸ‡‚¤\ufffd]|[³¹£¥¯¼¾][a-zA-Zó]|[aeiouyó][³¿]|[a-z]{3}[¹¾º]|[ºª][a-z]{2}|[a-z]Ž/,
  // Letters out of their place: Kamiñski, Dêbski, Dvoøák, Nìmec, Kuèera, Petroviæ, Gyõr, Bãlan.
  /[ñç][b-df-hj-np-rtv-z]|ñs[kt]|ê[bk]|[aiu]ø|ø[áí]|[ìù][a-z]|è[aeikoáí]|[aeiouy]œ/i,
  /[iš][æè](?![b-df-z])|õ(?!e)|ûcs|ò[aeko]|ã[b-df-npqrt-z]/i,
  // Other scripts: Èâàíîâ for Иванов.
  /[À-ÿ][¡-ÿ]{2}/,
];
// A long Western list has a few rare names, such as Aýna.
const ODD_SHARE_ALLOWED = 1 / 30;
const WORDS_SAMPLED = 2000;
const PASTED_UTF8 = /Ã[¡-¿]/;
const OTHER_FORMAT = /\0|^\s*(<[!?a-z]|%PDF|\[?\s*\{)/i;
const BETWEEN_WORDS = /[\s,;|"]/;

const wordAt = (text, index) =>
  text
    .substring(index - 20, index)
    .split(BETWEEN_WORDS)
    .at(-1) + text.substring(index, index + 20).split(BETWEEN_WORDS)[0];

const misreadWordIn = text => {
  if (PASTED_UTF8.test(text)) return wordAt(text, text.search(PASTED_UTF8));
  const accented = new Set();
  for (const { index } of text.matchAll(/[¡-\uffff][^\s,;|"]*/g))
    if (accented.add(wordAt(text, index)).size === WORDS_SAMPLED) break;
  const odd = [...accented].filter(word => NOT_WESTERN.some(spelling => spelling.test(word)));
  return odd.length > accented.size * ODD_SHARE_ALLOWED && odd[0];
};

const ensureWestern = text => {
  const word = misreadWordIn(text);
  const fault = `The file's encoding is unclear, so “${word}” may be misread.`;
  ensureValid(!word, 'file', `${fault} Save it as .xlsx or CSV UTF-8.`);
};

const encodingOf = bytes => {
  if (/^(fffe|feff|00..|..00)/.test(bytes.toString('hex', 0, 2))) return 'utf16';
  return isUtf8(bytes) ? 'utf8' : 'windows-1252';
};

/** The text of a file in UTF-16, UTF-8 or Windows-1252, which includes Latin-1. */
export const decode = bytes => {
  const encoding = encodingOf(bytes);
  const text = iconv.decode(bytes, encoding);
  ensureValid(
    !OTHER_FORMAT.test(text.slice(0, 200)),
    'file',
    "The file's format or encoding cannot be read. Save it as .xlsx or CSV UTF-8, with no password."
  );
  if (encoding === 'windows-1252') ensureWestern(text);
  return text;
};
