import {toClinicDate, type Timestamp} from '@chartwren/domain';
import {useClinic} from './account/useClinic';
import {useFormatter} from './useFormatter';
import {useToday} from './useToday';

/** Returns a function that formats `10:56` today, and otherwise `9 Oct 2026, 10:56`. */
export function useFormatRecentTime(): (timestamp: Timestamp) => string {
  const {formatTime, formatDateTime} = useFormatter();
  const {timezone} = useClinic();
  const today = useToday();

  return timestamp =>
    toClinicDate(timestamp, timezone) === today
      ? formatTime(timestamp)
      : formatDateTime(timestamp);
}
