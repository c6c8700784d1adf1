import { readdirSync, statSync } from 'node:fs';
import { basename, join, parse } from 'node:path';
import { type Command, Option } from 'commander';
import type { Company } from '../../src/domain/schemas/company';
import { MAX_NAME_LENGTH } from '../../src/domain/schemas/primitives';
import {
  type DocumentCategory,
  documentCategorySchema,
} from '../../src/domain/schemas/published-document';
import { readMediaFile } from '../input-files';
import { matchFilesToAccounts } from '../match-documents';
import { readAccount, readAccounts } from '../operations/accounts';
import type { AdminContext } from '../operations/context';
import {
  type DocumentInput,
  listPublishedDocuments,
  planDocuments,
  withdrawDocuments,
  writeDocuments,
} from '../operations/documents';
import { AdminError } from '../operations/errors';
import { nameCell } from '../tables/cells';
import { printDryRunNotice, printSummary } from '../terminal';
import {
  addCompanyCommand,
  createDryRunOption,
  createOptionParser,
  type DryRunOptions,
  runForCompany,
} from './options';

/** Files that operating systems add to a directory. */
const SYSTEM_FILE_PATTERN = /^(\..*|thumbs\.db|desktop\.ini)$/i;

interface PublishOptions extends DryRunOptions {
  category: DocumentCategory;
  title?: string;
  pattern?: string;
}

interface WithdrawOptions extends DryRunOptions {
  category: DocumentCategory;
  title: string;
  username?: string;
}

function createCategoryOption(): Option {
  return new Option('--category <category>', 'kind of document')
    .choices(documentCategorySchema.options)
    .makeOptionMandatory();
}

function listFilePaths(path: string, category: DocumentCategory): string[] {
  if (!statSync(path, { throwIfNoEntry: false })?.isDirectory()) {
    return [path];
  }
  if (category === 'briefing') {
    // A directory of payslips with a mistaken category would go to everybody.
    throw new AdminError(
      `${path} is a directory. A briefing goes to all users, so name one file.`,
    );
  }
  const fileNames = readdirSync(path).filter(
    name => !SYSTEM_FILE_PATTERN.test(name),
  );
  if (fileNames.length === 0) {
    throw new AdminError(`${path}: The directory is empty.`);
  }
  return fileNames.sort().map(name => join(path, name));
}

async function readDocumentInputs(
  context: AdminContext,
  company: Company,
  path: string,
  { category, title, pattern }: PublishOptions,
): Promise<DocumentInput[]> {
  const filePaths = listFilePaths(path, category);
  const accountsByFileName =
    category === 'briefing'
      ? undefined
      : matchFilesToAccounts(
          filePaths.map(filePath => basename(filePath)),
          [...(await readAccounts(context, company)).values()],
          pattern,
        );
  return filePaths.map(filePath => {
    const { base, name } = parse(filePath);
    const file = readMediaFile(filePath, 'pdf');
    const account = accountsByFileName?.get(base);
    const addressee = account
      ? `${account.user.displayName} (${account.username})`
      : 'all users';
    console.log(`${base}: ${addressee}`);
    return {
      category,
      userId: account?.user.id ?? null,
      title: title ?? name.normalize('NFC').slice(0, MAX_NAME_LENGTH),
      file,
    };
  });
}

export function addDocumentCommands(program: Command): void {
  const parseTitle = createOptionParser(nameCell);

  addCompanyCommand(
    program,
    'publish-documents',
    'publish a briefing to all, or payslips or contracts by personnel number',
  )
    .argument(
      '<path>',
      'a PDF file; for payslips and contracts also a directory',
    )
    .addOption(createCategoryOption())
    .option(
      '--title <title>',
      'title in the app (default: the file name)',
      parseTitle,
    )
    .option(
      '--pattern <pattern>',
      'position of the personnel number in the file names, such as "Lohn_*_{number}"',
    )
    .addOption(createDryRunOption())
    .action((path: string, options: PublishOptions, command: Command) =>
      runForCompany(command, async (context, company) => {
        const inputs = await readDocumentInputs(
          context,
          company,
          path,
          options,
        );
        const plan = await planDocuments(context, company, inputs);
        if (!options.dryRun) {
          await writeDocuments(context, plan);
        }
        printSummary('Documents', plan.changes, options.dryRun);
      }),
    );

  addCompanyCommand(
    program,
    'withdraw-documents',
    'remove published documents from the app',
  )
    .addOption(createCategoryOption())
    .requiredOption('--title <title>', 'exact title in the app', parseTitle)
    .option('--username <username>', "only this user's documents")
    .addOption(createDryRunOption())
    .action(
      (
        { username, dryRun, category, title }: WithdrawOptions,
        command: Command,
      ) =>
        runForCompany(command, async (context, company) => {
          const account =
            username === undefined
              ? undefined
              : await readAccount(context, company, username);
          const documents = await listPublishedDocuments(context, company, {
            category,
            title,
            userId: account?.user.id,
          });
          if (documents.length === 0) {
            throw new AdminError(`No ${category} has the title "${title}".`);
          }
          if (dryRun) {
            console.log(`Documents to withdraw: ${documents.length}.`);
            printDryRunNotice();
            return;
          }
          await withdrawDocuments(context, documents);
          console.log(`Documents withdrawn: ${documents.length}.`);
        }),
    );
}
