import type {Measurement} from '@chartwren/domain';
import type {ReactElement} from 'react';
import {useMeasurementFormatter} from '../../shared/hooks/measurements/useMeasurementFormatter';
import {AppText} from '../common/AppText';

type Props = {measurement: Measurement; variant: 'title' | 'heading'};

/** A value in bold, followed by its unit. */
export function MeasurementValue({measurement, variant}: Props): ReactElement {
  const {formatValue, formatUnit} = useMeasurementFormatter();
  return (
    <AppText variant={variant}>
      {formatValue(measurement)}{' '}
      <AppText variant="caption" color="textSecondary">
        {formatUnit(measurement.type)}
      </AppText>
    </AppText>
  );
}
