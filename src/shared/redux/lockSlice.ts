import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

/** Every status except `unlocked` hides the clinic's data. */
export type LockStatus =
  | 'unlocked'
  | 'locked'
  | 'authentication_failed'
  | 'passcode_required';

export const lockSlice = createSlice({
  name: 'lock',
  initialState: {status: 'locked' as LockStatus},
  reducers: {
    lockStatusChanged(state, action: PayloadAction<LockStatus>) {
      state.status = action.payload;
    },
  },
});

export const {lockStatusChanged} = lockSlice.actions;
