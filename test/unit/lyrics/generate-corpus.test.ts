import { generateCorpus } from '@/bench/support/generate-corpus';

function listHymns(hymnCount) {
  return generateCorpus(hymnCount).flatMap(({ songbook, hymns }) =>
    hymns.map((hymn) => ({ ...hymn, songbook }))
  );
}

test('a corpus has the requested number of hymns', () => {
  expect(listHymns(1_000)).toHaveLength(1_000);
});

test('a smaller corpus is a prefix of a larger one', () => {
  expect(listHymns(900).slice(0, 300)).toEqual(listHymns(300));
});
