import {toClinicDate} from '@chartwren/domain';
import {useTranslation} from 'react-i18next';
import {useAppSelector} from '../../redux/hooks';
import {useClinic} from '../account/useClinic';
import {useFormatter} from '../useFormatter';
import {useToday} from '../useToday';

/** Returns "Last synced 09:12", with the date if that was not today. */
export function useLastSyncedText(): string {
  const {t} = useTranslation();
  const {formatTime, formatDateTime} = useFormatter();
  const {timezone} = useClinic();
  const today = useToday();
  const lastSyncedAt = useAppSelector(state => state.sync.lastSyncedAt);
  if (lastSyncedAt === null) {
    return t('sync.neverSynced');
  }
  const time =
    toClinicDate(lastSyncedAt, timezone) === today
      ? formatTime(lastSyncedAt)
      : formatDateTime(lastSyncedAt);
  return t('sync.lastSynced', {time});
}
