import {useNavigation} from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FileClock from 'lucide-react-native/icons/file-clock';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {AppNavigation} from '../../routes/types';
import {useUnfinishedVisits} from '../../shared/hooks/schedule/useUnfinishedVisits';
import {useFormatter} from '../../shared/hooks/useFormatter';
import {createStyles, radius, spacing} from '../../styles';
import {Icon} from '../common/Icon';
import {ListRow} from '../common/ListRow';

export function UnfinishedVisits(): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation<AppNavigation>();
  const {formatDetails, formatInstantDate} = useFormatter();
  return useUnfinishedVisits().data?.map(visit => (
    <View key={visit.id} style={styles.row}>
      <ListRow
        title={visit.patient_name}
        subtitle={formatDetails([
          t('schedule.today.unfinishedVisit'),
          formatInstantDate(visit.started_at, 'weekdayDayMonth'),
        ])}
        leading={<Icon icon={FileClock} color="warning" />}
        trailing={<Icon icon={ChevronRight} color="warning" isDirectional />}
        onPress={() => navigation.navigate('Visit', {visitId: visit.id})}
      />
    </View>
  ));
}

const useStyles = createStyles(colors => ({
  row: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xxs,
    borderRadius: radius.card,
    backgroundColor: colors.warningTint,
  },
}));
