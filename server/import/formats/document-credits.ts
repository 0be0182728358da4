import { CREDIT_FIELDS, MAX_CREDIT_LENGTH } from '@/domain/hymn';
import { joinNames } from './song-metadata';

const CREDIT_PATTERNS = {
  author: /^(?:words(?: and music| & music)?|text|author|music|composer)(?: by)? ?: *(\S.*)/i,
  tune: /^(?:tune|melody|melodie) ?: *(\S.*)/i,
  meter: /^met(?:er|re) ?: *(\S.*)/i,
  copyright: /^(?:copyright: *|(?=©|copyright [©(\d]|public domain\.?$|CCLI\b))(\S.*)/i,
};
/** Without a colon, only the capital letter tells "Words by Watts" from "Words by which we live". */
const LABEL_WITHOUT_COLON = /^((?:Words|Text|Music)(?: (?:and|&) [Mm]usic)? by) (?=\p{Lu})/u;

const NAME_PART = String.raw`(?:(?:\p{Lu}\.){1,3}|\p{Lu}[\p{Ll}'’][\p{L}'’-]{0,20}\.?)`;
const NAME = `${NAME_PART}(?: (?:(?:of|von|van|de) )?${NAME_PART}){1,3}`;
const YEARS = String.raw`,? \(?\d{3,4}(?: ?[-–] ?\d{2,4})?\)?`;
/** "Isaac Watts", "by Isaac Watts", "Isaac Watts, 1719" or "Traditional". */
const BYLINE = new RegExp(`^(?:[Bb]y )?((?:${NAME}|Anonymous|Traditional)(?:${YEARS})?)$`, 'u');

export type Credits = Partial<Record<keyof typeof CREDIT_PATTERNS, string>>;

/** Adds a labelled line such as "Tune: HARBOR" to `credits`. Returns false for any other line. */
export function takeCredit(credits: Credits, text: string): boolean {
  const line = text.replace(LABEL_WITHOUT_COLON, '$1: ');
  for (const field of CREDIT_FIELDS) {
    const value = CREDIT_PATTERNS[field].exec(line)?.[1];
    const credit = value && joinNames([credits[field], value]);
    if (!credit || credit.length > MAX_CREDIT_LENGTH) continue;
    credits[field] = credit;
    return true;
  }
  return false;
}

/** Returns the author in a line that is written as a person's name, without a label. */
export function parseByline(text: string): string | undefined {
  return BYLINE.exec(text.replace(/^\((.*)\)$/, '$1'))?.[1];
}
