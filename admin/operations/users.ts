import { randomUUID } from 'node:crypto';
import {
  credentialDocumentSchema,
  getInternalEmail,
  hashPassword,
  normalizeSignInName,
} from '../../functions/src/auth/credentials';
import { getOfficeThreadId } from '../../src/domain/schemas/chat';
import type { Company } from '../../src/domain/schemas/company';
import type { User } from '../../src/domain/schemas/user';
import {
  type Account,
  getCredentialReference,
  readAccounts,
  synchronizeAuthUsers,
} from './accounts';
import {
  addChangeToBatch,
  type Change,
  isEffective,
  planChange,
  splitIntoChunks,
} from './changes';
import type { AdminContext } from './context';
import { assertNoIssues, type InputIssue } from './errors';
import { findDuplicateKeys, normalizePersonnelNumber } from './keys';
import { generatePassword } from './passwords';
import { readDocumentsByIds } from './read-documents';

/** Small, because hashing a password takes a noticeable time and progress is reported per batch. */
const USERS_PER_BATCH = 20;

/** The key is `username`. An omitted field keeps its stored value. */
export interface UserInput
  extends
    Pick<User, 'displayName'>,
    Partial<
      Pick<
        User,
        | 'role'
        | 'language'
        | 'personnelNumber'
        | 'federalState'
        | 'workWeekdays'
        | 'weeklyContractMinutes'
        | 'annualVacationDays'
      >
    > {
  username: string;
  /** Applies to a new user only. Default: a generated password. */
  password?: string;
}

export interface PlannedAccount extends Account {
  /** The password of a new user; `null` for a stored one. */
  password: string | null;
  userChange: Change<'users'>;
  threadChange: Change<'chatThreads'>;
}

function findAccount(
  accounts: Map<string, Account>,
  { username }: UserInput,
): Account | undefined {
  return accounts.get(normalizeSignInName(username));
}

/** An outdated spreadsheet must not give back a role that was taken away. */
function findRoleConflicts(
  accounts: Map<string, Account>,
  inputs: readonly UserInput[],
): InputIssue[] {
  return inputs.flatMap((input, inputIndex) => {
    const storedRole = findAccount(accounts, input)?.user.role;
    if (!storedRole || !input.role || input.role === storedRole) {
      return [];
    }
    const message = `User "${input.username}" has the role ${storedRole}, and an import changes no role. Correct the cell, or run set-role first.`;
    return [{ inputIndex, field: 'role', message }];
  });
}

/** Payslips are matched by personnel number, so it must be unique among all users, stored ones included. */
function findPersonnelNumberConflicts(
  accounts: Map<string, Account>,
  inputs: readonly UserInput[],
): InputIssue[] {
  const renumberedAccounts = new Set(
    inputs
      .filter(input => input.personnelNumber !== undefined)
      .map(input => findAccount(accounts, input)),
  );
  const usernamesByNumber = new Map<string, string>();
  for (const account of accounts.values()) {
    const { personnelNumber } = account.user;
    if (personnelNumber && !renumberedAccounts.has(account)) {
      usernamesByNumber.set(
        normalizePersonnelNumber(personnelNumber),
        account.username,
      );
    }
  }
  return inputs.flatMap(({ personnelNumber, username }, inputIndex) => {
    if (!personnelNumber) {
      return [];
    }
    const key = normalizePersonnelNumber(personnelNumber);
    const otherUsername = usernamesByNumber.get(key);
    if (otherUsername === undefined) {
      usernamesByNumber.set(key, username);
      return [];
    }
    const message = `User "${otherUsername}" has the personnel number ${personnelNumber} too.`;
    return [{ inputIndex, field: 'personnelNumber', message }];
  });
}

function planUser(
  company: Company,
  stored: User | undefined,
  input: UserInput,
): Change<'users'> {
  if (stored) {
    const hasLostZeros =
      input.personnelNumber === stored.personnelNumber?.replace(/^0+/, '');
    return planChange('users', stored, {
      ...input,
      // After the first sign-in the language is the user's own setting.
      language: undefined,
      // Saving a CSV file in Excel drops leading zeros.
      personnelNumber: hasLostZeros ? undefined : input.personnelNumber,
    });
  }
  return planChange('users', undefined, {
    ...input,
    id: randomUUID(),
    companyId: company.id,
    role: input.role ?? 'employee',
    isActive: true,
  });
}

/** Reads only. The result holds the new passwords, so that they can be saved before any account has one. */
export async function planUsers(
  context: AdminContext,
  company: Company,
  inputs: readonly UserInput[],
): Promise<PlannedAccount[]> {
  const accounts = await readAccounts(context, company);
  assertNoIssues([
    ...findDuplicateKeys(
      inputs.map(({ username }) => normalizeSignInName(username)),
      'username',
      'An earlier row has the same username. Letter case is ignored.',
    ),
    ...findRoleConflicts(accounts, inputs),
    ...findPersonnelNumberConflicts(accounts, inputs),
  ]);
  const storedThreads = await readDocumentsByIds(
    context,
    'chatThreads',
    inputs.flatMap(input => {
      const account = findAccount(accounts, input);
      return account ? [getOfficeThreadId(account.user.id)] : [];
    }),
  );
  return inputs.map(input => {
    const stored = findAccount(accounts, input);
    const userChange = planUser(company, stored?.user, input);
    const user = userChange.document;
    const threadId = getOfficeThreadId(user.id);
    return {
      username: stored?.username ?? input.username.trim(),
      user,
      password: stored ? null : (input.password ?? generatePassword()),
      userChange,
      threadChange: planChange('chatThreads', storedThreads.get(threadId), {
        id: threadId,
        companyId: company.id,
        kind: 'office',
        title: user.displayName,
        memberIds: [user.id],
      }),
    };
  });
}

/** A user's credentials, document and office thread are in one batch, so none exists without the others. */
async function writeAccountBatch(
  context: AdminContext,
  company: Company,
  accounts: readonly PlannedAccount[],
): Promise<void> {
  const batch = context.firestore.batch();
  await Promise.all(
    accounts.map(async ({ username, user, password, ...changes }) => {
      addChangeToBatch(context, batch, changes.userChange);
      addChangeToBatch(context, batch, changes.threadChange);
      if (password !== null) {
        batch.create(
          getCredentialReference(context, company, username),
          credentialDocumentSchema.parse({
            companyId: company.id,
            userId: user.id,
            username,
            email: getInternalEmail(user.id),
            passwordHash: await hashPassword(password),
          }),
        );
      }
    }),
  );
  await batch.commit();
}

export async function writeUsers(
  context: AdminContext,
  company: Company,
  accounts: readonly PlannedAccount[],
): Promise<void> {
  let completedCount = 0;
  for (const chunk of splitIntoChunks(accounts, USERS_PER_BATCH)) {
    const changedAccounts = chunk.filter(({ userChange, threadChange }) =>
      [userChange, threadChange].some(isEffective),
    );
    if (changedAccounts.length > 0) {
      await writeAccountBatch(context, company, changedAccounts);
    }
    await synchronizeAuthUsers(
      context,
      chunk.map(({ user }) => user),
    );
    completedCount += chunk.length;
    context.onProgress?.(completedCount, accounts.length);
  }
}

/** Returns one account per input. */
export async function upsertUsers(
  context: AdminContext,
  company: Company,
  inputs: readonly UserInput[],
): Promise<PlannedAccount[]> {
  const accounts = await planUsers(context, company, inputs);
  await writeUsers(context, company, accounts);
  return accounts;
}
