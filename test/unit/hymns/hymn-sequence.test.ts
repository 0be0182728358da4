import { locateInSequence } from '@/services/hymns/hymn-sequence';

const HYMN = { previousId: 'before', nextId: 'after' };
const SETLIST = {
  name: 'Evensong',
  entries: ['a', 'b', 'a'].map((hymnId) => ({ hymnId, title: hymnId, verses: null })),
};

test('the entry index tells two uses of one hymn apart', () => {
  const { previous, next } = locateInSequence({ id: 'a', list: 'l', entry: '2' }, HYMN, SETLIST);
  expect({ previous, next }).toEqual({
    previous: { id: 'b', list: 'l', entry: '1' },
    next: undefined,
  });
});

test('a hymn is found again after its list was reordered', () => {
  const { listPosition } = locateInSequence({ id: 'b', list: 'l', entry: '0' }, HYMN, SETLIST);
  expect(listPosition.entryIndex).toBe(1);
});

test('a hymn that left its list pages through its songbook', () => {
  expect(locateInSequence({ id: 'c', list: 'l', entry: '0' }, HYMN, SETLIST)).toEqual({
    previous: { id: 'before' },
    next: { id: 'after' },
  });
});

test('a list pages past a deleted hymn', () => {
  expect(locateInSequence({ id: 'b', list: 'l', entry: '1' }, null, SETLIST).next.id).toBe('a');
});
