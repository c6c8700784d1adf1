import { fireEvent } from '@testing-library/react-native';
import { DAY_MS, MINUTE_MS } from '../../src/domain/time/units';
import {
  getMessagesQuery,
  MESSAGE_PAGE_SIZE,
} from '../../src/redux/chat/chat-queries';
import { getAppStore } from '../../src/redux/store';
import {
  createMessage,
  createOfficeThread,
  openThread,
  readMessages,
  sendText,
} from '../support/chat';
import {
  readDocuments,
  storeDocument,
  updateDocument,
} from '../support/database';
import {
  createCompany,
  createUser,
  getInstantToday,
} from '../support/factories';
import {
  fillField,
  launchSignedInApp,
  openTab,
  pressButton,
  unlock,
} from '../support/flows';
import { spendTimeInBackground } from '../support/settings';
import { restartApp } from '../support/test-app';
import { waitUntil } from '../support/wait-until';

async function createChat() {
  const company = await createCompany();
  const [employee, dispatcher] = await Promise.all([
    createUser(company),
    createUser(company, { role: 'office', displayName: 'Sabine Roth' }),
  ]);
  return {
    company,
    employee,
    dispatcher,
    thread: await createOfficeThread(employee),
  };
}

async function launchInThread() {
  const chat = await createChat();
  const app = await launchSignedInApp(chat.employee);
  await openThread(app, 'Office');
  return { ...chat, app };
}

/** The list is inverted, so its first element is at the bottom of the screen. */
function listTextsFromTop(app, pattern) {
  return app
    .getAllByText(pattern)
    .map(({ props }) => props.children)
    .reverse();
}

async function waitForMessages(thread, expectedMessages) {
  await waitUntil(async () =>
    expect(await readMessages(thread)).toMatchObject(expectedMessages),
  );
}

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

describe('unread counts', () => {
  it('shows them per thread and on the tab until the thread is opened', async () => {
    const { company, employee, dispatcher, thread } = await createChat();
    const team = await storeDocument('chatThreads', {
      companyId: company.id,
      kind: 'team',
      title: 'Team North',
      memberIds: [employee.id, dispatcher.id],
    });
    await createMessage(thread, employee, { text: 'Question' });
    await createMessage(thread, dispatcher, { text: 'First answer' });
    await createMessage(thread, dispatcher, { text: 'Second answer' });
    await createMessage(team, dispatcher, { text: 'New jackets' });
    const app = await launchSignedInApp(employee);
    await app.findByRole('tab', { name: /^Chat\D+3\b/ });
    await openTab(app, 'Chat');

    await pressButton(app, /^Office, Unread: 2, Sabine Roth: Second answer/);
    await waitUntil(async () =>
      expect(
        await readDocuments('readReceipts', { userId: employee.id }),
      ).toMatchObject([{ targetId: thread.id, readMessageCount: 2 }]),
    );
    await pressButton(app, 'Back');

    await app.findByRole('tab', { name: /^Chat\D+1\b/ });
    expect(
      app.getByRole('button', { name: /^Team North, Unread: 1/ }),
    ).toBeOnTheScreen();
  });

  it("shows the office the unread messages of an employee's thread", async () => {
    const { employee, dispatcher, thread } = await createChat();
    await createMessage(thread, employee, { text: 'I am ill' });
    const app = await launchSignedInApp(dispatcher);

    await openTab(app, 'Chat');

    expect(
      await app.findByRole('button', {
        name: /^Elif Kaya, Unread: 1, I am ill/,
      }),
    ).toBeOnTheScreen();
  });

  it('marks a message that arrives under the lock as read only after unlock', async () => {
    const { app, employee, dispatcher, thread } = await launchInThread();
    const getState = () => getAppStore(app.services).getState();
    spendTimeInBackground(app, 5 * MINUTE_MS);
    await app.findByText('Enter your PIN');

    await createMessage(thread, dispatcher, { text: 'Call me' });
    await app.findByText('Sabine Roth: Call me', {
      includeHiddenElements: true,
    });
    await app.findByText('Call me', { includeHiddenElements: true });
    expect(getState().queue.records).toEqual([]);
    expect(
      await readDocuments('readReceipts', { userId: employee.id }),
    ).toEqual([]);
    await unlock(app);

    await waitUntil(async () =>
      expect(
        await readDocuments('readReceipts', { userId: employee.id }),
      ).toHaveLength(1),
    );
  });
});

