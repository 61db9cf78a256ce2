import type {CalendarDate} from '@chartwren/domain';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {AppointmentWithPatient} from '../../services/database/repositories/AppointmentRepository';

interface TimelineState {
  /** Null until the Today screen mounts. */
  selectedDate: CalendarDate | null;
  /** The member whose appointments are shown, or null for everyone's. */
  filterStaffId: string | null;
  /** Every member's appointments on `selectedDate`, or null until they are read. */
  appointments: AppointmentWithPatient[] | null;
  hasLoadFailed: boolean;
}

export type LoadedTimeline = Omit<TimelineState, 'hasLoadFailed'>;

const initialState: TimelineState = {
  selectedDate: null,
  filterStaffId: null,
  appointments: null,
  hasLoadFailed: false,
};

export const timelineSlice = createSlice({
  name: 'timeline',
  initialState,
  reducers: {
    dateSelected(state, action: PayloadAction<CalendarDate>) {
      if (state.selectedDate !== action.payload) {
        state.selectedDate = action.payload;
        state.appointments = null;
      }
      state.hasLoadFailed = false;
    },
    timelineLoaded(state, action: PayloadAction<LoadedTimeline>) {
      // Ignores a read that ends after the user has selected another date.
      if (action.payload.selectedDate === state.selectedDate) {
        Object.assign(state, action.payload, {hasLoadFailed: false});
      }
    },
    timelineLoadFailed(state) {
      state.hasLoadFailed = true;
    },
  },
});

export const {dateSelected, timelineLoaded, timelineLoadFailed} =
  timelineSlice.actions;
