import type {AppointmentStatus} from '@chartwren/domain';
import Check from 'lucide-react-native/icons/check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Tone} from '../../styles';
import {Badge} from '../common/Badge';

export const STATUS_TONES: Record<AppointmentStatus, Tone> = {
  scheduled: 'neutral',
  in_progress: 'warning',
  done: 'success',
  cancelled: 'neutral',
  no_show: 'danger',
};

type Props = {status: AppointmentStatus; isNow?: boolean};

export function AppointmentStatusBadge({status, isNow}: Props): ReactElement {
  const {t} = useTranslation();
  if (isNow && status === 'scheduled') {
    return <Badge tone="solid" label={t('schedule.timeline.now')} />;
  }
  return (
    <Badge
      tone={STATUS_TONES[status]}
      icon={status === 'done' ? Check : undefined}
      label={t(`schedule.status.${status}`)}
    />
  );
}
