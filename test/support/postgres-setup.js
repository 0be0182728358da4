import { tsImport } from 'tsx/esm/api';

/** Jest's global set-up: stops the run with one message if PostgreSQL is unreachable. */
export default async function checkPostgres() {
  // Jest does not apply its module mapping to this file's imports, so tsx resolves them.
  const { runMaintenanceQuery } = await tsImport('../../dev/database.ts', import.meta.url);
  try {
    await runMaintenanceQuery('SELECT');
  } catch (error) {
    console.error(`\n${error.message}`);
    process.exit(1);
  }
}
