import type {AccountIdentity} from '@chartwren/domain';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {StartupFailure} from '../../services/account/StartupError';

type SignOutNotice = 'expired' | 'revoked';

export type SessionState =
  | {status: 'loading'}
  | {status: 'signed_out'; notice?: SignOutNotice; email?: string}
  | {status: 'no_access'; identity: AccountIdentity}
  | {status: 'ready'; identity: AccountIdentity}
  | {status: 'failed'; failure: StartupFailure};

export const sessionSlice = createSlice({
  name: 'session',
  initialState: {status: 'loading'} as SessionState,
  reducers: {
    sessionChanged: (_state, action: PayloadAction<SessionState>) =>
      action.payload,
  },
});

export const {sessionChanged} = sessionSlice.actions;
