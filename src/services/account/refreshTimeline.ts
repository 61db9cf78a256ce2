import {getDayBounds, type CalendarDate} from '@chartwren/domain';
import type {AppStore} from '../../shared/redux/store';
import {
  timelineLoaded,
  timelineLoadFailed,
  type LoadedTimeline,
} from '../../shared/redux/timelineSlice';
import type {Repositories} from '../database/createRepositories';
import type {TableName} from '../database/tableName';
import type {AccountContext} from './AccountContext';

/** The setting's value is a staff id, or an empty string for everyone. */
export const TIMELINE_FILTER_SETTING = 'timeline_filter';

export const TIMELINE_TABLES: TableName[] = [
  'appointments',
  'patients',
  'settings',
];

async function readTimeline(
  repositories: Repositories,
  selectedDate: CalendarDate,
  timezone: string,
): Promise<LoadedTimeline> {
  const [appointments, filter] = await Promise.all([
    repositories.appointments.listInRange(getDayBounds(selectedDate, timezone)),
    repositories.settings.getValue(TIMELINE_FILTER_SETTING),
  ]);
  return {selectedDate, appointments, filterStaffId: filter || null};
}

/** Reads the selected date's appointments and the filter into `store`. */
export async function refreshTimeline(
  {repositories, signal}: AccountContext,
  store: AppStore,
): Promise<void> {
  const {clinic} = store.getState().clinic;
  const {selectedDate} = store.getState().timeline;
  if (clinic === null || selectedDate === null) {
    return;
  }
  const action = await readTimeline(
    repositories,
    selectedDate,
    clinic.timezone,
  ).then(timelineLoaded, () => timelineLoadFailed());
  if (!signal.aborted) {
    store.dispatch(action);
  }
}