describe('the timeline', () => {
  it("orders messages by the server's clock, whatever the senders' clocks say", async () => {
    const { employee, dispatcher, thread } = await createChat();
    const tomorrow = Date.now() + DAY_MS;
    await createMessage(thread, dispatcher, {
      text: 'Note 1',
      sentAt: tomorrow,
      recordedAt: tomorrow,
    });
    const app = await launchSignedInApp(employee, { now: Date.now() - DAY_MS });
    await openThread(app, 'Office');

    await sendText(app, 'Note 2');
    await app.findByLabelText(/^Sent, /);
    await createMessage(thread, dispatcher, {
      text: 'Note 3',
      sentAt: 0,
      recordedAt: 0,
    });

    await app.findByText('Note 3');
    expect(listTextsFromTop(app, /^Note \d$/)).toEqual([
      'Note 1',
      'Note 2',
      'Note 3',
    ]);
  });

  it('moves an own message up if a whole page arrived after it while the thread was closed', async () => {
    const { app, dispatcher, thread } = await launchInThread();
    app.device.goOffline();
    await sendText(app, 'Note 0');
    await pressButton(app, 'Back');
    await app.findByText('You: Note 0');
    app.device.goOnline();
    await waitForMessages(thread, [{ text: 'Note 0' }]);
    for (let index = 1; index <= MESSAGE_PAGE_SIZE; index++) {
      await createMessage(thread, dispatcher, { text: `Note ${index}` });
    }

    await openThread(app, 'Office');

    await waitUntil(() =>
      expect(listTextsFromTop(app, /^Note \d+$/).at(-1)).toBe(
        `Note ${MESSAGE_PAGE_SIZE}`,
      ),
    );
  });

  it('separates the days', async () => {
    const { employee, dispatcher, thread } = await createChat();
    const noon = getInstantToday('12:00');
    for (const receivedAt of [noon - DAY_MS, noon - MINUTE_MS, noon]) {
      await createMessage(thread, dispatcher, { text: 'Hello', receivedAt });
    }
    const app = await launchSignedInApp(employee, { now: noon });

    await openThread(app, 'Office');

    await app.findByRole('heading', { name: 'Yesterday' });
    expect(listTextsFromTop(app, /^(Yesterday|Today)$/)).toEqual([
      'Yesterday',
      'Today',
    ]);
  });

  it('reads one page on opening, and older messages when the list reaches its end', async () => {
    const { company, employee, dispatcher, thread } = await createChat();
    const firstInstant = Date.now() - DAY_MS;
    await Promise.all(
      Array.from({ length: MESSAGE_PAGE_SIZE + 1 }, (_, index) =>
        createMessage(thread, dispatcher, {
          text: `Note ${index}`,
          receivedAt: firstInstant + index,
        }),
      ),
    );
    const app = await launchSignedInApp(employee);
    const subscribe = jest.spyOn(app.services.backend, 'subscribe');
    const listCachedTexts = () =>
      Object.values(
        getAppStore(app.services).getState().cache.documents.messages,
      ).map(({ text }) => text);

    await openThread(app, 'Office');
    await app.findByText(`Note ${MESSAGE_PAGE_SIZE}`);
    expect(
      subscribe.mock.calls
        .map(([query]) => query)
        .filter(({ collection }) => collection === 'messages'),
    ).toEqual([getMessagesQuery(company.id, thread.id, MESSAGE_PAGE_SIZE)]);
    expect(listCachedTexts()).not.toContain('Note 0');
    fireEvent(app.getByLabelText('Messages'), 'endReached');

    await waitUntil(() => expect(listCachedTexts()).toContain('Note 0'));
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

    await fillField(app, 'Search by name', 'yilmaz');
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
