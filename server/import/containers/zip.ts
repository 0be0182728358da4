import { crc32 } from 'node:zlib';
import yauzl, { type Entry, type ZipFile } from 'yauzl';
import type { ImportLimits } from '@/server/import/limits';
import { runParser } from '@/server/import/messages';

const ZIP_SIGNATURES = ['504b0304', '504b0506'];

/** A function that unpacks each file, by its path in the archive. */
export type Archive = Map<string, () => Promise<Buffer>>;

export function isZip(bytes: Buffer): boolean {
  return ZIP_SIGNATURES.includes(bytes.toString('hex', 0, 4));
}

async function unpackEntry(zipFile: ZipFile, entry: Entry, limits: ImportLimits): Promise<Buffer> {
  if (entry.isEncrypted()) throw new Error('it is protected by a password');
  // The declared size can be trusted: yauzl fails a stream that exceeds it.
  limits.addUnpackedBytes(entry.uncompressedSize);
  const bytes = Buffer.alloc(entry.uncompressedSize);
  let offset = 0;
  for await (const chunk of await zipFile.openReadStreamPromise(entry)) {
    offset += chunk.copy(bytes, offset);
  }
  if (crc32(bytes) !== entry.crc32) throw new Error(`${entry.fileName} has a wrong checksum`);
  return bytes;
}

/** Lists the files of a ZIP archive. Nothing is unpacked until it is asked for. */
export function openArchive(bytes: Buffer, limits: ImportLimits): Promise<Archive> {
  return runParser('ZIP', async () => {
    const zipFile = await yauzl.fromBufferPromise(bytes);
    limits.addFiles(zipFile.entryCount);
    const archive: Archive = new Map();
    for await (const entry of zipFile.eachEntry()) {
      if (entry.fileName.endsWith('/')) continue;
      if (archive.has(entry.fileName)) throw new Error(`it holds ${entry.fileName} twice`);
      archive.set(entry.fileName, () =>
        runParser('ZIP', () => unpackEntry(zipFile, entry, limits))
      );
    }
    return archive;
  });
}
