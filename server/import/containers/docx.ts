import { assertPartCount } from '@/server/import/limits';
import { createListCounter, getProperty } from './docx-numbering';
import { MAX_LINE_COUNT, splitLines } from './text';
import { findElement, findElements, getText, parseXml, type XmlElement } from './xml';
import type { Archive } from './zip';

export const DOCUMENT_PATH = 'word/document.xml';
const HEADING_STYLE = /^(?:heading ?\d|title)$/i;
const FALSE_VALUES = ['0', 'false', 'off'];

const TEXT_BY_ELEMENT = new Map([
  ['tab', '\t'],
  ['br', '\n'],
  ['cr', '\n'],
  ['noBreakHyphen', '-'],
  // Properties, and text that tracked changes have removed.
  ['pPr', ''],
  ['rPr', ''],
  ['del', ''],
  ['moveFrom', ''],
]);

export interface DocumentLine {
  /** Trimmed; empty between stanzas. */
  text: string;
  emphasis?: 'heading' | 'bold';
}

export const EMPTY_LINE: DocumentLine = { text: '' };

/** Its `text` holds a line break for each soft break. */
interface Paragraph extends DocumentLine {
  /** In twentieths of a point. */
  spaceBefore: number;
  spaceAfter: number;
}

function hasRunFlag(run: XmlElement, name: string): boolean {
  const flag = findElement(run, 'rPr', name);
  return flag !== undefined && !FALSE_VALUES.includes(flag.attributes['w:val'] ?? '');
}

function getVisibleText(node: XmlElement | string): string {
  if (typeof node === 'string' || (node.name === 'r' && hasRunFlag(node, 'vanish'))) return '';
  if (node.name === 't') return getText(node);
  return TEXT_BY_ELEMENT.get(node.name) ?? node.children.map(getVisibleText).join('');
}

async function parsePart(archive: Archive, name: string): Promise<XmlElement | undefined> {
  const bytes = await archive.get(`word/${name}.xml`)?.();
  return bytes && findElement(await parseXml(bytes), name);
}

async function createParagraphReader(archive: Archive) {
  const takeListNumber = createListCounter(await parsePart(archive, 'numbering'));
  const styleSheet = await parsePart(archive, 'styles');
  const styles = findElements(styleSheet, 'style');
  const stylesById = new Map(styles.map((style) => [style.attributes['w:styleId'], style]));
  const defaults = [
    styles.find(
      ({ attributes }) => attributes['w:default'] && attributes['w:type'] === 'paragraph'
    ),
    findElement(styleSheet, 'docDefaults', 'pPrDefault'),
  ];

  return function readParagraph(element: XmlElement): Paragraph {
    const styleId = getProperty(element, 'pPr', 'pStyle') ?? '';
    const style = stylesById.get(styleId);
    const properties = [element, style, ...defaults].flatMap((owner) => findElements(owner, 'pPr'));
    const spacings = properties.flatMap((owner) => findElements(owner, 'spacing'));
    const getSpace = (name: string) =>
      Number(spacings.find(({ attributes }) => attributes[name])?.attributes[name]) || 0;
    const [listProperties] = properties.flatMap((owner) => findElements(owner, 'numPr'));
    const text = `${takeListNumber(listProperties)} ${getVisibleText(element)}`;
    const lines = splitLines(text).map((line) => line.trim());

    // A style's id is localized; its name is not.
    const isHeading = HEADING_STYLE.test(getProperty(style, 'name') ?? styleId);
    const isBold = findElements(element, 'r').every(
      (run) => hasRunFlag(run, 'b') || !getVisibleText(run).trim()
    );
    const plainEmphasis = isBold ? 'bold' : undefined;
    return {
      // A copy, because a substring keeps the whole chunk of XML that it came from in memory.
      text: Buffer.from(lines.join('\n')).toString(),
      emphasis: isHeading ? 'heading' : plainEmphasis,
      spaceBefore: getSpace('w:before'),
      spaceAfter: getSpace('w:after'),
    };
  };
}

async function readParagraphs(archive: Archive, document: Buffer): Promise<Paragraph[]> {
  const readParagraph = await createParagraphReader(archive);
  const paragraphs: Paragraph[] = [];
  let lineCount = 0;
  let countAfterChoice = 0;
  const consumers = {
    p(element: XmlElement) {
      const paragraph = readParagraph(element);
      paragraphs.push(paragraph);
      lineCount += paragraph.text.split('\n').length;
      assertPartCount(lineCount, MAX_LINE_COUNT);
    },
    // Word stores a text box twice: as a choice, and as a fallback for older versions.
    Choice() {
      countAfterChoice = paragraphs.length;
    },
    Fallback() {
      paragraphs.splice(countAfterChoice);
    },
  };
  await parseXml(document, new Map(Object.entries(consumers)));
  return paragraphs;
}

function splitParagraph({ text, emphasis }: Paragraph): DocumentLine[] {
  return text.split('\n').map((line) => (line ? { text: line, emphasis } : EMPTY_LINE));
}

/**
 * Returns the lines of a Word document, with an empty line wherever the page shows a gap. The XML
 * is streamed, since the DOCX libraries hold a DOM of the whole book and drop automatic numbers.
 */
export async function readDocxLines(archive: Archive, document: Buffer): Promise<DocumentLine[]> {
  const paragraphs = await readParagraphs(archive, document);
  const gaps = paragraphs.map(({ spaceBefore }, index) =>
    Math.max(spaceBefore, paragraphs[index - 1]?.spaceAfter ?? 0)
  );
  // Even with stanzas of two lines, over a third of the gaps lie inside a stanza.
  const lineGap = Float64Array.from(gaps).sort()[Math.floor(gaps.length / 3)] ?? 0;
  const filledParagraphs = paragraphs.filter(({ text }) => text.trim());
  const multilineCount = filledParagraphs.filter(({ text }) => text.trim().includes('\n')).length;
  const hasParagraphPerStanza = multilineCount * 5 > filledParagraphs.length;

  return paragraphs.flatMap((paragraph, index) => {
    const lines = splitParagraph(paragraph);
    const hasGap = hasParagraphPerStanza || (gaps[index] ?? 0) > lineGap;
    return hasGap ? [EMPTY_LINE, ...lines] : lines;
  });
}
