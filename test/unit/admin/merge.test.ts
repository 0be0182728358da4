import fc from 'fast-check';
import { assignOrder, mergeFields, mergeFilters } from '@/domain/merge';

const buildFilters = (namesById) => ({
  languages: [],
  songbooks: [],
  categories: assignOrder(Object.entries(namesById).map(([id, name]) => ({ id, name }))),
});

function mergeCategoryNames(local, remote) {
  const base = buildFilters({ a: 'Advent', b: 'Baptism' });
  const { categories } = mergeFilters({
    base,
    local: buildFilters(local),
    remote: buildFilters(remote),
  });
  return categories.map(({ name }) => name);
}

test('a field that only one side changed keeps that change', () => {
  const valuesArbitrary = fc.record({ title: fc.nat(2), number: fc.nat(2), lyrics: fc.nat(2) });
  fc.assert(
    fc.property(valuesArbitrary, valuesArbitrary, valuesArbitrary, (base, local, remote) => {
      const merged = mergeFields({ base, local, remote });
      for (const field of Object.keys(base)) {
        if (local[field] === base[field]) expect(merged[field]).toBe(remote[field]);
        if (remote[field] === base[field]) expect(merged[field]).toBe(local[field]);
      }
    }),
    { seed: 4 }
  );
});

test('renames of different entries are both kept', () => {
  expect(mergeCategoryNames({ a: 'Mine', b: 'Baptism' }, { a: 'Advent', b: 'Theirs' })).toEqual([
    'Mine',
    'Theirs',
  ]);
});

test('a remote deletion of an unedited entry is kept', () => {
  expect(mergeCategoryNames({ a: 'Mine', b: 'Baptism' }, { a: 'Advent' })).toEqual(['Mine']);
});

test('a local rename outlives a remote deletion', () => {
  expect(mergeCategoryNames({ a: 'Advent', b: 'Mine' }, { a: 'Advent' })).toEqual([
    'Advent',
    'Mine',
  ]);
});

test('a local deletion is kept beside a remote addition', () => {
  expect(mergeCategoryNames({ a: 'Advent' }, { a: 'Advent', b: 'Baptism', c: 'Creed' })).toEqual([
    'Advent',
    'Creed',
  ]);
});

test('a remote reordering is kept if the local order is unchanged', () => {
  expect(
    mergeCategoryNames({ a: 'Advent', b: 'Baptism', c: 'Creed' }, { b: 'Baptism', a: 'Advent' })
  ).toEqual(['Baptism', 'Advent', 'Creed']);
});
