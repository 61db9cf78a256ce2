import type {Visit} from '@chartwren/domain';
import {useNavigation} from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {AppNavigation} from '../../../routes/types';
import {useClinicians} from '../../../shared/hooks/schedule/useClinicians';
import {useFormatter} from '../../../shared/hooks/useFormatter';
import {Card} from '../../common/Card';
import {Icon} from '../../common/Icon';
import {IconCircle} from '../../common/IconCircle';
import {ListRow} from '../../common/ListRow';

/** Links to an appointment's visits. Two offline phones can each start one. */
export function AppointmentVisits({visits}: {visits: Visit[]}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const {formatDetails, formatTime} = useFormatter();
  const {getMemberName} = useClinicians();
  return visits.map(visit => (
    <Card key={visit.id}>
      <ListRow
        title={
          visit.ended_at === null
            ? t('schedule.appointment.openVisit')
            : t('schedule.appointment.completedVisit')
        }
        subtitle={formatDetails([
          visit.entered_in_error && t('common.enteredInError'),
          formatTime(visit.started_at),
          getMemberName(visit.staff_id),
        ])}
        isStruckThrough={visit.entered_in_error}
        leading={<IconCircle icon={Stethoscope} />}
        trailing={
          <Icon icon={ChevronRight} color="textSecondary" isDirectional />
        }
        onPress={() => navigation.navigate('Visit', {visitId: visit.id})}
      />
    </Card>
  ));
}
