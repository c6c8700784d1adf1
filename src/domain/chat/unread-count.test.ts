import { countUnreadMessages } from './unread-count';

const thread = { messageCounts: { elif: 7, sabine: 3, marek: 2 } };

it("counts every other sender's message as unread without a receipt", () => {
  expect(countUnreadMessages(thread, 'elif', undefined)).toBe(5);
});

it('subtracts the messages that the receipt covers', () => {
  expect(countUnreadMessages(thread, 'elif', { readMessageCount: 4 })).toBe(1);
});

it('returns 0 if the receipt is ahead of the thread', () => {
  expect(countUnreadMessages(thread, 'elif', { readMessageCount: 6 })).toBe(0);
});
