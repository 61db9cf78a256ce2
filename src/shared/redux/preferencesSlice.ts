import {
  DEFAULT_LANGUAGE,
  type GlucoseUnit,
  type Language,
} from '@chartwren/domain';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export const LOCK_TIMEOUT_CHOICES_MINUTES = [1, 2, 5, 10, 15] as const;

export interface Preferences {
  language: Language;
  glucoseUnit: GlucoseUnit;
  lockTimeoutMinutes: number;
}

export const DEFAULT_PREFERENCES: Preferences = {
  language: DEFAULT_LANGUAGE,
  glucoseUnit: 'mmol/L',
  lockTimeoutMinutes: 5,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: DEFAULT_PREFERENCES,
  reducers: {
    preferencesChanged(state, action: PayloadAction<Preferences>) {
      Object.assign(state, action.payload);
    },
  },
});

export const {preferencesChanged} = preferencesSlice.actions;
