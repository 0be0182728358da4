import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface PickedFile {
  name: string;
  size: number;
  /** The value to append to a `FormData`. */
  formValue: Blob;
}

function createPickedFile({
  uri,
  name,
  size = 0,
}: {
  uri: string;
  name: string;
  size?: number;
}): PickedFile {
  // React Native's FormData takes this descriptor where the DOM's takes a Blob.
  const descriptor = { uri, name, type: 'application/octet-stream' };
  return { name, size, formValue: descriptor as unknown as Blob };
}

function listFilesRecursively(directory: Directory): File[] {
  return directory
    .list()
    .flatMap((entry) => (entry instanceof Directory ? listFilesRecursively(entry) : [entry]));
}

/** Resolves to no files if the user cancels. */
export async function pickFiles(): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ multiple: true });
  return assets?.map(createPickedFile) ?? [];
}

/** Resolves to no files if the user cancels. */
export async function pickDirectoryFiles(): Promise<PickedFile[]> {
  // The directory picker reports a cancellation by rejecting.
  const directory = await Directory.pickDirectoryAsync().catch(() => null);
  return directory ? listFilesRecursively(new Directory(directory.uri)).map(createPickedFile) : [];
}

/** Offers the file to the share sheet, which is where a phone saves files. */
export async function saveFile(fileName: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(bytes);
  await shareAsync(file.uri);
}
