import { MAX_IMPORT_FILE_COUNT, MAX_UPLOAD_BYTES } from '@/domain/import-api';
import { MAX_XML_DEPTH } from '@/server/import/containers/xml';
import {
  createImportLimits,
  MAX_ARCHIVE_DEPTH,
  MAX_HYMN_COUNT,
  MAX_TEXT_BYTES,
  MAX_UNPACKED_BYTES,
} from '@/server/import/limits';
import {
  createXlsx,
  createZip,
  readAllFiles,
  readFirstFile,
  readSourceHymns,
} from '@/test/support/import-files';

const SONG = '{title: Dawn}\nMorning light';
const PICTURE = Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex');

function nestArchives(depth) {
  return depth === 0 ? SONG : createZip({ inner: nestArchives(depth - 1) });
}

function nestElements(depth) {
  return `<song><lyrics>Light</lyrics>${'<a>'.repeat(depth - 1)}${'</a>'.repeat(depth - 1)}</song>`;
}

/** Returns an archive whose central directory declares `size` as its entry's unpacked size. */
function createZipDeclaring(size) {
  const archive = createZip({ 'song.cho': SONG.repeat(100) });
  archive.writeUInt32LE(size, archive.indexOf('PK\x01\x02') + 24);
  return archive;
}

/** Returns an archive whose end record declares `count` entries. */
function createZipCounting(count) {
  const archive = createZip({ 'song.cho': SONG });
  archive.writeUInt16LE(count, archive.indexOf('PK\x05\x06') + 10);
  return archive;
}

test.each([
  ['book.pdf', '%PDF-1.7\n1 0 obj', 'PDF'],
  ['scan.png', PICTURE, 'PNG'],
  ['book.doc', Buffer.from('d0cf11e0a1b11ae100000000', 'hex'), 'DOC'],
  ['book.rtf', '{\\rtf1 1. Dawn\\par}', 'RTF'],
  ['book.odt', createZip({ mimetype: 'text', 'content.xml': '<a/>' }), 'ODT'],
  ['scans.zip', createZip({ 'scan.png': PICTURE }), 'PNG'],
])('%s is refused by its type', async (fileName, content, type) => {
  const { problem } = await readFirstFile(fileName, content);
  expect(problem).toMatchObject({ code: 'unsupported_file', params: { type } });
});

test.each([
  ['too_large', 'book.txt', () => Buffer.alloc(MAX_UPLOAD_BYTES + 1)],
  ['too_large', 'book.csv', () => Buffer.alloc(MAX_TEXT_BYTES + 1, 'la,')],
  ['unsupported_file', 'large.pdf', () => Buffer.alloc(MAX_TEXT_BYTES + 1, '%PDF-1.7')],
  ['too_large', 'book.xlsx', () => createXlsx({ A: ' '.repeat(MAX_TEXT_BYTES) })],
  ['too_large', 'book.zip', () => createZipDeclaring(MAX_UNPACKED_BYTES + 1)],
  ['damaged_file', 'understated.zip', () => createZipDeclaring(10)],
  ['damaged_file', 'truncated.zip', () => createZip({ 'song.cho': SONG }).subarray(0, 60)],
  ['too_many_files', 'book.zip', () => createZipCounting(MAX_IMPORT_FILE_COUNT)],
  ['too_many_hymns', 'book.json', () => JSON.stringify({ hymns: Array(MAX_HYMN_COUNT + 1) })],
  ['too_many_parts', 'book.json', () => '['.repeat(600_000)],
  [
    'too_many_parts',
    'sparse.xlsx',
    () => createXlsx({ A: '<row><c r="XFD9999"><v>1</v></c></row>' }),
  ],
  ['too_many_parts', 'tall.xlsx', () => createXlsx({ A: '<row r="999999999"/>' })],
  ['field_too_long', 'book.txt', () => 'la '.repeat(50_000)],
  ['nested_too_deeply', 'book.zip', () => nestArchives(MAX_ARCHIVE_DEPTH + 1)],
  ['nested_too_deeply', 'song.xml', () => nestElements(MAX_XML_DEPTH + 1)],
])('reports %s for %s', async (code, fileName, createContent) => {
  expect((await readFirstFile(fileName, createContent())).problem.code).toBe(code);
});

test.each([
  ['book.zip', nestArchives(MAX_ARCHIVE_DEPTH)],
  ['song.xml', nestElements(MAX_XML_DEPTH)],
])('%s is read at the nesting limit', async (fileName, content) => {
  expect(await readSourceHymns(fileName, content)).toHaveLength(1);
});

test.each([
  ['internal', '<!ENTITY a "la la"><!ENTITY b "&a;&a;">'],
  ['external', '<!ENTITY b SYSTEM "other-song.xml">'],
])('an %s XML entity is refused, not expanded', async (_, declarations) => {
  const xml = `<!DOCTYPE song [${declarations}]><song><lyrics>&b;</lyrics></song>`;
  await expect(readSourceHymns('song.xml', xml)).rejects.toThrow('undefined entity');
});

test("a directory's files count against the unpacked size", () => {
  const limits = createImportLimits();
  limits.addInputFile(MAX_UNPACKED_BYTES, true);
  expect(() => limits.addInputFile(1, true)).toThrow('Import them in smaller parts');
});

test('an archive is read in number order, without system files', async () => {
  const archive = createZip({
    '10.cho': SONG,
    '__MACOSX/._2.cho': PICTURE,
    '.DS_Store': PICTURE,
    '2.cho': SONG,
  });
  const files = await readAllFiles('a.zip', archive);
  expect(files.map(({ name }) => name)).toEqual(['a.zip/2.cho', 'a.zip/10.cho']);
});

test('a picture among the songs of an archive is reported and left out', async () => {
  const picture = await readFirstFile(
    'a.zip',
    createZip({ 'cover.png': PICTURE, 'song.cho': SONG })
  );
  expect(picture.notes).toMatchObject([{ code: 'file_left_out' }]);
  expect(picture.problem).toBeUndefined();
});
