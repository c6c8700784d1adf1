import { getBerlinInstant } from '../time/berlin-time';
import { buildTimeline } from './message-timeline';

const TODAY = '2027-01-13';

function buildMessage(senderId, date, timeOfDay) {
  return { senderId, sentAt: 0, receivedAt: getBerlinInstant(date, timeOfDay) };
}

it('separates days at midnight in Berlin', () => {
  const messages = [
    buildMessage('elif', '2027-01-12', '00:30'),
    buildMessage('elif', '2027-01-12', '00:00'),
    buildMessage('elif', '2027-01-11', '23:59'),
  ];

  expect(
    buildTimeline(messages, TODAY).map(item => item.separatorDate),
  ).toEqual([null, '2027-01-12', '2027-01-11']);
});

it('puts a waiting message under today, whenever it was written', () => {
  const [item] = buildTimeline([{ sentAt: 0, receivedAt: null }], TODAY);

  expect(item.separatorDate).toBe(TODAY);
});

it('marks the first of consecutive messages of one sender', () => {
  const messages = [
    buildMessage('marek', TODAY, '08:02'),
    buildMessage('marek', TODAY, '08:01'),
    buildMessage('elif', TODAY, '08:00'),
  ];

  expect(
    buildTimeline(messages, TODAY).map(item => item.isFirstOfSender),
  ).toEqual([false, true, true]);
});
