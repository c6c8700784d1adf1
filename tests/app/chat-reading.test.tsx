import { fireEvent } from '@testing-library/react-native';
import { DAY_MS, MINUTE_MS } from '../../src/domain/time/units';
import {
  getMessagesQuery,
  MESSAGE_PAGE_SIZE,
} from '../../src/redux/chat/chat-queries';
import { getAppStore } from '../../src/redux/store';
import {
  createChat,
  createMessage,
  launchInThread,
  openThread,
  sendText,
  waitForMessages,
} from '../support/chat';
import { readDocuments, storeDocument } from '../support/database';
import { getInstantToday } from '../support/factories';
import {
  launchSignedInApp,
  openTab,
  pressButton,
  unlock,
} from '../support/flows';
import { spendTimeInBackground } from '../support/settings';
import { waitUntil } from '../support/wait-until';

/** The list is inverted, so its first element is at the bottom of the screen. */
function listTextsFromTop(app, pattern) {
  return app
    .getAllByText(pattern)
    .map(({ props }) => props.children)
    .reverse();
}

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
