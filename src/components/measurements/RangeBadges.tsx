import {
  listRangeFlags,
  type CalendarDate,
  type Measurement,
} from '@chartwren/domain';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useClinic} from '../../shared/hooks/account/useClinic';
import {spacing} from '../../styles';
import {Badge} from '../common/Badge';

type Props = {measurement: Measurement; birthDate: CalendarDate};

/** Marks each value of `measurement` that is outside the usual adult range. */
export function RangeBadges({
  measurement,
  birthDate,
}: Props): ReactElement | null {
  const {t} = useTranslation();
  const {timezone} = useClinic();
  const flags = listRangeFlags(measurement, birthDate, timezone);
  if (flags.length === 0) {
    return null;
  }
  return (
    <View style={styles.badges}>
      {flags.map(({vital, level}) => (
        <Badge
          key={vital}
          tone="warning"
          icon={level === 'high' ? ArrowUp : ArrowDown}
          label={t(
            vital === 'pulse'
              ? `measurements.pulseLevels.${level}`
              : `measurements.levels.${level}`,
          )}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    gap: spacing.xs,
  },
});
