import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import type { Context } from 'hono';
import { accepts } from 'hono/accepts';
import { VERSION_HEADER } from '@/domain/sync-api';

/** Higher qualities save a few percent and take many times as long. */
const BROTLI_OPTIONS = { params: { [constants.BROTLI_PARAM_QUALITY]: 5 } };

type Body = Buffer<ArrayBuffer>;

const ENCODERS = {
  br: (json: Body) => promisify(brotliCompress)(json, BROTLI_OPTIONS),
  gzip: (json: Body) => promisify(gzip)(json),
  identity: async (json: Body) => json,
};

type Encoding = keyof typeof ENCODERS;

/** A JSON response at one library version. Each encoding is computed once, on first use. */
export interface Download {
  versionTag: string;
  json: Body;
  encodedBodies: Partial<Record<Encoding, Promise<Body>>>;
}

/** `value` is serialized as JSON, unless it is a buffer that already holds JSON. */
export function createDownload(versionTag: string, value: unknown): Download {
  const json = Buffer.isBuffer(value) ? (value as Body) : Buffer.from(JSON.stringify(value));
  return { versionTag, json, encodedBodies: {} };
}

function selectEncoding(context: Context): Encoding {
  return accepts(context, {
    header: 'Accept-Encoding',
    supports: ['br', 'gzip'],
    default: 'identity',
    // Browsers list gzip first, and the default matcher would follow their order.
    match: (accepted, config) =>
      config.supports.find((name) => accepted.some(({ type, q }) => type === name && q > 0)) ??
      config.default,
  }) as Encoding;
}

/** All responses share the download's buffer, so a slow reader costs no copy of it. */
export async function sendDownload(context: Context, download: Download): Promise<Response> {
  const encoding = selectEncoding(context);
  download.encodedBodies[encoding] ??= ENCODERS[encoding](download.json);
  return context.body(await download.encodedBodies[encoding], 200, {
    'Content-Type': 'application/json; charset=utf-8',
    ...(encoding !== 'identity' && { 'Content-Encoding': encoding }),
    'Uncompressed-Length': String(download.json.byteLength),
    [VERSION_HEADER]: download.versionTag,
    ETag: `W/"${download.versionTag}"`,
    'Cache-Control': 'no-cache',
    Vary: 'Accept-Encoding',
  });
}
