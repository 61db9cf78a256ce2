import {AppState} from 'react-native';
import type {AppStateAdapter, AppStateStatus} from '../interfaces';

/** iOS also reports `unknown` during launch. */
function toAppStateStatus(state: string): AppStateStatus {
  return state === 'active' || state === 'background' ? state : 'inactive';
}

export const appState: AppStateAdapter = {
  getStatus: () => toAppStateStatus(AppState.currentState),
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', state =>
      listener(toAppStateStatus(state)),
    );
    return () => subscription.remove();
  },
};
