import { Command } from 'commander';

import manifest from '../../package.json' with { type: 'json' };
import { Problem, StartupError } from '../core/errors.ts';

// Each command loads on demand, so that `--help` and the small ones start at once.
const program = new Command('fitness-community')
  .description('The Fitness Challenge Community server')
  .version(manifest.version)
  .addHelpText(
    'afterAll',
    "\nSettings such as DATA_DIR, HOST and PORT come from the environment.\nThe package's docs/operations.md lists them all.",
  );

program
  .command('demo')
  .description('serve on loopback with sample content, in a data folder of its own')
  .action(async () => (await import('./demo.ts')).demo());

program
  .command('serve')
  .description('run the API, and the web app under /app/')
  .option('--memory', 'a stand-in that keeps everything in memory and forgets it on exit')
  .action(async (options: { memory?: boolean }) => (await import('./serve.ts')).serve(options));

const admin = program.command('admin').description('manage accounts; works while the server runs');

admin
  .command('grant <email>')
  .description('make an existing account an operator')
  .action(async (email: string) => (await import('./adminGrant.ts')).adminGrant(email));

admin
  .command('reset-password <email>')
  .description('print a one-time code with which a member sets a new password')
  .action(async (email: string) => (await import('./adminResetPassword.ts')).adminResetPassword(email));

program
  .command('audit')
  .description('check every stored total against its records')
  .action(async () => (await import('./audit.ts')).printAudit());

program
  .command('backup <file>')
  .description('save the database and uploads as one new file; works while the server runs')
  .action(async (file: string) => (await import('./backup.ts')).backup(file));

program
  .command('restore <file>')
  .description('put a backup in place, with the server stopped and its key in the data folder')
  .action(async (file: string) => (await import('./restore.ts')).restoreBackup(file));

try {
  await program.parseAsync();
} catch (error) {
  const isSystemRefusal = error instanceof Error && 'syscall' in error;
  if (!(error instanceof StartupError || error instanceof Problem || isSystemRefusal)) throw error;
  program.error(error.message);
}
