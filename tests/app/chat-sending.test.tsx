import {
  createChat,
  createOfficeThread,
  launchInThread,
  openThread,
  sendText,
  waitForMessages,
} from '../support/chat';
import { updateDocument } from '../support/database';
import { createUser } from '../support/factories';
import {
  fillField,
  launchSignedInApp,
  openTab,
  pressButton,
  unlock,
} from '../support/flows';
import { restartApp } from '../support/test-app';
import { waitUntil } from '../support/wait-until';

describe('sending', () => {
  it("delivers an employee's message to the office, and the reply back", async () => {
    const { app, dispatcher } = await launchInThread();
    const officeApp = await launchSignedInApp(dispatcher);

    await sendText(app, 'The door is locked');
    await openThread(officeApp, 'Elif Kaya');
    await officeApp.findByText('The door is locked');
    await sendText(officeApp, 'I am on my way');

    await app.findByText('I am on my way');
    expect(app.getByLabelText(/^Sent, \d\d:\d\d$/)).toBeOnTheScreen();
  });

  it('keeps a message written offline across a restart, and sends it once', async () => {
    const { app, thread } = await launchInThread();
    app.device.goOffline();
    await sendText(app, 'No signal here');
    await app.findByText('Waiting for signal');

    const restartedApp = await restartApp(app);
    await unlock(restartedApp);
    restartedApp.device.goOnline();

    await waitForMessages(thread, [{ text: 'No signal here' }]);
  });

  it('sends a photo that the office can open', async () => {
    const { app, dispatcher } = await launchInThread();
    const officeApp = await launchSignedInApp(dispatcher);

    await pressButton(app, 'Add photo');
    await pressButton(app, 'Take photo');
    await app.findByRole('button', { name: 'Remove photo 1' });
    await pressButton(app, 'Send');
    await app.findByLabelText(/^Sent/);

    await openThread(officeApp, 'Elif Kaya');
    await officeApp.findByRole('button', { name: 'Photo' });
    await waitUntil(() =>
      expect(officeApp.device.files.getAllPaths()).toEqual([
        expect.stringMatching(/^media\/.*threads.*\.jpg$/),
      ]),
    );
  });

  it('keeps the text if the storage is full', async () => {
    const { app } = await launchInThread();
    app.device.storage.isDiskFull = true;

    await sendText(app, 'Still here');

    await app.findByText(/the storage is full/);
    expect(app.getByLabelText('Message')).toHaveDisplayValue('Still here');
  });

  it('asks before it discards a draft', async () => {
    const { app } = await launchInThread();
    await fillField(app, 'Message', 'Half a sentence');
    await app.findByRole('button', { name: 'Send', disabled: false });

    await pressButton(app, 'Back');

    expect(
      await app.findByRole('heading', { name: /^Discard/ }),
    ).toBeOnTheScreen();
  });
});

describe('a refused message', () => {
  async function launchWithRefusedMessage() {
    const chat = await launchInThread();
    chat.app.device.goOffline();
    await sendText(chat.app, 'Hello');
    // The rules compare `senderName` with the stored name.
    await updateDocument('users', chat.employee.id, {
      displayName: 'Elif Demir',
    });
    chat.app.device.goOnline();
    await chat.app.findByText('Not sent');
    return chat;
  }

  it('can be sent again', async () => {
    const { app, employee, thread } = await launchWithRefusedMessage();
    await updateDocument('users', employee.id, { displayName: 'Elif Kaya' });

    await pressButton(app, 'Try again');

    await waitForMessages(thread, [{ text: 'Hello' }]);
  });

  it('can be deleted', async () => {
    const { app } = await launchWithRefusedMessage();

    await pressButton(app, 'Delete message');
    await pressButton(app, 'Delete');

    expect(await app.findByText('No messages yet')).toBeOnTheScreen();
  });
});

describe('bad input', () => {
  it('does not send a blank message', async () => {
    const { app } = await launchInThread();
    await fillField(app, 'Message', 'a');
    await app.findByRole('button', { name: 'Send', disabled: false });

    await fillField(app, 'Message', ' \n ');

    expect(
      await app.findByRole('button', { name: 'Send', disabled: true }),
    ).toBeOnTheScreen();
  });

  it('refuses 4,001 characters with the limit named, and accepts 4,000', async () => {
    const { app, thread } = await launchInThread();

    await fillField(app, 'Message', 'ä'.repeat(4001));
    await app.findByText(/at most 4,000 characters/);
    expect(app.getByRole('button', { name: 'Send' })).toBeDisabled();
    await sendText(app, 'ä'.repeat(4000));

    await waitForMessages(thread, [{ text: 'ä'.repeat(4000) }]);
  });

  it('shows markup as text, in the thread and in the preview', async () => {
    const { app } = await launchInThread();
    const markup = '<b>A & B</b> **x** {{count}} $t(chat.photo)';

    await sendText(app, markup);
    await app.findByText(markup);
    await pressButton(app, 'Back');

    expect(await app.findByText(`You: ${markup}`)).toBeOnTheScreen();
  });
});

describe('a new chat', () => {
  it('lets the office find an employee and write first', async () => {
    const { company, dispatcher } = await createChat();
    const thread = await createOfficeThread(
      await createUser(company, { displayName: 'Ayşe Yılmaz' }),
    );
    const app = await launchSignedInApp(dispatcher);
    await openTab(app, 'Chat');
    await pressButton(app, 'New chat');
    await app.findByRole('button', { name: 'Elif Kaya' });

    await fillField(app, 'Name or personnel number', 'yilmaz');
    await waitUntil(
      () => app.queryByRole('button', { name: 'Elif Kaya' }) === null,
    );
    await pressButton(app, 'Ayşe Yılmaz');
    await sendText(app, 'Welcome');

    await waitForMessages(thread, [
      { senderId: dispatcher.id, text: 'Welcome' },
    ]);
  });

  it('is not offered to an employee', async () => {
    const app = await launchSignedInApp((await createChat()).employee);

    await openTab(app, 'Chat');

    await app.findByRole('button', { name: 'Office, No messages yet' });
    expect(app.queryByRole('button', { name: 'New chat' })).toBeNull();
  });
});
