import { Command } from 'commander';
import { createAdminCommands } from './admin-commands';
import { createExportCommand } from './export-command';
import { createImportCommand } from './import-command';

const program = new Command('admin').description('Manage the Descant library at DATABASE_URL');
for (const command of [...createAdminCommands(), createImportCommand(), createExportCommand()]) {
  program.addCommand(command);
}

await program.parseAsync().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
