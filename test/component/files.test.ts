import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { pickDirectoryFiles, pickFiles, saveFile } from '@/lib/files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test("a picked file becomes the descriptor that React Native's FormData uploads", async () => {
  const file = { uri: 'file:///cache/1.csv', name: 'hymns.csv' };
  jest.mocked(getDocumentAsync).mockResolvedValue({ assets: [{ ...file, size: 12 }] });

  expect(await pickFiles()).toEqual([
    { name: 'hymns.csv', size: 12, formValue: { ...file, type: 'application/octet-stream' } },
  ]);
});

test('a cancelled file picker returns no files', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await pickFiles()).toEqual([]);
});

test('a picked directory includes the files of its subdirectories', async () => {
  Directory.pickDirectoryAsync = async () => new Directory('file:///songs');
  jest
    .spyOn(Directory.prototype, 'list')
    .mockReturnValueOnce([
      new File('file:///songs/dawn.txt'),
      new Directory('file:///songs/advent'),
    ])
    .mockReturnValueOnce([new File('file:///songs/advent/star.txt')]);

  const files = await pickDirectoryFiles();

  expect(files.map(({ name }) => name)).toEqual(['dawn.txt', 'star.txt']);
});

test('a cancelled directory picker returns no files', async () => {
  Directory.pickDirectoryAsync = () => Promise.reject(new Error('The picker was cancelled.'));

  expect(await pickDirectoryFiles()).toEqual([]);
});

test('a saved file replaces any earlier one in the cache, and goes to the share sheet', async () => {
  const create = jest.spyOn(File.prototype, 'create');
  const write = jest.spyOn(File.prototype, 'write');
  const bytes = new Uint8Array([1, 2, 3]);

  await saveFile('SB.json', bytes);

  expect(create).toHaveBeenCalledWith({ overwrite: true });
  expect(write).toHaveBeenCalledWith(bytes);
  expect(shareAsync).toHaveBeenCalledWith(new File(Paths.cache, 'SB.json').uri);
});
