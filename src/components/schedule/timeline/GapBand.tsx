import {getDurationMinutes, type TimeRange} from '@chartwren/domain';
import {useNavigation} from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {AppNavigation} from '../../../routes/types';
import {useTimelineFilter} from '../../../shared/hooks/schedule/useTimelineFilter';
import {useFormatter} from '../../../shared/hooks/useFormatter';
import {createStyles, spacing} from '../../../styles';
import {AppText} from '../../common/AppText';
import {Icon} from '../../common/Icon';
import {Touchable} from '../../common/Touchable';

export function GapBand({gap}: {gap: TimeRange}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation<AppNavigation>();
  const {formatDetails, formatDuration, formatTimeRange} = useFormatter();
  const staffId = useTimelineFilter().filterStaffId ?? undefined;
  const label = t('schedule.timeline.free', {
    duration: formatDuration(getDurationMinutes(gap)),
  });
  return (
    <Touchable
      aria-label={formatDetails([
        label,
        formatTimeRange(gap.starts_at, gap.ends_at),
      ])}
      accessibilityHint={t('schedule.timeline.bookGap')}
      onPress={() => navigation.navigate('Booking', {gap, staffId})}
      style={styles.band}>
      <View style={styles.label}>
        <Icon icon={Plus} size="sm" color="primary" />
        <AppText variant="label" color="primary">
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  band: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.sm,
  },
  // The background hides the now-line behind the text.
  label: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    backgroundColor: colors.background,
  },
}));
