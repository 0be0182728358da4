import { matchLabel } from './stanza-labels';

const VISIBLE_CHARACTER = /[^\s\p{Cf}]/u;
/** Right-to-left text often has these around its numbers and labels. */
const BIDI_CONTROLS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

/** Returns the trimmed lines of `lyrics`, grouped at blank lines. */
export function splitBlocks(lyrics: string): string[][] {
  const blocks: string[][] = [[]];
  for (const line of lyrics.split('\n')) {
    if (VISIBLE_CHARACTER.test(line)) blocks.at(-1)?.push(line.trim());
    else blocks.push([]);
  }
  return blocks;
}

export function removeBidiControls(line: string): string {
  return line.replace(BIDI_CONTROLS, '').trim();
}

/** Tells whether the labels in `block` name singers, as in "Solo: … / Chorus: … / Solo: …". */
export function isDialogue(block: string[]): boolean {
  const turns = block.map(matchLabel).filter((match) => match?.remainder && !match.label.index);
  return turns.length > 1;
}
