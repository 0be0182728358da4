import { execFile } from 'node:child_process';
import { mkdir, mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { readHymns } from '@/server/library/hymns';
import { createTestDatabase } from '@/test/support/postgres';
import { backUpLibrary, publishLibrary } from '@/test/support/sync-library';
import { buildTemporaryServer } from '@/test/support/test-server-process';

let serverDirectory, userDirectory, database, clearLibrary;

beforeAll(async () => {
  [serverDirectory, database] = await Promise.all([buildTemporaryServer(), createTestDatabase()]);
  clearLibrary = await backUpLibrary(database.pool);
  userDirectory = await mkdtemp(join(serverDirectory, 'user-'));
  await mkdir(join(userDirectory, 'songs'));
  await writeFile(join(userDirectory, 'songs/a.txt'), '12. Dawn\n\nMorning light');
  await writeFile(
    join(userDirectory, 'b.csv'),
    'No,Title,Lyrics,Alt\n12,Dawn,Light,Sun\n12a,Dusk,Calm,Moon'
  );
});
beforeEach(() => clearLibrary());
afterAll(() => Promise.all([database.drop(), rm(serverDirectory, { recursive: true })]));

/** Runs the built command as npm does when the user is in `userDirectory`. */
async function runAdmin(commandLine) {
  const env = { ...process.env, DATABASE_URL: database.url, INIT_CWD: userDirectory };
  const commandArguments = [join(serverDirectory, 'admin.js'), ...commandLine.split(' ')];
  return (await promisify(execFile)(process.execPath, commandArguments, { env })).stdout;
}

test("import reads a directory relative to the user's directory", async () => {
  expect(await runAdmin('import songs --songbook SB')).toContain('Published version 1.');
});

test('import --dry-run lists the hymns and writes none', async () => {
  expect(await runAdmin('import songs --songbook SB --dry-run')).toContain('New: SB 12 "Dawn"');
  expect(await readHymns(database.pool)).toEqual([]);
});

test.each([
  ['--renumber', [{ number: 12 }, { number: 13, title: 'Dusk' }]],
  ['--skip-problems', [{ number: 12 }]],
  ['--skip-problems --column lyrics=alt', [{ lyrics: 'Sun' }]],
])('import %s', async (options, expected) => {
  await runAdmin(`import b.csv --songbook SB ${options}`);
  expect(await readHymns(database.pool)).toMatchObject(expected);
});

test.each([
  ['import b.csv --songbook SB', 'b.csv, "Dusk": "12a" is not a whole number'],
  ['import b.csv --songbook SB --dry-run', '--renumber'],
  ['import missing.csv', 'missing.csv'],
  ['export out --songbook XY', 'No songbook has the abbreviation "XY".'],
])('%s fails and names the cause', async (commandLine, cause) => {
  await expect(runAdmin(commandLine)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining(cause),
  });
});

test('export writes a file for each songbook, in their order', async () => {
  await publishLibrary(database.pool, 1);
  await runAdmin('export backup');
  expect(await readdir(join(userDirectory, 'backup'))).toEqual(['01-SB.json', '02-HP.json']);
});
