import {AppState} from 'react-native';
import {appState} from './appState';

jest.mock('react-native', () => ({AppState: {}}));

it.each([
  ['active', 'active'],
  ['background', 'background'],
  ['unknown', 'inactive'],
])('reports the state %s as %s', (state, expectedStatus) => {
  AppState.currentState = state;

  expect(appState.getStatus()).toBe(expectedStatus);
});
