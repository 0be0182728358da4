import { createSnippet } from '@/domain/snippet';
import { markRanges } from './support';

function formatSnippet(text, ...parts) {
  const ranges = parts.map((part) => ({
    start: text.indexOf(part),
    end: text.indexOf(part) + part.length,
  }));
  return markRanges(createSnippet(text, ranges));
}

test('shows only the line of the match', () => {
  expect(formatSnippet('One line,\n  The lamp is lit;\nLast line', 'lamp')).toBe(
    'The [lamp] is lit;'
  );
});

test('joins the lines that a match spans', () => {
  expect(formatSnippet('The lamp,\nThe door', 'lamp,\nThe')).toBe('The [lamp, The] door');
});

test('truncates a long line between words', () => {
  const snippet = formatSnippet(`${'before '.repeat(20)}lamp${' later on'.repeat(20)}`, 'lamp');
  expect(snippet).toBe(`…${'before '.repeat(4)}[lamp]${' later on'.repeat(6)}…`);
});

test('keeps surrogate pairs whole when it truncates unspaced text', () => {
  const snippet = formatSnippet(`${'𠀋'.repeat(40)}a赞美b${'𠀋'.repeat(40)}`, '赞美');
  expect(snippet).toMatch(/^…𠀋+a\[赞美\]b𠀋+…$/u);
});

test('omits the text between distant ranges', () => {
  expect(formatSnippet(`The lamp${' far'.repeat(20)} door`, 'lamp', 'door')).toBe(
    'The [lamp] … [door]'
  );
});
