import {useTranslation} from 'react-i18next';
import {useAppSelector} from '../../redux/hooks';
import {useFormatRecentTime} from '../useFormatRecentTime';

/** Returns "Last synced 09:12", with the date if that was not today. */
export function useLastSyncedText(): string {
  const {t} = useTranslation();
  const formatRecentTime = useFormatRecentTime();
  const lastSyncedAt = useAppSelector(state => state.sync.lastSyncedAt);
  if (lastSyncedAt === null) {
    return t('sync.neverSynced');
  }
  return t('sync.lastSynced', {time: formatRecentTime(lastSyncedAt)});
}
