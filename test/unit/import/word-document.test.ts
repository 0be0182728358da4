import { createDocx, createParagraph, readSourceHymns } from '@/test/support/import-files';

const LYRICS = 'Morning light\non the hill\n\nEvening calm\non the sea';
const BODY = LYRICS.split('\n').map((line) => createParagraph(line));

function readDocx(paragraphs, otherParts = {}) {
  return readSourceHymns('book.docx', createDocx(paragraphs, otherParts));
}

test.each([
  ['empty paragraphs', BODY],
  ['one paragraph each', LYRICS.split('\n\n').map((stanza) => createParagraph(stanza))],
  [
    'paragraph spacing',
    [BODY[0], createParagraph('on the hill', '<w:spacing w:after="240"/>'), BODY[3], BODY[4]],
  ],
])('separates stanzas that are set with %s', async (_, body) => {
  expect(await readDocx([createParagraph('12. Dawn'), ...body])).toMatchObject([
    { number: '12', title: 'Dawn', lyrics: LYRICS },
  ]);
});

describe('automatic numbering', () => {
  const numbering = `
    <w:abstractNum w:abstractNumId="0"><w:lvl w:ilvl="0">
      <w:start w:val="12"/><w:numFmt w:val="decimal"/><w:lvlText w:val="%1."/>
    </w:lvl></w:abstractNum>
    <w:num w:numId="1"><w:abstractNumId w:val="0"/></w:num>
    <w:num w:numId="2"><w:abstractNumId w:val="0"/>
      <w:lvlOverride w:ilvl="0"><w:startOverride w:val="50"/></w:lvlOverride>
    </w:num>`;

  test.each([
    ['counts from its start', [1, 1], ['12', '13']],
    ['restarts at an override', [1, 2, 2], ['12', '50', '51']],
  ])('%s', async (_, listIds, expected) => {
    const paragraphs = listIds.flatMap((id) => [
      createParagraph('Dawn', `<w:numPr><w:numId w:val="${id}"/></w:numPr>`),
      ...BODY,
    ]);
    expect((await readDocx(paragraphs, { numbering })).map(({ number }) => number)).toEqual(
      expected
    );
  });
});

test('a section title in a localized heading style is not lyrics', async () => {
  const styles = '<w:style w:styleId="berschrift1"><w:name w:val="heading 1"/></w:style>';
  const sectionTitle = createParagraph('Advent', '<w:pStyle w:val="berschrift1"/>');
  const hymns = await readDocx([createParagraph('1. Dawn'), ...BODY, sectionTitle], { styles });
  expect(hymns).toMatchObject([{ lyrics: LYRICS }]);
});

test.each([
  ['a tracked deletion', '<w:del><w:r><w:delText>old</w:delText></w:r></w:del>'],
  ['hidden text', '<w:r><w:rPr><w:vanish/></w:rPr><w:t>hidden</w:t></w:r>'],
  ['a field code', '<w:r><w:instrText>XE "Dawn"</w:instrText></w:r>'],
])('leaves out %s', async (_, markup) => {
  const paragraph = `<w:p><w:r><w:t>Morn</w:t></w:r>${markup}<w:r><w:t>ing</w:t></w:r></w:p>`;
  expect(await readDocx([createParagraph('1. Dawn'), paragraph])).toMatchObject([
    { lyrics: 'Morning' },
  ]);
});

test('reads a text box once', async () => {
  const textBox = `<w:p><mc:Choice>${BODY[0]}</mc:Choice><mc:Fallback>${BODY[0]}</mc:Fallback></w:p>`;
  expect(await readDocx([createParagraph('1. Dawn'), textBox])).toMatchObject([
    { lyrics: 'Morning light' },
  ]);
});
