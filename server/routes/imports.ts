import querystring from 'node:querystring';
import { Hono } from 'hono';
import { compress } from 'hono/compress';
import type { Pool } from 'pg';
import { z } from 'zod';
import {
  confirmImportOptionsSchema,
  type ImportPreview,
  type ImportResult,
  importOptionsSchema,
  MAX_IMPORT_FILE_COUNT,
  MAX_UPLOAD_BYTES,
} from '@/domain/import-api';
import { reportAs } from '@/domain/text';
import { ApiError } from '@/server/http/api-error';
import { createRequestQueue } from '@/server/http/request-queue';
import type { AdminEnv } from '@/server/http/types';
import { limitBody } from '@/server/http/validation';
import { previewImport, publishImport } from '@/server/import/run-import';
import type { InputFile } from '@/server/import/types';

/** A part's boundary and headers. */
const PART_OVERHEAD_BYTES = 200;
const PREVIEW_BATCH_SIZE = 100;

const limitUploadBody = limitBody(MAX_UPLOAD_BYTES + MAX_IMPORT_FILE_COUNT * PART_OVERHEAD_BYTES);

async function readUpload(file: File): Promise<InputFile> {
  // React Native percent-encodes file names.
  const name = querystring.unescape(file.name);
  return { name, bytes: Buffer.from(await file.arrayBuffer()), isNested: false };
}

const jsonPartSchema = z.string(reportAs('invalid_json')).transform((text, context) => {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue({ code: 'custom', message: 'invalid_json' });
    return z.NEVER;
  }
});

const filesSchema = z.array(z.instanceof(File)).min(1);

/** Hono's form validator is not used, because it keeps two more copies of the body in memory. */
async function readForm<Options>(request: Request, optionsSchema: z.ZodType<Options>) {
  const form = await request.formData().catch(() => new FormData());
  const files = filesSchema.safeParse(form.getAll('files')).data;
  const options = jsonPartSchema.pipe(optionsSchema).safeParse(form.get('options') ?? '{}').data;
  if (!files || !options) throw new ApiError(400, 'invalid_value');
  return { files: await Promise.all(files.map(readUpload)), options };
}

/** Yields `preview` as JSON in chunks. As one string it takes several times the upload's memory. */
function* serializePreview({ hymns, ...summary }: ImportPreview): Generator<Buffer> {
  yield Buffer.from(`${JSON.stringify(summary).slice(0, -1)},"hymns":[`);
  for (let offset = 0; offset < hymns.length; offset += PREVIEW_BATCH_SIZE) {
    const elements = JSON.stringify(hymns.slice(offset, offset + PREVIEW_BATCH_SIZE)).slice(1, -1);
    yield Buffer.from(offset > 0 ? `,${elements}` : elements);
  }
  yield Buffer.from(']}');
}

export function createImportRoutes(pool: Pool) {
  // The limits bound the memory of one import, so a second one waits with its body unread.
  const enqueue = createRequestQueue();

  return new Hono<AdminEnv>()
    .post('/imports/preview', limitUploadBody, enqueue, compress(), async (context) => {
      const { files, options } = await readForm(context.req.raw, importOptionsSchema);
      const body = ReadableStream.from(serializePreview(await previewImport(pool, files, options)));
      return context.body(body, 200, { 'Content-Type': 'application/json' });
    })
    .post('/imports', limitUploadBody, enqueue, async (context) => {
      const { files, options } = await readForm(context.req.raw, confirmImportOptionsSchema);
      const request = { adminId: context.var.admin.id, baseVersion: options.baseVersion };
      const { meta, preview } = await publishImport(pool, files, options, request);
      return context.json({ meta, counts: preview.counts } satisfies ImportResult);
    });
}
