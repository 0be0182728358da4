import { buildSongbook, getHighlights, getIds, searchCorpus, searchSongbook } from './support';

describe('matching', () => {
  test.each([
    ['Come, Weary Heart! Be Still', '  COME weary   heart be', '[Come, Weary Heart! Be] Still'],
    ['Shepherd’s Song', 'shepherds song', '[Shepherd’s Song]'],
    ['Shepherd’s Song', "shepherd's song", '[Shepherd’s Song]'],
    ['Đường Về Nhà', 'duong ve nha', '[Đường Về Nhà]'],
    ['Đường Về Nhà'.normalize('NFD'), 'duong ve nha', '[Đường Về Nhà]'.normalize('NFD')],
    ['清晨赞美歌', '赞美', '清晨[赞美]歌'],
    ['あさのひかり', 'のひか', 'あさ[のひか]り'],
    ['아침의 은혜로', '아침의은혜', '[아침의 은혜]로'],
    ['نورِ پاك', 'نور پاک', '[نورِ پاك]'],
    ['Morning Light', 'l', 'Morning [L]ight'],
  ])('finds the title %s from "%s"', async (title, query, expected) => {
    expect(getHighlights(await searchSongbook([{ title }], query))).toEqual([expected]);
  });

  test('finds a phrase from a later verse', async () => {
    const lyrics = '1\nThe morning breaks\n\n2\nThe noon is high\n\n3\nThe evening lamps are lit';
    const results = await searchSongbook([{}, { lyrics }], 'evening lamps');
    expect(results).toEqual([
      {
        id: 'SB-2',
        songbookAbbr: 'SB',
        number: 2,
        title: 'Untitled',
        languageId: 'English',
        field: 'lyrics',
        isCloseMatch: false,
        titleRanges: [],
        snippet: { text: 'The evening lamps are lit', ranges: [{ start: 4, end: 17 }] },
      },
    ]);
  });

  test.each([1, 40])('checks the last word when %d other hymns hold the rest', async (count) => {
    const hymns = [
      ...Array(count).fill({ lyrics: 'The evening star' }),
      { lyrics: 'The evening lamps' },
    ];
    const results = await searchSongbook(hymns, 'evening la');
    expect(getHighlights(results)).toEqual(['The [evening la]mps']);
  });

  test('shows the credit that matched', async () => {
    const results = await searchSongbook([{ author: 'Traditional', tune: 'HARBOUR' }], 'harbour');
    expect(getHighlights(results)).toEqual(['[HARBOUR]']);
  });

  test('lists a songbook for its abbreviation', async () => {
    expect(getIds(await searchSongbook([{}, {}], 'sb'))).toEqual(['SB-1', 'SB-2']);
  });
});

describe('ranking', () => {
  test('orders title, songbook, category, credit, lyrics', async () => {
    const hymns = [
      { lyrics: 'Harvest home' },
      { tune: 'HARVEST' },
      { categories: ['Harvest'] },
      { title: 'Harvest' },
    ];
    const corpus = [
      buildSongbook('HS', [{}], { name: 'Harvest Songs' }),
      buildSongbook('SB', hymns),
    ];
    const { results } = await searchCorpus(corpus, 'harvest');
    expect(results.map(({ field }) => field)).toEqual([
      'title',
      'reference',
      'category',
      'credit',
      'lyrics',
    ]);
  });

  test('orders titles: equal, starting with the words, holding them, unfinished', async () => {
    const hymns = ['Restless', 'Sweet Rest', 'Rest Awhile', 'Rest'].map((title) => ({ title }));
    expect(getIds(await searchSongbook(hymns, 'rest'))).toEqual(['SB-4', 'SB-3', 'SB-2', 'SB-1']);
  });

  test('orders lyrics: first line, whole words, unfinished', async () => {
    const hymns = ['O restless sea', 'O sweetest rest', 'Rest awhile'].map((lyrics) => ({
      lyrics,
    }));
    expect(getIds(await searchSongbook(hymns, 'rest'))).toEqual(['SB-3', 'SB-2', 'SB-1']);
  });

  test('puts "Here Is Rest" above "There Is a River"', async () => {
    const results = await searchSongbook(
      [{ title: 'There Is a River' }, { title: 'Here Is Rest' }],
      'here is'
    );
    expect(results[0].title).toBe('Here Is Rest');
  });

  test('lists a hymn once, under its best field', async () => {
    const hymn = { categories: ['Harvest', 'Harvest Home'], lyrics: 'Harvest' };
    expect(await searchSongbook([hymn], 'harvest')).toMatchObject([{ field: 'category' }]);
  });

  test('returns the best 200 results', async () => {
    const hymns = [...Array(250).fill({ lyrics: 'Rest' }), { title: 'Rest' }];
    const results = await searchSongbook(hymns, 'rest');
    expect([results.length, results[0].id, results[199].id]).toEqual([200, 'SB-251', 'SB-199']);
  });

  test('leaves room for lyrics when a word is part of a songbook name', async () => {
    const corpus = [
      buildSongbook('HS', Array(250).fill({}), { name: 'Harvest Songs' }),
      buildSongbook('SB', [{ lyrics: 'The harvest is in' }]),
    ];
    expect(getIds((await searchCorpus(corpus, 'harvest')).results)).toContain('SB-1');
  });
});

describe.each([{ songbookId: 'CA' }, { languageId: 'Spanish' }, { categoryId: 'Easter' }])(
  'with the filter %j',
  (selection) => {
    const hymn = { title: 'Aleluya', lyrics: 'Gloria eterna' };
    const corpus = [
      buildSongbook('SB', Array(210).fill(hymn)),
      buildSongbook('CA', [{ ...hymn, categories: ['Easter'] }], { language: 'Spanish' }),
    ];

    test.each(['aleluya', 'gloria eterna', 'glorai eterna', '1'])(
      '"%s" is filtered before any limit applies',
      async (query) => {
        expect(getIds((await searchCorpus(corpus, query, selection)).results)).toEqual(['CA-1']);
      }
    );
  }
);
