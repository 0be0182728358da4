import fc from 'fast-check';
import { IMPORT_MESSAGES } from '@/domain/import-api';
import { createCandidate } from '@/server/import/plan/candidates';
import {
  createDocx,
  createParagraph,
  createXlsx,
  createZip,
  escapeXml,
  readAllFiles,
} from '@/test/support/import-files';

const RUN_OPTIONS = { seed: 1, numRuns: 80 };
const TOKENS = [
  ...[
    '\n',
    '\n',
    '\n\n',
    '\r',
    '\t',
    '\f',
    ' ',
    ',',
    ';',
    '"',
    '|',
    '_',
    '.',
    ':',
    '[',
    ']',
    '{',
    '}',
  ],
  ...['1', '2.', '12a', '۳', 'Hymn ', '# ', 'Verse 1', 'Chorus', 'Words: ', '©', 'Index', 'light'],
  ...['[V]', '[C]', '{soc}', '{eoc}', '{sot}', '{ns}', '{chorus}', '{title:', '{meta:', '{c:'],
  ...['CCLI Song #1', 'CCLI License #1', 'constructor', '__proto__'],
];

const text = fc
  .array(
    fc.oneof({ arbitrary: fc.constantFrom(...TOKENS), weight: 9 }, fc.string({ unit: 'grapheme' })),
    { size: 'medium' }
  )
  .map((tokens) => tokens.join(''));
const xmlText = text.map(escapeXml);
const attribute = fc
  .oneof(fc.constantFrom('v1', 'c', 'en', 'zh-Hant', 'und', '-1'), fc.string())
  .map(escapeXml);

function corruptBytes(bytes) {
  return fc
    .array(fc.tuple(fc.nat(bytes.length - 1), fc.nat(255)), { maxLength: 3 })
    .map((changes) => {
      const copy = Buffer.from(bytes);
      for (const [offset, value] of changes) copy[offset] = value;
      return copy;
    });
}

const openLyricsVerse = fc
  .tuple(attribute, attribute, xmlText)
  .map(
    ([name, tag, lines]) => `<verse name="${name}" lang="${tag}"><lines>${lines}</lines></verse>`
  );
const fieldValue = fc.oneof(text, fc.jsonValue());
const jsonHymn = fc
  .dictionary(
    fc.constantFrom('id', 'number', 'title', 'lyrics', 'categories', 'language', 'audioUrl'),
    fieldValue
  )
  .map((fields) => ({ number: 1, title: 'Dawn', lyrics: 'Light', ...fields }));

test.each([
  ['book.txt', text],
  ['song.cho', text],
  ['song.ccli', text],
  ['book.csv', text],
  ['rows.csv', text.map((rows) => `Lyrics,Number,Tags\n${rows}`)],
  ['opensong', xmlText.map((lyrics) => `<song><lyrics>${lyrics}</lyrics></song>`)],
  [
    'openlyrics.xml',
    fc.array(openLyricsVerse).map((verses) => `<song><lyrics>${verses.join('')}</lyrics></song>`),
  ],
  [
    'book.json',
    fc.array(fc.oneof(jsonHymn, fc.jsonValue())).map((hymns) => JSON.stringify({ hymns })),
  ],
  [
    'book.docx',
    fc.array(text).map((texts) => createDocx(texts.map((item) => createParagraph(item)))),
  ],
  ['damaged.xlsx', corruptBytes(createXlsx({ A: [['Lyrics'], ['Light']] }))],
  ['damaged.zip', corruptBytes(createZip({ 'a.txt': '1. Dawn\n\nLight' }))],
  ['bytes', fc.uint8Array({ size: 'medium' }).map((bytes) => Buffer.from(bytes))],
])('any %s gives hymns or a known problem', async (fileName, content) => {
  const property = fc.asyncProperty(content, async (value) => {
    for (const file of await readAllFiles(fileName, value)) {
      const explanation = file.problem ?? file.notes?.[0];
      if (file.hymns.length === 0) expect(IMPORT_MESSAGES).toHaveProperty(explanation.code);
      for (const hymn of file.hymns) {
        const { fields, problem } = createCandidate('key', hymn, {});
        if (!fields) expect(IMPORT_MESSAGES).toHaveProperty(problem.code);
      }
    }
  });
  await fc.assert(property, RUN_OPTIONS);
});
