import { startShift } from '../../src/redux/clock/clock-thunks';
import { createEmployeeWithShift, createUser } from '../support/factories';
import { SimulatedPhone } from '../support/faults/simulated-phone';
import { registerCleanup } from '../support/cleanup';

test("another user's sign-in during a send leaves the record waiting, not failed", async () => {
  const { company, account, shift } = await createEmployeeWithShift();
  const officeUser = await createUser(company, { role: 'office' });
  const phone = new SimulatedPhone();
  registerCleanup(() => phone.dispose());
  phone.device.location.isPermissionGranted = false;
  const { writeRecords } = phone.backend;
  phone.backend.writeRecords = async (...parameters) => {
    await phone.backend.signIn(officeUser.credentials);
    await writeRecords(...parameters);
  };
  await phone.openAs(account);

  phone.store.dispatch(startShift(shift));
  await phone.store.flushQueue();

  const { queue, session } = phone.store.getState();
  expect(queue.records).toMatchObject([{ failure: null }]);
  expect(session.isExpired).toBe(true);
});
