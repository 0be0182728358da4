import { Hono } from 'hono';
import type { Pool } from 'pg';
import { exportQuerySchema } from '@/domain/import-api';
import { generateExportFiles, generateZip } from '@/server/export/export-files';
import { readSongbookFiles } from '@/server/export/songbook-files';
import { ApiError } from '@/server/http/api-error';
import type { AdminEnv } from '@/server/http/types';
import { validateQuery } from '@/server/http/validation';

const CONTENT_TYPES = { json: 'application/json', csv: 'text/csv; charset=utf-8' };

function createDownloadHeaders(fileName: string, contentType: string) {
  return {
    'Content-Type': contentType,
    'Content-Disposition': `attachment; filename="${fileName}"`,
  };
}

export function createExportRoutes(pool: Pool) {
  return new Hono<AdminEnv>().get('/exports', validateQuery(exportQuerySchema), async (context) => {
    const { format, songbookId } = context.req.valid('query');
    const songbooks = await readSongbookFiles(pool, ({ id }) => !songbookId || id === songbookId);
    if (songbookId && songbooks.length === 0) throw new ApiError(404, 'not_found');

    if (format !== 'openlyrics' && songbooks.length === 1) {
      const [file] = generateExportFiles(songbooks, format);
      if (file)
        return context.body(
          file.text,
          200,
          createDownloadHeaders(file.path, CONTENT_TYPES[format])
        );
    }
    const archive = ReadableStream.from(generateZip(generateExportFiles(songbooks, format)));
    return context.body(
      archive,
      200,
      createDownloadHeaders(`descant-${format}.zip`, 'application/zip')
    );
  });
}
