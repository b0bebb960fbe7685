import { isUtf8 } from 'node:buffer';

import { ensureValid } from '@dayround/domain';
import iconv from 'iconv-lite';

// Nothing in a file names its code page, and detectors guess wrong on lists of names. So only
// Western Europe's is read, and a spelling that none of its languages has gets the file refused.
const NOT_WESTERN = [
  // Signs in place of letters: Bia³ek for Białek, Yýlmaz for Yılmaz.
  /[ðþýÐÞÝŸ‡‚¤\ufffd]|[³¹£¥¯¼¾][a-zA-Zó]|[aeiouyó][³¿]|[a-z]{3}[¹¾º]|[ºª][a-z]{2}|[a-z]Ž/,
  // Letters out of their place: Kamiñski, Dêbski, Dvoøák, Nìmec, Kuèera, Petroviæ, Gyõr, Bãlan.
  /[ñç][b-df-hj-np-rtv-z]|ñs[kt]|ê[bk]|[aiu]ø|ø[áí]|[ìù][a-z]|è[aeikoáí]|[aeiouy]œ/i,
  /[iš][æè](?![b-df-z])|õ(?!e)|ûcs|ò[aeko]|ã[b-df-npqrt-z]/i,
  // Other scripts, and UTF-8 among other text: Èâàíîâ for Иванов, JosÃ© for José.
  /[À-ÿ][¡-ÿ]{2}|Ã[¡-¿]/,
];
const BETWEEN_WORDS = /[\s,;|"]/;

const wordAt = (text, index) =>
  text
    .substring(index - 20, index)
    .split(BETWEEN_WORDS)
    .at(-1) + text.substring(index, index + 20).split(BETWEEN_WORDS)[0];

/** The text of a file in UTF-16, UTF-8 or Windows-1252, which includes Latin-1. */
export const decode = bytes => {
  if (bytes.subarray(0, 200).includes(0)) return iconv.decode(bytes, 'utf16');
  if (isUtf8(bytes)) return iconv.decode(bytes, 'utf8');
  const text = iconv.decode(bytes, 'windows-1252');
  const oddAt = NOT_WESTERN.map(spelling => text.search(spelling)).find(index => index >= 0);
  ensureValid(
    oddAt === undefined,
    'file',
    `The file's encoding is unclear, so “${wordAt(text, oddAt)}” may be misread. Save it as .xlsx or CSV UTF-8.`
  );
  return text;
};
