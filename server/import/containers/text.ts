import { decode } from 'iconv-lite';
import { chardet } from 'jschardet';
import { assertPartCount } from '@/server/import/limits';
import { FileError } from '@/server/import/messages';

export const MAX_LINE_COUNT = 1_000_000;

/** The detector's name of each Unicode encoding, with the decoder's. */
const UNICODE_ENCODINGS = new Map([
  ['utf-8', 'utf8'],
  ['utf-8-sig', 'utf8'],
  ['utf-16', 'utf16'],
  ['utf-16-le', 'utf16le'],
  ['utf-16-be', 'utf16be'],
]);
const WESTERN_CODE_PAGE = 'cp1252';
/** Detected only to be refused: a guess among these is sometimes wrong, and would garble text. */
const OTHER_CODE_PAGES =
  'cp1250 cp1251 cp1253 cp1254 cp1255 cp1256 cp1257 cp874 cp932 cp949 big5hkscs gb18030'.split(' ');
const ENCODINGS = [...UNICODE_ENCODINGS.keys(), WESTERN_CODE_PAGE, ...OTHER_CODE_PAGES];

/** What other encodings look like as Windows-1252: "GrÃ¼ÃŸe", "GrŸ§e", "mi³y", "Ñëàâà". */
const MOJIBAKE = /\p{Ll}[À-ÖØ-ÞŠŒŽŸ]|\p{L}[¡¢£¤¥§¯±³¶¹¼¾¿ƒ„†‡ˆ‰˜]\p{L}|[À-ÿ]{5}/u;
const REPLACEMENT_CHARACTER = '\ufffd';

/** Decodes UTF-8, UTF-16 or Windows-1252. Returns null for binary data; refuses other text. */
export function decodeText(bytes: Buffer): string | null {
  const { encoding } = chardet.detect(bytes, {
    includeEncodings: ENCODINGS,
    compatNames: false,
    maxBytes: Number.MAX_SAFE_INTEGER,
  });
  if (encoding === null) return null;

  const text = decode(bytes, UNICODE_ENCODINGS.get(encoding) ?? encoding);
  const isCertain =
    UNICODE_ENCODINGS.has(encoding) ||
    (text === decode(bytes, WESTERN_CODE_PAGE) && !MOJIBAKE.test(text));
  if (!isCertain || text.includes(REPLACEMENT_CHARACTER)) throw new FileError('undecodable_text');
  return text;
}

/** A form feed is a page break, so it also ends a stanza. */
export function splitLines(text: string): string[] {
  const lines = text.replaceAll('\f', '\n\n').split(/\r\n|[\r\n\v\u2028]/, MAX_LINE_COUNT + 1);
  assertPartCount(lines.length, MAX_LINE_COUNT);
  return lines;
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s{2,}|[\t\r\n]/g, ' ').trim();
}
