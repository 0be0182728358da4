import { setImmediate } from 'node:timers/promises';

const TIME_SLICE_MS = 10;

let sliceStartTime = 0;

/** Lets pending requests run once the current time slice is used up. Call it in every long loop. */
export async function yieldIfDue(): Promise<void> {
  if (performance.now() - sliceStartTime < TIME_SLICE_MS) return;
  await setImmediate();
  sliceStartTime = performance.now();
}

/** `Array.prototype.map` that yields to the event loop between items. */
export async function mapInSlices<Item, Result>(
  items: readonly Item[],
  transform: (item: Item, index: number) => Result
): Promise<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    results.push(transform(item, results.length));
    await yieldIfDue();
  }
  return results;
}

const CHUNK_BYTES = 64 * 1024;

/** Feeds `bytes` to a streaming parser, yielding to the event loop between chunks. */
export async function* iterateChunks(bytes: Buffer): AsyncGenerator<Buffer> {
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    yield bytes.subarray(offset, offset + CHUNK_BYTES);
    await yieldIfDue();
  }
}
