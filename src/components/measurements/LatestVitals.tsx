import type {Patient} from '@chartwren/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useLatestMeasurements} from '../../shared/hooks/measurements/useLatestMeasurements';
import {useMeasurementFormatter} from '../../shared/hooks/measurements/useMeasurementFormatter';
import {useFormatter} from '../../shared/hooks/useFormatter';
import {spacing} from '../../styles';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {QueryView} from '../common/QueryView';
import {EmptyChartText} from '../sync/EmptyChartText';
import {MeasurementValue} from './MeasurementValue';
import {RangeBadges} from './RangeBadges';

/** A compact card with the newest value of each vital. */
export function LatestVitals({patient}: {patient: Patient}): ReactElement {
  const {t} = useTranslation();
  const {formatDetails} = useFormatter();
  const {formatMeasuredDate} = useMeasurementFormatter();
  const query = useLatestMeasurements(patient.id, 1);
  const measurements = query.data ? Object.values(query.data).flat() : [];
  const dates = measurements.map(({measured_at}) =>
    formatMeasuredDate(measured_at),
  );
  const hasOneDate = new Set(dates).size === 1;

  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="caption" color="textSecondary">
        {formatDetails([
          t('measurements.latestVitals'),
          hasOneDate && dates[0],
        ])}
      </AppText>
      <QueryView query={query}>
        {() => (
          <View style={styles.values}>
            {measurements.length === 0 && (
              <EmptyChartText
                patientId={patient.id}
                text={t('measurements.emptyTitle')}
              />
            )}
            {measurements.map((measurement, index) => (
              <View accessible key={measurement.id} style={styles.value}>
                <MeasurementValue measurement={measurement} variant="heading" />
                {!hasOneDate && (
                  <AppText variant="caption" color="textSecondary">
                    {dates[index]}
                  </AppText>
                )}
                <RangeBadges
                  measurement={measurement}
                  birthDate={patient.birth_date}
                />
              </View>
            ))}
          </View>
        )}
      </QueryView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.xxs},
  values: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    rowGap: spacing.sm,
  },
  value: {flexGrow: 1, maxWidth: '100%'},
});
