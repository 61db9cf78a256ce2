import {
  combineSlices,
  configureStore,
  createAction,
  type Store,
  type UnknownAction,
} from '@reduxjs/toolkit';
import {clinicSlice} from './clinicSlice';
import {lockSlice} from './lockSlice';
import {preferencesSlice} from './preferencesSlice';
import {sessionSlice} from './sessionSlice';
import {syncSlice} from './syncSlice';
import {timelineSlice} from './timelineSlice';

const combinedReducer = combineSlices(
  sessionSlice,
  lockSlice,
  preferencesSlice,
  clinicSlice,
  syncSlice,
  timelineSlice,
);

export type RootState = ReturnType<typeof combinedReducer>;
export type AppStore = Store<RootState>;

/** Resets every slice except those that belong to the phone. */
export const accountClosed = createAction('account/closed');

function reduceRootState(
  state: RootState | undefined,
  action: UnknownAction,
): RootState {
  if (state && accountClosed.match(action)) {
    const {session, lock, preferences} = state;
    return combinedReducer({session, lock, preferences}, action);
  }
  return combinedReducer(state, action);
}

export function createAppStore(): AppStore {
  return configureStore({
    reducer: reduceRootState,
    middleware: getDefaultMiddleware =>
      // Immer freezes the state, so the development checks need not traverse it.
      getDefaultMiddleware({
        immutableCheck: false,
        serializableCheck: {ignoreState: true},
      }),
  });
}
