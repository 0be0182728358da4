import { SaxesParser } from 'saxes';
import { iterateChunks } from '@/server/import/event-loop';
import { assertPartCount } from '@/server/import/limits';
import { FileError, runParser } from '@/server/import/messages';

export const MAX_XML_DEPTH = 100;
const MAX_NODE_COUNT = 200_000;

/** `name` has no namespace prefix. A processing instruction is an element named `?target`. */
export interface XmlElement {
  name: string;
  attributes: Record<string, string | undefined>;
  children: (XmlElement | string)[];
}

/** By element name. A consumed element is left out of the tree, so memory use stays flat. */
type ElementConsumers = Map<string, (element: XmlElement) => void>;

/** Returns the document node of UTF-8 `bytes`. saxes reads no DTD, so it expands no entities. */
export function parseXml(bytes: Buffer, consumers?: ElementConsumers): Promise<XmlElement> {
  const document: XmlElement = { name: '', attributes: {}, children: [] };
  const openElements: { element: XmlElement; previousNodeCount: number }[] = [];
  let nodeCount = 0;

  function countNode(): void {
    nodeCount += 1;
    assertPartCount(nodeCount, MAX_NODE_COUNT);
  }

  function getOpenChildren(): XmlElement['children'] {
    return (openElements.at(-1)?.element ?? document).children;
  }

  function appendChild(child: XmlElement | string): void {
    countNode();
    getOpenChildren().push(child);
  }

  /** The whitespace between consumed elements would otherwise accumulate. */
  function removeTrailingText(): void {
    const children = getOpenChildren();
    if (typeof children.at(-1) !== 'string') return;
    children.pop();
    nodeCount -= 1;
  }

  const parser = new SaxesParser({ xmlns: false });
  parser.on('opentag', ({ name, attributes }) => {
    if (openElements.length === MAX_XML_DEPTH) {
      throw new FileError('nested_too_deeply', { limit: MAX_XML_DEPTH });
    }
    const element = { name: name.slice(name.indexOf(':') + 1), attributes, children: [] };
    openElements.push({ element, previousNodeCount: nodeCount - Object.keys(attributes).length });
  });
  parser.on('attribute', countNode);
  parser.on('closetag', () => {
    const { element = document, previousNodeCount = 0 } = openElements.pop() ?? {};
    const consume = consumers?.get(element.name);
    if (consume) {
      consume(element);
      nodeCount = previousNodeCount;
      removeTrailingText();
    } else {
      appendChild(element);
    }
  });
  parser.on('text', appendChild);
  parser.on('cdata', appendChild);
  parser.on('processinginstruction', ({ target, body }) =>
    appendChild({ name: `?${target}`, attributes: {}, children: [body] })
  );

  return runParser('XML', async () => {
    const decoder = new TextDecoder('utf-8', { fatal: true });
    for await (const chunk of iterateChunks(bytes)) {
      parser.write(decoder.decode(chunk, { stream: true }));
    }
    parser.close();
    return document;
  });
}

/** Returns the elements that are reached from `parent` through the child names in `path`. */
export function findElements(parent: XmlElement | undefined, ...path: string[]): XmlElement[] {
  const [name, ...remainingPath] = path;
  if (!parent) return [];
  const matches = parent.children.filter(
    (child): child is XmlElement => typeof child !== 'string' && child.name === name
  );
  if (remainingPath.length === 0) return matches;
  return matches.flatMap((match) => findElements(match, ...remainingPath));
}

export function findElement(
  parent: XmlElement | undefined,
  ...path: string[]
): XmlElement | undefined {
  return findElements(parent, ...path)[0];
}

export function getText(node: XmlElement | string | undefined): string {
  return typeof node === 'object' ? node.children.map(getText).join('') : (node ?? '');
}

/** Returns the text of a one-line value, without the line breaks and indentation of its file. */
export function getValue(element: XmlElement | undefined): string | undefined {
  const text = getText(element).trim();
  return text.replace(/\s+/g, (space) => (space.includes('\n') ? ' ' : space)) || undefined;
}
