import crc32 from 'crc-32';
import { decode as decodeBase64, encodeURL as encodeBase64Url } from 'js-base64';
import { z } from 'zod';
import { type Setlist, setlistSchema } from './setlist';

/** Above the longest payload of a valid setlist. */
export const MAX_PAYLOAD_LENGTH = 120_000;
const FORMAT_VERSION = 1;
const PAYLOAD = /^(\d+)\.([\w-]+)\.([0-9a-f]{8})$/;

const bodySchema = z
  .tuple([z.string(), z.array(z.tuple([z.string(), z.string(), z.array(z.number()).nullable()]))])
  .transform(([name, entries]) => ({
    name,
    entries: entries.map(([hymnId, title, verses]) => ({ hymnId, title, verses })),
  }))
  .pipe(setlistSchema);

export type SetlistLinkError = 'damaged' | 'oversized' | 'newerVersion';

/** Messaging apps cut and rewrap links, and a changed character can still be valid JSON. */
function computeChecksum(body: string): string {
  return (crc32.str(body) >>> 0).toString(16).padStart(8, '0');
}

/** Returns `VERSION.BODY.CHECKSUM`, where BODY is the setlist as base64url JSON. */
export function encodeSetlistPayload({ name, entries }: Setlist): string {
  const rows = entries.map(({ hymnId, title, verses }) => [hymnId, title, verses]);
  const body = encodeBase64Url(JSON.stringify([name, rows]));
  return `${FORMAT_VERSION}.${body}.${computeChecksum(body)}`;
}

export function decodeSetlistPayload(
  payload: string
): { setlist: Setlist } | { error: SetlistLinkError } {
  if (payload.length > MAX_PAYLOAD_LENGTH) return { error: 'oversized' };
  const [, version, body = '', checksum] = PAYLOAD.exec(payload) ?? [];
  if (checksum !== computeChecksum(body)) return { error: 'damaged' };
  if (Number(version) !== FORMAT_VERSION) return { error: 'newerVersion' };
  try {
    return { setlist: bodySchema.parse(JSON.parse(decodeBase64(body))) };
  } catch {
    return { error: 'damaged' };
  }
}

/** The payload is in the fragment, which browsers never send to the server. */
export function createSetlistLink(serverUrl: string, setlist: Setlist): string {
  return `${serverUrl}/list#${encodeSetlistPayload(setlist)}`;
}
