import { execFile } from 'node:child_process';
import { rm } from 'node:fs/promises';
import { promisify } from 'node:util';
import { addAdmin, listAdmins, resolveAdmin } from '@/server/auth/admins';
import { createTestDatabase } from '@/test/support/postgres';
import { buildTemporaryServer } from '@/test/support/test-server-process';

const ACCOUNT = { sub: '1001', email: 'organist@example.org', isEmailAuthoritative: false };

let directory, database;

beforeAll(async () => {
  [directory, database] = await Promise.all([buildTemporaryServer(), createTestDatabase()]);
});
beforeEach(async () => {
  await database.pool.query('DELETE FROM admins');
  await addAdmin(database.pool, ACCOUNT.email);
});
afterAll(() => Promise.all([database.drop(), rm(directory, { recursive: true })]));

async function runCommand(commandLine) {
  const options = { cwd: directory, env: { ...process.env, DATABASE_URL: database.url } };
  const commandArguments = ['admin.js', ...commandLine.split(' ')];
  return (await promisify(execFile)(process.execPath, commandArguments, options)).stdout;
}

test('add lists an address in lower case', async () => {
  await runCommand('add Choir@Example.org');
  expect(await runCommand('list')).toContain('choir@example.org  has not signed in yet');
});

test('add accepts an address that is already listed', async () => {
  expect(await runCommand(`add ${ACCOUNT.email}`)).toContain('already an admin');
});

test('remove takes an address off the list', async () => {
  await runCommand('remove ORGANIST@example.org');
  expect(await listAdmins(database.pool)).toEqual([]);
});

test('list shows the command that confirms a refused first sign-in', async () => {
  await resolveAdmin(database.pool, ACCOUNT);
  const [, confirmCommand] = /npm run admin -- (.*)/.exec(await runCommand('list'));
  await runCommand(confirmCommand);
  expect(await resolveAdmin(database.pool, ACCOUNT)).toMatchObject({ email: ACCOUNT.email });
});

test.each([
  ['add organist', 'not an e-mail address'],
  ['add', 'missing required argument'],
  ['remove choir@example.org', 'is not an admin'],
  [`confirm ${ACCOUNT.email} 2002`, 'no unconfirmed sign-in'],
  ['promote', 'unknown command'],
])('"%s" exits with 1 and says why', async (commandLine, expectedMessage) => {
  await expect(runCommand(commandLine)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining(expectedMessage),
  });
});
