import { Command, Option } from 'commander';
import { addCancelShiftsCommand } from './commands/cancel-shifts-command';
import { addCompanyCommands } from './commands/company-commands';
import { addDocumentCommands } from './commands/document-commands';
import { addExportCommand } from './commands/export-command';
import { addImportCommands } from './commands/import-commands';
import { addTemplateCommand } from './commands/template-command';
import { addUserCommands } from './commands/user-commands';
import { AdminError } from './operations/errors';

function reportFailure(error: unknown): void {
  process.exitCode = 1;
  // An error with `syscall` comes from the file system and names its path.
  if (
    error instanceof AdminError ||
    (error instanceof Error && 'syscall' in error)
  ) {
    console.error(error.message);
    return;
  }
  console.error(error);
  console.error(
    'The command did not finish. Running it again is safe and completes it.',
  );
}

const program = new Command('npm run admin --')
  .description('Sets up a company in Glanzzeit and exports its hours.')
  .addOption(
    new Option('--project <id>', 'Firebase project').env('GCLOUD_PROJECT'),
  )
  .option(
    '--bucket <name>',
    'Cloud Storage bucket (default: <project>.firebasestorage.app)',
  )
  .option(
    '--bucket-directory <directory>',
    'directory for uploads with the emulators (default: .dev-data/bucket)',
  )
  .configureHelp({ showGlobalOptions: true });

addCompanyCommands(program);
addTemplateCommand(program);
addImportCommands(program);
addUserCommands(program);
addCancelShiftsCommand(program);
addDocumentCommands(program);
addExportCommand(program);

// npm runs a script in the project root, but relative paths are meant from where npm was called.
process.chdir(process.env.INIT_CWD ?? '.');
program.parseAsync().catch(reportFailure);
