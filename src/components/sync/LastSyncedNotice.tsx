import CloudOff from 'lucide-react-native/icons/cloud-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {isPhoneClockWrong, isSyncStale} from '../../services/sync/syncHealth';
import {useLastSyncedText} from '../../shared/hooks/sync/useLastSyncedText';
import {useClockValue} from '../../shared/hooks/useClockValue';
import {useServices} from '../../shared/hooks/useServices';
import {useAppSelector} from '../../shared/redux/hooks';
import {Badge} from '../common/Badge';
import {Notice} from '../common/Notice';

/** Warns that the data on screen may be out of date. Normally renders nothing. */
export function LastSyncedNotice(): ReactElement | null {
  const {t} = useTranslation();
  const {clock} = useServices();
  const sync = useAppSelector(state => state.sync);
  const isStale = useClockValue(() => isSyncStale(sync, clock.now()));
  const isClockWrong = useClockValue(() =>
    isPhoneClockWrong(sync, clock.now()),
  );
  const lastSyncedText = useLastSyncedText();

  if (sync.failure === 'storage_full') {
    return (
      <Notice
        tone="danger"
        title={lastSyncedText}
        message={t('sync.reasons.storage_full')}
      />
    );
  }
  if (isClockWrong) {
    return (
      <Notice
        tone="danger"
        title={t('sync.wrongDate.title')}
        message={`${t('sync.wrongDate.message')}\n${lastSyncedText}`}
      />
    );
  }
  return isStale ? (
    <Badge tone="warning" icon={CloudOff} label={lastSyncedText} />
  ) : null;
}
