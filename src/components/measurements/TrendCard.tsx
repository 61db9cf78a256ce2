import {
  buildTrend,
  isAdult,
  USUAL_ADULT_RANGES,
  type CalendarDate,
  type Measurement,
} from '@chartwren/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {usePreferences} from '../../shared/hooks/account/usePreferences';
import {useMeasurementFormatter} from '../../shared/hooks/measurements/useMeasurementFormatter';
import {useFormatter} from '../../shared/hooks/useFormatter';
import {useToday} from '../../shared/hooks/useToday';
import {spacing, typography} from '../../styles';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {TREND_INSET, TrendLines} from './TrendLines';

const PLOT_HEIGHT = 140;

type Props = {
  /** One or more measurements of one type, newest first. */
  measurements: Measurement[];
  birthDate: CalendarDate;
};

export function TrendCard({measurements, birthDate}: Props): ReactElement {
  const {t} = useTranslation();
  const today = useToday();
  const {glucoseUnit} = usePreferences();
  const {formatDetails, formatInstantDate} = useFormatter();
  const {formatUnit, formatValue} = useMeasurementFormatter();
  const [plotWidth, setPlotWidth] = useState(0);
  const trend = buildTrend(measurements, glucoseUnit);
  const newest = measurements[0];
  const oldest = measurements[measurements.length - 1];
  const {type} = newest;
  const firstDate = formatInstantDate(oldest.measured_at);
  const lastDate = formatInstantDate(newest.measured_at);

  function formatUsualValue(bound: 'min' | 'max'): string {
    const {systolic, diastolic, glucose_mmol} = USUAL_ADULT_RANGES;
    return formatValue({
      type,
      systolic: systolic[bound],
      diastolic: diastolic[bound],
      glucose_mmol: glucose_mmol[bound],
    });
  }

  function renderAxisLabel(
    label: string | number,
    index: number,
  ): ReactElement {
    return (
      <AppText
        key={index}
        variant="small"
        color="textSecondary"
        maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    );
  }

  return (
    <Card
      title={formatDetails([t('measurements.trend.title'), formatUnit(type)])}>
      <View
        accessible
        role="img"
        aria-label={t('measurements.trend.description', {
          first: formatValue(oldest),
          last: formatValue(newest),
          firstDate,
          lastDate,
        })}
        style={styles.chart}>
        <View style={styles.valueAxis}>
          {[trend.max, (trend.min + trend.max) / 2, trend.min].map(
            renderAxisLabel,
          )}
        </View>
        <View
          style={styles.plot}
          onLayout={event => setPlotWidth(event.nativeEvent.layout.width)}>
          <TrendLines
            trend={trend}
            width={plotWidth}
            height={PLOT_HEIGHT}
            isDetailed
          />
          <View style={styles.timeAxis}>
            {[firstDate, lastDate].map(renderAxisLabel)}
          </View>
        </View>
      </View>
      {type !== 'weight' && isAdult(birthDate, today) && (
        <AppText variant="caption" color="textSecondary">
          {t('measurements.trend.usualRange', {
            min: formatUsualValue('min'),
            max: formatUsualValue('max'),
          })}
        </AppText>
      )}
    </Card>
  );
}

/** Centres the top and bottom labels on their grid lines. */
const LABEL_OVERHANG = typography.small.lineHeight / 2 - TREND_INSET;

const styles = StyleSheet.create({
  chart: {flexDirection: 'row', gap: spacing.sm},
  valueAxis: {
    height: PLOT_HEIGHT + 2 * LABEL_OVERHANG,
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  plot: {flex: 1, gap: spacing.xs, paddingTop: LABEL_OVERHANG},
  timeAxis: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
