import { parseStanzas } from '@/domain/stanzas';

/** Returns one string per stanza of `lyrics`, such as "chorus [Refrain]: line one / line two". */
export function parseOutline(lyrics: string): string[] {
  return parseStanzas(lyrics).map(({ kind, number, label, lines }) => {
    const heading = [kind, number, label && `[${label}]`].filter(Boolean).join(' ');
    return lines.length > 0 ? `${heading}: ${lines.join(' / ')}` : heading;
  });
}
