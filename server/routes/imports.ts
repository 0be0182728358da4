import querystring from 'node:querystring';
import { zValidator } from '@hono/zod-validator';
import { Hono } from 'hono';
import { compress } from 'hono/compress';
import type { Pool } from 'pg';
import { z } from 'zod';
import {
  confirmImportOptionsSchema,
  type ImportResult,
  importOptionsSchema,
  MAX_IMPORT_FILE_COUNT,
  MAX_UPLOAD_BYTES,
} from '@/domain/import-api';
import { reportAs } from '@/domain/text';
import { ApiError } from '@/server/http/api-error';
import type { AdminEnv } from '@/server/http/types';
import { limitBody } from '@/server/http/validation';
import { previewImport, publishImport } from '@/server/import/run-import';
import type { InputFile } from '@/server/import/types';

/** A part's boundary and headers. */
const PART_OVERHEAD_BYTES = 200;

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

function validateUpload<Options extends z.ZodType>(optionsSchema: Options) {
  const fileSchema = z.instanceof(File, reportAs('required')).transform(readUpload);
  return zValidator(
    'form',
    z.object({
      files: z.preprocess((files) => [files].flat(), z.array(fileSchema)),
      options: jsonPartSchema.pipe(optionsSchema).prefault('{}'),
    }),
    (result) => {
      if (!result.success) throw new ApiError(400, 'invalid_value');
    }
  );
}

export function createImportRoutes(pool: Pool) {
  const validatePreview = validateUpload(importOptionsSchema);
  const validateConfirmation = validateUpload(confirmImportOptionsSchema);

  return new Hono<AdminEnv>()
    .post('/imports/preview', limitUploadBody, compress(), validatePreview, async (context) => {
      const { files, options } = context.req.valid('form');
      return context.json(await previewImport(pool, files, options));
    })
    .post('/imports', limitUploadBody, validateConfirmation, async (context) => {
      const { files, options } = context.req.valid('form');
      const request = { adminId: context.var.admin.id, baseVersion: options.baseVersion };
      const { meta, preview } = await publishImport(pool, files, options, request);
      return context.json({ meta, counts: preview.counts } satisfies ImportResult);
    });
}
