const HANDLE_RETRY_DELAY_MS = 50;
const MAX_HANDLE_RETRIES = 200;
/** Each file of an opfs-sahpool starts with a header, which starts with its NUL-terminated path. */
const HEADER_LENGTH = 4096;

export const POOL_NAME = 'descant-sqlite';

// TypeScript's DOM library lacks `createSyncAccessHandle` and `values`.
type PoolFile = FileSystemFileHandle & { createSyncAccessHandle(): Promise<{ close(): void }> };
type PoolEntry = PoolFile | { kind: 'directory'; values(): AsyncIterable<PoolEntry> };

async function* listFiles(entry: PoolEntry): AsyncGenerator<PoolFile> {
  if (entry.kind === 'file') yield entry;
  else for await (const child of entry.values()) yield* listFiles(child);
}

async function listPoolFiles(): Promise<PoolFile[]> {
  const root = await navigator.storage.getDirectory();
  const directory = await root.getDirectoryHandle(POOL_NAME, { create: true });
  const files = [];
  for await (const file of listFiles(directory as unknown as PoolEntry)) files.push(file);
  return files;
}

/**
 * A closed tab's lock can be released before its file handles are. The pool must not meet such a
 * file: after a failed installation, it tries to delete its whole directory.
 */
export async function waitForAccessHandles(): Promise<void> {
  const files = await listPoolFiles();
  for (let retryCount = 0; ; retryCount++) {
    try {
      for (const file of files) (await file.createSyncAccessHandle()).close();
      return;
    } catch (error) {
      if (retryCount === MAX_HANDLE_RETRIES) throw error;
      await new Promise((resolve) => setTimeout(resolve, HANDLE_RETRY_DELAY_MS));
    }
  }
}

/**
 * Reads the stored files without the pool, whose installation creates a test file and so fails
 * when storage is full. Delete this function once `installOpfsSAHPoolVfs` no longer does that.
 */
export async function readPoolFiles(): Promise<{ path: string; content: Uint8Array }[]> {
  const storedFiles = [];
  for (const handle of await listPoolFiles()) {
    const bytes = new Uint8Array(await (await handle.getFile()).arrayBuffer());
    const path = new TextDecoder().decode(bytes.subarray(0, bytes.indexOf(0)));
    if (path) storedFiles.push({ path, content: bytes.subarray(HEADER_LENGTH) });
  }
  return storedFiles;
}
