import { fireEvent, waitFor } from '@testing-library/react-native';
import * as checklistModule from '../../src/screens/site/Checklist';
import * as progressCardModule from '../../src/screens/site/ProgressCard';
import * as roomRowModule from '../../src/screens/site/RoomRow';
import * as taskRowModule from '../../src/screens/site/TaskRow';
import { startFirstShift, waitForEmptyQueue } from '../support/clock-flows';
import { readDocuments, updateDocument } from '../support/database';
import { pressButton } from '../support/flows';
import { KITCHEN, launchAtSiteDetail, pressTask } from '../support/site-flows';

afterEach(() => jest.restoreAllMocks());

test('a tick can be undone', async () => {
  const { app, account } = await launchAtSiteDetail();
  await pressTask(app, 'Descale the sink');
  await app.findByText('1 of 2 tasks');
  await waitForEmptyQueue(app);

  await pressTask(app, 'Descale the sink');

  expect(await app.findByText('0 of 2 tasks')).toBeOnTheScreen();
  await waitForEmptyQueue(app);
  expect(
    await readDocuments('taskChecks', { userId: account.id }),
  ).toMatchObject([{ doneAt: null }]);
});

test('a finished room folds away, and a tap opens it again', async () => {
  const { app } = await launchAtSiteDetail();

  await pressTask(app, 'Descale the sink');
  await pressTask(app, /Wipe the fridge/);

  await app.findByRole('button', { name: 'Kitchen, Done', expanded: false });
  expect(app.queryAllByRole('checkbox').length).toBe(0);

  await pressButton(app, 'Kitchen, Done');

  expect(await app.findAllByRole('checkbox', { checked: true })).toHaveLength(
    2,
  );
});

test('a folded room opens when the office adds a task to it', async () => {
  const { app, site } = await launchAtSiteDetail();
  await pressTask(app, 'Descale the sink');
  await pressTask(app, /Wipe the fridge/);
  await app.findByRole('button', { name: 'Kitchen, Done', expanded: false });
  const newTask = {
    id: 'oven',
    title: 'Clean the oven',
    isSpecialRequest: false,
    weekdays: [],
  };

  await updateDocument('sites', site.id, {
    rooms: [{ ...KITCHEN, tasks: [...KITCHEN.tasks, newTask] }],
  });

  expect(
    await app.findByRole('checkbox', { name: 'Clean the oven' }),
  ).not.toBeChecked();
});

test('a tick on a full disk is reported and not shown as done', async () => {
  const { app } = await launchAtSiteDetail();
  app.device.storage.isDiskFull = true;

  await pressTask(app, 'Descale the sink');

  expect(
    await app.findByText(/^Not saved: the storage is full/),
  ).toBeOnTheScreen();
  expect(
    app.getByRole('checkbox', { name: 'Descale the sink' }),
  ).not.toBeChecked();
});

test('Site detail shows the important note', async () => {
  const { app } = await launchAtSiteDetail({
    importantNote: 'The key is at the reception.',
  });

  expect(app.getByText('The key is at the reception.')).toBeOnTheScreen();
});

test('Site detail offers Break and End after Start', async () => {
  const { app } = await launchAtSiteDetail();

  await startFirstShift(app);

  expect(await app.findByRole('button', { name: 'Break' })).toBeOnTheScreen();
  expect(app.getByRole('button', { name: 'End' })).toBeOnTheScreen();
});

test('a shift that is cancelled while it is open can no longer be started', async () => {
  const { app, shift } = await launchAtSiteDetail();

  await updateDocument('shifts', shift.id, { status: 'cancelled' });

  await app.findByText('Cancelled');
  expect(app.queryAllByRole('button', { name: 'Start' }).length).toBe(0);
});

test('a shift that is given to someone else while it is open says so', async () => {
  const { app, shift } = await launchAtSiteDetail();

  await updateDocument('shifts', shift.id, { userId: 'colleague' });

  expect(
    await app.findByText('This shift is no longer in your plan'),
  ).toBeOnTheScreen();
});

test('a site without tasks for the day says so', async () => {
  const { app } = await launchAtSiteDetail({ rooms: [] });

  expect(await app.findByText('No tasks for this day')).toBeOnTheScreen();
});

describe('a site of 200 rooms and 2,000 tasks', () => {
  const MAX_MOUNTED_TASK_COUNT = 50;
  const rooms = Array.from({ length: 200 }, (_room, roomIndex) => ({
    id: `room-${roomIndex}`,
    name: `Room ${roomIndex}`,
    sort: roomIndex,
    tasks: Array.from({ length: 10 }, (_task, taskIndex) => ({
      id: `task-${roomIndex}-${taskIndex}`,
      title: `Task ${roomIndex}.${taskIndex}`,
      isSpecialRequest: false,
      weekdays: [],
    })),
  }));

  test('mounts only the rows near the scroll position', async () => {
    const { app } = await launchAtSiteDetail({ rooms });
    await app.findByText('Task 0.0');
    expect(app.getAllByRole('checkbox').length).toBeLessThan(
      MAX_MOUNTED_TASK_COUNT,
    );

    await waitFor(() => {
      fireEvent.scroll(app.getByTestId('checklist'), {
        nativeEvent: {
          contentOffset: { x: 0, y: 100_000 },
          contentSize: { width: 400, height: 220_000 },
          layoutMeasurement: { width: 400, height: 900 },
        },
      });
      expect(app.queryAllByText(/^Task \d{2,3}\.\d$/).length).toBeGreaterThan(
        0,
      );
    });

    expect(app.getAllByRole('checkbox').length).toBeLessThan(
      MAX_MOUNTED_TASK_COUNT,
    );
  });

  test('renders only the ticked row and the progress, also when the server confirms the tick', async () => {
    const renderList = jest.spyOn(checklistModule, 'Checklist');
    const renderProgress = jest.spyOn(progressCardModule, 'ProgressCard');
    const renderRoom = jest.spyOn(roomRowModule, 'RoomRow');
    const renderTask = jest.spyOn(taskRowModule, 'TaskRow');
    const { app } = await launchAtSiteDetail({ rooms });
    // The round trip of a first tick lets the list finish its initial layout.
    await pressTask(app, 'Task 0.0');
    await waitForEmptyQueue(app);
    jest.clearAllMocks();

    await pressTask(app, 'Task 0.1');
    await app.findByText('2 of 2000 tasks');
    await waitForEmptyQueue(app);

    expect(renderTask.mock.calls.map(([{ task }]) => task.title)).toEqual([
      'Task 0.1',
    ]);
    expect(renderRoom.mock.calls.map(([{ room }]) => room.name)).toEqual([
      'Room 0',
    ]);
    expect(renderProgress).toHaveBeenCalledTimes(1);
    expect(renderList).not.toHaveBeenCalled();
  });
});
