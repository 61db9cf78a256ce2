import type {MeasurementValues, Timestamp} from '@chartwren/domain';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useReadingCaption} from '../../shared/hooks/devices/useReadingCaption';
import {useMeasurementFormatter} from '../../shared/hooks/measurements/useMeasurementFormatter';
import {AppText} from '../common/AppText';

type Props = {
  values: MeasurementValues;
  measuredAt: Timestamp | null;
};

export function ReadingValues({values, measuredAt}: Props): ReactElement {
  const {formatType, formatValue, formatUnitAndPulse} =
    useMeasurementFormatter();
  const formatCaption = useReadingCaption();
  return (
    <View accessible aria-live="polite">
      <AppText variant="caption" color="textSecondary" isCentered>
        {formatCaption(formatType(values.type), measuredAt)}
      </AppText>
      <AppText variant="display" maxFontSizeMultiplier={1.2} isCentered>
        {formatValue(values)}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {formatUnitAndPulse(values)}
      </AppText>
    </View>
  );
}
