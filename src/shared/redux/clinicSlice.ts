import type {Clinic, StaffMember} from '@chartwren/domain';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

interface ClinicState {
  /** Null only while no account is open. */
  clinic: Clinic | null;
  staffMembers: StaffMember[];
}

const initialState: ClinicState = {clinic: null, staffMembers: []};

export const clinicSlice = createSlice({
  name: 'clinic',
  initialState,
  reducers: {
    clinicLoaded: (_state, action: PayloadAction<ClinicState>) =>
      action.payload,
  },
});

export const {clinicLoaded} = clinicSlice.actions;
