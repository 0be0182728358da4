import { findElement, findElements, type XmlElement } from './xml';

const DECIMAL_FORMAT = /^decimal/;
const MAX_TEMPLATE_LENGTH = 40;

interface ListLevel {
  start: number;
  /** Such as "%1." or "Hymn %1". Null for a bullet, a letter or a Roman numeral. */
  template: string | null;
}

/** Lists that share an abstract definition share its counters. */
interface ListDefinition {
  levels: Map<number, ListLevel>;
  counters: Map<number, number>;
}

/** Returns the `w:val` attribute, in which WordprocessingML holds the value of a property. */
export function getProperty(parent: XmlElement | undefined, ...path: string[]): string | undefined {
  return findElement(parent, ...path)?.attributes['w:val'];
}

function readDefinition(abstractList: XmlElement): ListDefinition {
  const levels = findElements(abstractList, 'lvl').map((level): [number, ListLevel] => {
    const isDecimal = DECIMAL_FORMAT.test(getProperty(level, 'numFmt') ?? 'decimal');
    const template = (getProperty(level, 'lvlText') ?? '').slice(0, MAX_TEMPLATE_LENGTH);
    const start = Number(getProperty(level, 'start') ?? 1);
    return [Number(level.attributes['w:ilvl']), { start, template: isDecimal ? template : null }];
  });
  return { levels: new Map(levels), counters: new Map() };
}

function readRestarts(list: XmlElement): Map<number, number> {
  return new Map(
    findElements(list, 'lvlOverride').flatMap((override) => {
      const start = getProperty(override, 'startOverride');
      return start ? [[Number(override.attributes['w:ilvl']), Number(start)]] : [];
    })
  );
}

/**
 * Word turns a typed "12." into an automatic list number, which the paragraph's text lacks.
 * Returns a function that gives each paragraph's number from its `numPr`, in document order.
 */
export function createListCounter(numbering: XmlElement | undefined) {
  const definitions = new Map(
    findElements(numbering, 'abstractNum').map((abstractList) => [
      abstractList.attributes['w:abstractNumId'],
      readDefinition(abstractList),
    ])
  );
  const lists = new Map(
    findElements(numbering, 'num').map((list) => [
      list.attributes['w:numId'],
      {
        definition: definitions.get(getProperty(list, 'abstractNumId')),
        pendingRestarts: readRestarts(list),
      },
    ])
  );

  return function takeListNumber(listProperties: XmlElement | undefined): string {
    const list = lists.get(getProperty(listProperties, 'numId'));
    const depth = Number(getProperty(listProperties, 'ilvl') ?? 0);
    const level = list?.definition?.levels.get(depth);
    if (!list?.definition || !level) return '';

    const { counters } = list.definition;
    const number = list.pendingRestarts.get(depth) ?? (counters.get(depth) ?? level.start - 1) + 1;
    list.pendingRestarts.delete(depth);
    for (const otherDepth of counters.keys()) if (otherDepth > depth) counters.delete(otherDepth);
    counters.set(depth, number);
    // Of a compound number such as "%1.%2.", only the paragraph's own part is kept.
    return level.template?.replace(/%\d(?:\.%\d)*/, String(number)) ?? '';
  };
}
