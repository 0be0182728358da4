import { Hono } from 'hono';
import type { Pool } from 'pg';
import { readMeta } from '@/server/library/meta';

export function createHealthRoutes(pool: Pool) {
  return new Hono().get('/health', async (context) => {
    const { version } = await readMeta(pool);
    return context.json({ status: 'ok', version }, 200, { 'Cache-Control': 'no-store' });
  });
}
