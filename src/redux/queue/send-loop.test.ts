import { createSendLoop, getRetryDelayMs } from './send-loop';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createFailingLoop() {
  const sendNext = jest.fn().mockRejectedValue(new Error('offline'));
  const loop = createSendLoop(sendNext, () => {});
  loop.setRetryEnabled(true);
  return { loop, sendNext };
}

test('the first retry waits at least one second', () => {
  expect(getRetryDelayMs(1, 0)).toBe(1000);
});

test('no retry waits longer than 60 seconds', () => {
  expect(getRetryDelayMs(5000, 1)).toBe(60_000);
});

test('a failing send is still retried after a day', async () => {
  const { loop, sendNext } = createFailingLoop();
  await loop.flush();
  await jest.advanceTimersByTimeAsync(24 * 3_600_000);
  sendNext.mockClear();

  await jest.advanceTimersByTimeAsync(60_000);

  expect(sendNext).toHaveBeenCalled();
});

test('flush skips the back-off', async () => {
  const { loop, sendNext } = createFailingLoop();
  await loop.flush();

  await loop.flush();

  expect(sendNext).toHaveBeenCalledTimes(2);
});

test('flush starts no second send while one is in flight', async () => {
  const sendNext = jest.fn(() => new Promise<boolean>(() => {}));
  const loop = createSendLoop(sendNext, () => {});
  void loop.flush();
  await jest.advanceTimersByTimeAsync(0);

  void loop.flush();
  await jest.advanceTimersByTimeAsync(0);

  expect(sendNext).toHaveBeenCalledTimes(1);
});
