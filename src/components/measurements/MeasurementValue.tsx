import type {Measurement} from '@chartwren/domain';
import type {ReactElement} from 'react';
import {useMeasurementFormatter} from '../../shared/hooks/measurements/useMeasurementFormatter';
import {useIsRightToLeft} from '../../shared/hooks/useIsRightToLeft';
import {
  LEFT_TO_RIGHT_ISOLATE,
  POP_DIRECTIONAL_ISOLATE,
} from '../../shared/utils/formatter';
import {AppText} from '../common/AppText';

type Props = {measurement: Measurement; variant: 'title' | 'heading'};

/** A value in bold, followed by its unit, left to right in every language. */
export function MeasurementValue({measurement, variant}: Props): ReactElement {
  const {formatValue, formatUnit} = useMeasurementFormatter();
  const isRightToLeft = useIsRightToLeft();
  return (
    <AppText variant={variant}>
      {isRightToLeft && LEFT_TO_RIGHT_ISOLATE}
      {formatValue(measurement)}{' '}
      <AppText variant="caption" color="textSecondary">
        {formatUnit(measurement.type)}
      </AppText>
      {isRightToLeft && POP_DIRECTIONAL_ISOLATE}
    </AppText>
  );
}
