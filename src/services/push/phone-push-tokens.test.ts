import { FakeLogger } from '../../../dev/fakes/fake-logger';
import { FakeStorage } from '../../../dev/fakes/fake-storage';
import { createFcmTokens } from './phone-push-tokens';

jest.mock('react-native-notifications', () => ({}));

const flushPromises = () => new Promise(setImmediate);

function createPhone() {
  const phone = { isOnline: true, tokenNumber: 1 };
  const storage = new FakeStorage();
  const nativeModule = {
    getToken: async () => `token-${phone.tokenNumber}`,
    async deleteToken() {
      if (!phone.isOnline) {
        throw new Error('SERVICE_NOT_AVAILABLE');
      }
      phone.tokenNumber += 1;
    },
  };
  const connectivity = {
    onChange(listener) {
      phone.reconnect = async () => {
        phone.isOnline = true;
        listener(true);
        await flushPromises();
      };
    },
  };
  phone.launch = () =>
    createFcmTokens(nativeModule, {
      storage,
      connectivity,
      logger: new FakeLogger(),
    });
  return phone;
}

async function deleteTokenOffline(phone) {
  const tokens = phone.launch();
  phone.isOnline = false;
  await tokens.deleteToken();
  await flushPromises();
  return tokens;
}

it('prefixes the token with its channel', async () => {
  expect(await createPhone().launch().requestToken()).toBe('fcm:token-1');
});

it('completes an offline deletion on reconnect after a restart', async () => {
  const phone = createPhone();
  await deleteTokenOffline(phone);

  phone.launch();
  await phone.reconnect();

  expect(phone.tokenNumber).toBe(2);
});

it('never gives the next user a token whose deletion is pending', async () => {
  const phone = createPhone();
  const tokens = await deleteTokenOffline(phone);
  phone.isOnline = true;

  expect(await tokens.requestToken()).toBe('fcm:token-2');
});

it("keeps the next user's token on reconnect", async () => {
  const phone = createPhone();
  const tokens = await deleteTokenOffline(phone);
  phone.isOnline = true;
  await tokens.requestToken();

  await phone.reconnect();

  expect(phone.tokenNumber).toBe(2);
});
