import {
  buildTrend,
  type CalendarDate,
  type Measurement,
} from '@chartwren/domain';
import {useNavigation} from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {AppNavigation} from '../../routes/types';
import {usePreferences} from '../../shared/hooks/account/usePreferences';
import {useMeasurementFormatter} from '../../shared/hooks/measurements/useMeasurementFormatter';
import {useFormatter} from '../../shared/hooks/useFormatter';
import {useIsLargeText} from '../../shared/hooks/useIsLargeText';
import {spacing} from '../../styles';
import {AppText} from '../common/AppText';
import {Icon} from '../common/Icon';
import {Touchable} from '../common/Touchable';
import {MeasurementValue} from './MeasurementValue';
import {RangeBadges} from './RangeBadges';
import {TrendLines} from './TrendLines';

type Props = {
  /** One or more measurements of one type, newest first. */
  measurements: Measurement[];
  birthDate: CalendarDate;
};

/** A vital's newest value and its trend. Opens the vital's history. */
export function VitalRow({measurements, birthDate}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const {glucoseUnit} = usePreferences();
  const {formatDetails} = useFormatter();
  const {formatType, formatMeasuredDate} = useMeasurementFormatter();
  const isLargeText = useIsLargeText();
  const [newest] = measurements;
  const {patient_id: patientId, type, pulse} = newest;

  return (
    <Touchable
      onPress={() => navigation.navigate('Measurements', {patientId, type})}>
      <AppText variant="caption" color="textSecondary">
        {formatDetails([
          formatType(type),
          formatMeasuredDate(newest.measured_at),
        ])}
      </AppText>
      <View style={styles.row}>
        <View style={[styles.value, isLargeText && styles.wideValue]}>
          <MeasurementValue measurement={newest} variant="title" />
          <RangeBadges measurement={newest} birthDate={birthDate} />
          {pulse !== null && (
            <AppText variant="caption" color="textSecondary">
              {t('measurements.pulse', {pulse})}
            </AppText>
          )}
        </View>
        {measurements.length > 1 ? (
          <TrendLines
            trend={buildTrend(measurements, glucoseUnit)}
            width={96}
            height={40}
          />
        ) : (
          <Icon icon={ChevronRight} color="textSecondary" isDirectional />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  value: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  // Wraps the trend below the value.
  wideValue: {flexBasis: '80%'},
});
