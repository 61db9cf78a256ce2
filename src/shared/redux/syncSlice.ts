import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {
  INITIAL_SYNC_STATE,
  type SyncState,
} from '../../services/sync/syncState';

export const syncSlice = createSlice({
  name: 'sync',
  initialState: INITIAL_SYNC_STATE,
  reducers: {
    syncStateChanged(state, action: PayloadAction<Partial<SyncState>>) {
      Object.assign(state, action.payload);
    },
  },
});

export const {syncStateChanged} = syncSlice.actions;
