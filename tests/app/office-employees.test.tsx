import { waitFor } from '@testing-library/react-native';
import { createUser } from '../support/factories';
import {
  fillField,
  launchSignedInApp,
  openTab,
  pressButton,
} from '../support/flows';
import { createOfficeCompany } from '../support/office-inbox';

describe('employees', () => {
  test('the search ignores case and accents', async () => {
    const { company, office } = await createOfficeCompany();
    await createUser(company, { displayName: 'Łukasz Wałęsa' });
    const app = await launchSignedInApp(office);
    await openTab(app, 'Office');
    await pressButton(app, 'Employees');
    await app.findByText('Elif Kaya');

    await fillField(app, 'Name or personnel number', 'WALESA');

    await waitFor(() => expect(app.queryAllByText('Elif Kaya').length).toBe(0));
    expect(app.getByText('Łukasz Wałęsa')).toBeOnTheScreen();
  });

  test('the search finds a deactivated employee', async () => {
    const { company, office } = await createOfficeCompany();
    await createUser(company, { displayName: 'Marek Nowak', isActive: false });
    const app = await launchSignedInApp(office);
    await openTab(app, 'Office');
    await pressButton(app, 'Employees');

    await fillField(app, 'Name or personnel number', 'nowak');

    expect(
      await app.findByRole('button', { name: 'Marek Nowak, Deactivated' }),
    ).toBeOnTheScreen();
  });

  test("an employee's page shows the contract", async () => {
    const { office } = await createOfficeCompany({
      weeklyContractMinutes: 1230,
      workWeekdays: [1, 3],
    });
    const app = await launchSignedInApp(office);
    await openTab(app, 'Office');
    await pressButton(app, 'Employees');

    await pressButton(app, 'Elif Kaya');

    expect(await app.findByText('20:30 h')).toBeOnTheScreen();
    expect(app.getByText('Mon, Wed')).toBeOnTheScreen();
  });
});
