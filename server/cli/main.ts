import { Command } from 'commander';
import { createAdminCommands } from './admin-commands';

const program = new Command('admin').description('Manage the Descant library at DATABASE_URL');
for (const command of createAdminCommands()) {
  program.addCommand(command);
}

await program.parseAsync().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
