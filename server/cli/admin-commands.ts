import { Argument, Command, InvalidArgumentError } from 'commander';
import { z } from 'zod';
import {
  type AdminListing,
  addAdmin,
  confirmAdmin,
  listAdmins,
  removeAdmin,
} from '@/server/auth/admins';
import { withDatabase } from './with-database';

function parseEmail(text: string): string {
  const result = z.email({ pattern: z.regexes.html5Email }).safeParse(text.trim().toLowerCase());
  if (!result.success) throw new InvalidArgumentError('It is not an e-mail address.');
  return result.data;
}

function formatAdmin({ email, isBound, unconfirmedSignIns }: AdminListing): string {
  if (isBound) return `${email}  active`;
  if (unconfirmedSignIns.length === 0) return `${email}  has not signed in yet`;
  const instructions = unconfirmedSignIns.map(
    ({ googleSub, attemptedAt }) =>
      `  If they tried to sign in on ${new Date(attemptedAt).toUTCString()}, run:\n` +
      `    npm run admin -- confirm ${email} ${googleSub}`
  );
  const heading = `${email}  needs confirmation, because Google does not host this address`;
  return [heading, ...instructions].join('\n');
}

async function runAdd(email: string): Promise<void> {
  const isAdded = await withDatabase((pool) => addAdmin(pool, email));
  console.log(isAdded ? `Added ${email}.` : `${email} is already an admin.`);
}

async function runRemove(email: string): Promise<void> {
  const isRemoved = await withDatabase((pool) => removeAdmin(pool, email));
  if (!isRemoved) throw new Error(`${email} is not an admin.`);
  console.log(`Removed ${email}.`);
}

async function runConfirm(email: string, googleSub: string): Promise<void> {
  const isConfirmed = await withDatabase((pool) => confirmAdmin(pool, email, googleSub));
  if (!isConfirmed) throw new Error(`${email} has no unconfirmed sign-in with id ${googleSub}.`);
  console.log(`Confirmed ${email}. They can sign in now.`);
}

async function runList(): Promise<void> {
  const admins = await withDatabase(listAdmins);
  console.log(admins.map(formatAdmin).join('\n') || 'There are no admins yet.');
}

export function createAdminCommands(): Command[] {
  const email = new Argument('<email>', 'the address of a Google account').argParser(parseEmail);
  return [
    new Command('add').description('add an admin').addArgument(email).action(runAdd),
    new Command('remove').description('remove an admin').addArgument(email).action(runRemove),
    new Command('list').description('list the admins').action(runList),
    new Command('confirm')
      .description('accept the first sign-in of an address that Google does not host')
      .addArgument(email)
      .argument('<google-id>', 'the id that `list` shows')
      .action(runConfirm),
  ];
}
