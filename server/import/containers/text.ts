import { legacyHookDecode as decode } from '@exodus/bytes/encoding.js';
import { chardet } from 'jschardet';
import { assertPartCount, assertTextSize, assertValueLengths } from '@/server/import/limits';
import { FileError } from '@/server/import/messages';

export const MAX_LINE_COUNT = 400_000;

/** Covers a whole hymnbook, whose only accent may be on its last page. */
const DETECTION_SAMPLE_BYTES = 1_000_000;
/** The detector's name of each Unicode encoding, with the decoder's. A BOM overrides the latter. */
const UNICODE_ENCODINGS: Record<string, string> = {
  ascii: 'utf-8',
  'utf-8': 'utf-8',
  'utf-8-sig': 'utf-8',
  'utf-16': 'utf-16le',
  'utf-16-le': 'utf-16le',
  'utf-16-be': 'utf-16be',
};
/** All but the first are detected only to be refused, since a guess among them can be wrong. */
const CODE_PAGES = {
  cp1252: 'windows-1252',
  cp1250: 'windows-1250',
  cp1251: 'windows-1251',
  cp1253: 'windows-1253',
  cp1254: 'windows-1254',
  cp1255: 'windows-1255',
  cp1256: 'windows-1256',
  cp1257: 'windows-1257',
  'mac-roman': 'macintosh',
  cp874: 'windows-874',
  cp932: 'shift_jis',
  cp949: 'euc-kr',
  big5hkscs: 'big5',
  gb18030: 'gb18030',
};
const ENCODINGS: Record<string, string> = { ...UNICODE_ENCODINGS, ...CODE_PAGES };

/** What other encodings look like as Windows-1252: "GrÃ¼ÃŸe", "GrŸ§e", "mi³y", "Ñëàâà". */
const MOJIBAKE = /\p{Ll}[À-ÖØ-ÞŠŒŽŸ]|\p{L}[¡¢£¤¥§¯±³¶¹¼¾¿ƒ„†‡ˆ‰˜]\p{L}|[À-ÿ]{5}/u;
const REPLACEMENT_CHARACTER = '\ufffd';

/** Decodes UTF-8, UTF-16 or Windows-1252. Returns null for binary data; refuses other text. */
export function decodeText(bytes: Buffer): string | null {
  const { encoding } = chardet.detect(bytes, {
    includeEncodings: Object.keys(ENCODINGS),
    compatNames: false,
    maxBytes: DETECTION_SAMPLE_BYTES,
  });
  if (encoding === null) return null;
  assertTextSize(bytes.length);

  const text = decode(bytes, ENCODINGS[encoding]);
  const isCertain =
    encoding in UNICODE_ENCODINGS ||
    (text === decode(bytes, CODE_PAGES.cp1252) && !MOJIBAKE.test(text));
  if (!isCertain || text.includes(REPLACEMENT_CHARACTER)) throw new FileError('undecodable_text');
  return text;
}

/** A form feed is a page break, so it also ends a stanza. */
export function splitLines(text: string): string[] {
  const lines = text.replaceAll('\f', '\n\n').split(/\r\n|[\r\n\v\u2028]/, MAX_LINE_COUNT + 1);
  assertPartCount(lines.length, MAX_LINE_COUNT);
  assertValueLengths(lines);
  return lines;
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s{2,}|[\t\r\n]/g, ' ').trim();
}
