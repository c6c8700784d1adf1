import { AppState } from 'react-native';
import { createPhoneLifecycle } from './phone-lifecycle';

function recordTransitions(initialState, appStates) {
  AppState.currentState = initialState;
  const transitions = [];
  createPhoneLifecycle().onChange(state => transitions.push(state));
  const [, emit] = AppState.addEventListener.mock.lastCall;
  appStates.forEach(emit);
  return transitions;
}

it('reports nothing for a system prompt on iOS', () => {
  expect(recordTransitions('active', ['inactive', 'active'])).toEqual([]);
});

it('reports leaving and returning once each', () => {
  const appStates = ['inactive', 'background', 'inactive', 'active'];

  expect(recordTransitions('active', appStates)).toEqual([
    'background',
    'foreground',
  ]);
});

it('reports the foreground after a launch in the background', () => {
  expect(recordTransitions('background', ['active'])).toEqual(['foreground']);
});
