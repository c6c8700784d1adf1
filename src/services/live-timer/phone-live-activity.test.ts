import { readFileSync } from 'node:fs';
import { AppState } from 'react-native';
import { HOUR_MS } from '../../domain/time/units';
import { createLiveActivity } from './phone-live-activity';

const content = {
  entryId: 'entry',
  isOnBreak: false,
  timerOrigin: 1_800_000_000_000,
  workedMs: 0,
  labels: { title: 'Working', status: 'since 05:58' },
};

function createSubject(existingActivities = []) {
  const activities = new Map(
    existingActivities.map(overrides => [
      'existing',
      {
        id: 'existing',
        entryId: 'entry',
        startedAt: Date.now(),
        isActive: true,
        ...overrides,
      },
    ]),
  );
  const nativeModule = {
    isEnabled: () => true,
    listActivities: async () => [...activities.values()],
    startActivity: async (entryId, stateJson) => {
      activities.set('new', { entryId, state: JSON.parse(stateJson) });
    },
    updateActivity: async (id, stateJson) => {
      activities.get(id).state = JSON.parse(stateJson);
    },
    endActivity: async id => activities.delete(id),
  };
  return { activities, nativeModule, timer: createLiveActivity(nativeModule) };
}

beforeEach(() => {
  AppState.currentState = 'active';
});

it('starts an activity with the fields that the Swift state declares', async () => {
  const { activities, timer } = createSubject();
  const source = readFileSync('ios/Shared/WorkTimerAttributes.swift', 'utf8');
  const [, stateSource] = /struct ContentState[^{]*\{([^}]*)\}/.exec(source);

  await timer.show(content);

  expect(Object.keys(activities.get('new').state)).toEqual(
    [...stateSource.matchAll(/let (\w+):/g)].map(([, name]) => name),
  );
});

it('updates a recent activity in place', async () => {
  const { activities, timer } = createSubject([{}]);

  await timer.show({ ...content, isOnBreak: true });

  expect([...activities.values()]).toMatchObject([
    { id: 'existing', state: { isOnBreak: true } },
  ]);
});

it.each([
  ['is two hours old', { startedAt: Date.now() - 2 * HOUR_MS }],
  ['iOS has ended', { isActive: false }],
  ['belongs to another entry', { entryId: 'other' }],
])('replaces an activity that %s', async (_description, overrides) => {
  const { activities, timer } = createSubject([overrides]);

  await timer.show(content);

  expect([...activities.keys()]).toEqual(['new']);
});

it('only updates an old activity in the background', async () => {
  AppState.currentState = 'background';
  const { activities, timer } = createSubject([{ startedAt: 0 }]);

  await timer.show(content);

  expect([...activities.values()]).toMatchObject([
    { id: 'existing', state: { title: 'Working' } },
  ]);
});

it('keeps the old activity if iOS refuses a new one', async () => {
  const { activities, nativeModule, timer } = createSubject([{ startedAt: 0 }]);
  nativeModule.startActivity = () => Promise.reject(new Error('Limit reached'));

  await expect(timer.show(content)).rejects.toThrow('Limit reached');
  expect([...activities.keys()]).toEqual(['existing']);
});

it('starts nothing if Live Activities are switched off', async () => {
  const { activities, nativeModule, timer } = createSubject();
  nativeModule.isEnabled = () => false;

  await timer.show(content);

  expect(activities.size).toBe(0);
});

it('hides an activity from an earlier launch', async () => {
  const { activities, timer } = createSubject([{}]);

  await timer.hide();

  expect(activities.size).toBe(0);
});
