import fc from 'fast-check';
import { createJsonArrayParser } from '@/lib/api/json-array-parser';

function parseInPieces(json, pieceLength) {
  const parser = createJsonArrayParser();
  const elements = [];
  for (let offset = 0; offset < json.length; offset += pieceLength) {
    elements.push(...parser.parseText(json.slice(offset, offset + pieceLength)));
  }
  return elements.concat(parser.parseRemainder());
}

const punctuation = fc.string({ unit: fc.constantFrom('},{', '"', '\\', ']', '[', '\ufeff', 'é') });
const flatObject = fc.record({ text: punctuation });
const elementList = fc.array(fc.record({ text: punctuation, nested: fc.array(flatObject) }));

test('returns the same elements as JSON.parse, wherever the text is split', () => {
  const property = fc.property(
    elementList,
    fc.integer({ min: 1, max: 200 }),
    (elements, length) => {
      expect(parseInPieces(JSON.stringify(elements), length)).toEqual(elements);
    }
  );
  fc.assert(property, { seed: 1, numRuns: 300 });
});

test('returns complete elements before the document ends', () => {
  expect(createJsonArrayParser().parseText('[{"a":1},{"a":2},{"a"')).toEqual([{ a: 1 }, { a: 2 }]);
});

test('parses indented JSON', () => {
  const elements = [{ a: 1 }, { a: 2 }];
  expect(parseInPieces(JSON.stringify(elements, null, 2), 8)).toEqual(elements);
});

test('rejects every truncation of a document', () => {
  const json = '[{"a":1},{"a":"}]"},{"a":[{},{}]}]';
  for (let length = 0; length < json.length; length++) {
    expect(() => parseInPieces(json.slice(0, length), 12)).toThrow();
  }
});
