import { raw, html as xml } from 'hono/html';
import type { z } from 'zod';
import { matchLabel } from '@/domain/stanza-labels';
import { arrangeStanzas } from '@/domain/stanza-order';
import { parseStanzas, type Stanza } from '@/domain/stanzas';
import {
  EXTENSION_TARGET,
  type extensionSchema,
  getVersesDigest,
} from '@/server/import/formats/openlyrics-extension';
import type { NamedSection } from '@/server/import/formats/sections';
import type { SongbookFile } from './songbook-files';

const TYPE_BY_LABEL_NAME = new Map([
  ['pre-chorus', 'p'],
  ['bridge', 'b'],
  ['intro', 'i'],
  ['ending', 'e'],
  ['coda', 'e'],
]);
/** The only characters that a hymn may hold and XML may not. */
const NONCHARACTERS = /[\ufffe\uffff]/g;
/** "?>" would end the processing instruction, and an import refuses a literal U+FFFD. */
const UNSAFE_IN_INSTRUCTION = /[<>\ufffd-\uffff]/g;

function getVerseType({ kind, label }: Stanza): string {
  if (kind !== 'other') return kind === 'verse' ? 'v' : 'c';
  return TYPE_BY_LABEL_NAME.get(matchLabel(label ?? '')?.label.name ?? '') ?? 'o';
}

/** A projection program shows only what the order lists, so it lists each repeat of the chorus. */
function listVerses(lyrics: string): { verses: NamedSection[]; verseOrder: string } {
  const versesByText = new Map<string, NamedSection>();
  const countsByType = new Map<string, number>();
  const names = arrangeStanzas(parseStanzas(lyrics), { repeatChorus: true, sungVerses: null })
    .filter(({ lines }) => lines.length > 0)
    .map((stanza) => {
      const type = getVerseType(stanza);
      const key = [type, ...stanza.lines].join('\n');
      if (!versesByText.has(key)) {
        countsByType.set(type, (countsByType.get(type) ?? 0) + 1);
        versesByText.set(key, { name: `${type}${countsByType.get(type)}`, lines: stanza.lines });
      }
      return versesByText.get(key)?.name;
    });
  return { verses: [...versesByText.values()], verseOrder: names.join(' ') };
}

function formatVerse({ name, lines }: NamedSection) {
  const content = lines.map((line, index) => (index === 0 ? xml`${line}` : xml`<br/>${line}`));
  return xml`    <verse name="${name}"><lines>${content}</lines></verse>\n`;
}

function formatExtension(extension: z.input<typeof extensionSchema>) {
  const json = JSON.stringify(extension).replace(
    UNSAFE_IN_INSTRUCTION,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`
  );
  return raw(`<?${EXTENSION_TARGET} ${json}?>`);
}

/** Returns an OpenLyrics 0.8 document, the newest version that OpenLP imports. */
export function formatOpenLyrics(
  songbook: SongbookFile['songbook'],
  hymn: SongbookFile['hymns'][number]
): string {
  const { title, number, author, copyright, categories, ...otherFields } = hymn;
  const { verses, verseOrder } = listVerses(hymn.lyrics);
  const versesDigest = getVersesDigest(verses, verseOrder);
  const themes = categories.map((name) => xml`<theme>${name}</theme>`);
  const properties = [
    xml`<titles><title>${title}</title></titles>`,
    author && xml`<authors><author>${author}</author></authors>`,
    copyright && xml`<copyright>${copyright}</copyright>`,
    verseOrder && xml`<verseOrder>${verseOrder}</verseOrder>`,
    xml`<songbooks><songbook name="${songbook.name}" entry="${number}"/></songbooks>`,
    themes.length > 0 && xml`<themes>${themes}</themes>`,
  ];
  const document = xml`<?xml version="1.0" encoding="UTF-8"?>
<song xmlns="http://openlyrics.info/namespace/2009/song" version="0.8" createdIn="Descant" modifiedIn="Descant" modifiedDate="${new Date().toISOString()}">
  <properties>
${properties.filter(Boolean).map((property) => xml`    ${property}\n`)}  </properties>
  <lyrics>
${verses.map(formatVerse)}  </lyrics>
  ${formatExtension({ ...otherFields, songbook, versesDigest })}
</song>
`;
  return String(document).replace(NONCHARACTERS, '').replaceAll('\ufffd', '&#xFFFD;');
}
