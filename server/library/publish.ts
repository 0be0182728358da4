import type { Pool, PoolClient } from 'pg';
import type { Publication, PublicationDetail, PublicationKind } from '@/domain/history-api';
import type { Meta } from '@/domain/sync-api';
import { runTransaction } from '@/server/database/pool';
import { CHANGED_HYMNS } from './hymn-states';
import { readMeta } from './meta';

/** The advisory lock that serializes writes across all servers of one database. */
const WRITE_LOCK_ID = 1;
const SAMPLE_HYMN_COUNT = 3;

interface PublishOptions {
  kind: PublicationKind;
  /** Null for the command line. */
  adminId: string | null;
  sourceVersion?: number;
}

/** A write in progress. The `*-writes` modules record in it what they change. */
export interface PublishTransaction {
  client: PoolClient;
  /** The version that this write publishes if it changes anything. */
  version: number;
  updatedAt: number;
  updatedBy: string;
  hymnCounts: Publication['counts'];
  filtersChange: PublicationDetail['filters'];
  boardChange: PublicationDetail['board'];
}

function hasChanges({ hymnCounts, filtersChange, boardChange }: PublishTransaction): boolean {
  const changedHymnCount = hymnCounts.created + hymnCounts.updated + hymnCounts.deleted;
  return changedHymnCount > 0 || filtersChange !== null || boardChange !== null;
}

async function readSampleHymns({ client, version, filtersChange }: PublishTransaction) {
  // A retired songbook's abbreviation is only in the filters as they were before the write.
  const previousAbbrs = filtersChange?.before.songbooks.map(({ id, abbr }) => [id, abbr]) ?? [];
  const { rows } = await client.query<Publication['sampleHymns'][number]>(
    `SELECT changed.id, title, number, coalesce(abbr, $2::jsonb ->> songbook_id) AS "songbookAbbr"
     FROM ${CHANGED_HYMNS}
     LEFT JOIN songbooks ON songbooks.id = songbook_id
     ORDER BY sort_order, songbook_id, number
     LIMIT ${SAMPLE_HYMN_COUNT}`,
    [version, Object.fromEntries(previousAbbrs)]
  );
  return rows;
}

async function insertPublication(transaction: PublishTransaction, options: PublishOptions) {
  await transaction.client.query(
    `INSERT INTO publications (version, published_at, kind, admin_email, source_version,
       hymn_counts, sample_hymns, filters_change, board_change)
     VALUES ($1, $2, $3, (SELECT email FROM admins WHERE id = $4), $5, $6, $7, $8, $9)`,
    [
      transaction.version,
      transaction.updatedAt,
      options.kind,
      options.adminId,
      options.sourceVersion,
      transaction.hymnCounts,
      JSON.stringify(await readSampleHymns(transaction)),
      transaction.filtersChange,
      transaction.boardChange,
    ]
  );
}

/**
 * Runs `write` in one transaction while no other write runs, and raises the library version by 1
 * if it changed anything. If `write` rejects, nothing changes. Readers are never blocked.
 */
export function publishVersion<Result>(
  pool: Pool,
  options: PublishOptions,
  write: (transaction: PublishTransaction) => Promise<Result>
): Promise<{ meta: Meta; result: Result }> {
  return runTransaction(pool, 'READ COMMITTED', async (client) => {
    await client.query(`SELECT pg_advisory_xact_lock(${WRITE_LOCK_ID})`);
    const currentMeta = await readMeta(client);
    const nextMeta = {
      version: currentMeta.version + 1,
      updatedAt: Math.max(Date.now(), currentMeta.updatedAt + 1),
    };
    const transaction: PublishTransaction = {
      client,
      ...nextMeta,
      updatedBy: options.adminId ?? 'command-line',
      hymnCounts: { created: 0, updated: 0, deleted: 0 },
      filtersChange: null,
      boardChange: null,
    };

    const result = await write(transaction);
    if (!hasChanges(transaction)) return { meta: currentMeta, result };
    await insertPublication(transaction, options);
    return { meta: nextMeta, result };
  });
}
