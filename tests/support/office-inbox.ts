import { fireEvent } from '@testing-library/react-native';
import type { User } from '../../src/domain/schemas/user';
import {
  type Account,
  createCompany,
  createSite,
  createUser,
} from './factories';
import { launchSignedInApp, openTab } from './flows';
import type { TestApp } from './test-app';

type InboxLabel = 'Times' | 'Absences' | 'Orders' | 'Reports';

/** Creates a company with one site, the office user Sabine Roth and the employee Elif Kaya. */
export async function createOfficeCompany(employeeFields: Partial<User> = {}) {
  const company = await createCompany();
  const [office, employee, site] = await Promise.all([
    createUser(company, { role: 'office', displayName: 'Sabine Roth' }),
    createUser(company, employeeFields),
    createSite(company),
  ]);
  return { company, office, employee, site };
}

export async function selectInbox(
  app: TestApp,
  label: InboxLabel,
): Promise<void> {
  fireEvent.press(
    await app.findByRole('radio', { name: new RegExp(`^${label}\\b`) }),
  );
}

export async function launchAtInbox(
  office: Account,
  label: InboxLabel,
): Promise<TestApp> {
  const app = await launchSignedInApp(office);
  await openTab(app, 'Office');
  await selectInbox(app, label);
  return app;
}
