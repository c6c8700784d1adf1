import { countDoneTasks, listChecklistRooms, listTasks } from './checklist';

const MONDAY = '2027-02-15';

function buildTask(id, fields = {}) {
  return { id, title: id, isSpecialRequest: false, weekdays: [], ...fields };
}

function buildRoom(id, sort, tasks) {
  return { id, name: id, sort, tasks };
}

function listTaskIds(tasks, date) {
  const rooms = listChecklistRooms(
    { rooms: [buildRoom('room', 1, tasks)] },
    date,
  );
  return listTasks(rooms).map(task => task.id);
}

test('a task is due on its weekdays, or on every day if it has none', () => {
  const tasks = [
    buildTask('daily'),
    buildTask('monday', { weekdays: [1] }),
    buildTask('sunday', { weekdays: [7] }),
  ];

  expect(listTaskIds(tasks, MONDAY)).toEqual(['daily', 'monday']);
  expect(listTaskIds(tasks, '2027-02-21')).toEqual(['daily', 'sunday']);
});

test('special requests come first, and the other tasks keep their order', () => {
  const tasks = [
    buildTask('b'),
    buildTask('a'),
    buildTask('special', { isSpecialRequest: true }),
  ];

  expect(listTaskIds(tasks, MONDAY)).toEqual(['special', 'b', 'a']);
});

test('rooms are ordered by sort', () => {
  const rooms = [
    buildRoom('second', 10, [buildTask('a')]),
    buildRoom('first', 2, [buildTask('b')]),
  ];

  expect(listChecklistRooms({ rooms }, MONDAY).map(room => room.id)).toEqual([
    'first',
    'second',
  ]);
});

test('a room without a due task is left out', () => {
  const rooms = [
    buildRoom('room', 1, [buildTask('tuesday', { weekdays: [2] })]),
  ];

  expect(listChecklistRooms({ rooms }, MONDAY)).toEqual([]);
});

test('the check of a removed task is not counted', () => {
  expect(
    countDoneTasks([buildTask('a'), buildTask('b')], new Set(['a', 'removed'])),
  ).toBe(1);
});
