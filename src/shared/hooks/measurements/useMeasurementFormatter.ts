import {
  fromGlucoseMmol,
  getMeasurementUnit,
  toClinicDate,
  type MeasurementType,
  type MeasurementValues,
  type Timestamp,
} from '@chartwren/domain';
import {useTranslation} from 'react-i18next';
import {useClinic} from '../account/useClinic';
import {usePreferences} from '../account/usePreferences';
import {useFormatter} from '../useFormatter';
import {useToday} from '../useToday';

type Values = Pick<MeasurementValues, 'type'> & Partial<MeasurementValues>;

interface MeasurementFormatter {
  /** `Blood pressure` */
  formatType(type: MeasurementType): string;
  /** `146/88` */
  formatValue(values: Values): string;
  /** `mmHg` */
  formatUnit(type: MeasurementType): string;
  /** `mmHg · pulse 72` */
  formatUnitAndPulse(values: Values): string;
  /** `146/88 mmHg · pulse 72` */
  formatMeasurement(values: Values): string;
  /** `today` or `9 Oct 2026` */
  formatMeasuredDate(measuredAt: Timestamp): string;
}

export function useMeasurementFormatter(): MeasurementFormatter {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {glucoseUnit} = usePreferences();
  const {timezone} = useClinic();
  const today = useToday();

  function formatNumbers(values: Values): string {
    switch (values.type) {
      case 'bp':
        return `${values.systolic}/${values.diastolic}`;
      case 'weight':
        return String(values.weight_kg);
      case 'glucose':
        return fromGlucoseMmol(
          Number(values.glucose_mmol),
          glucoseUnit,
        ).toFixed(glucoseUnit === 'mg/dL' ? 0 : 1);
    }
  }

  function formatUnit(type: MeasurementType): string {
    return getMeasurementUnit(type, glucoseUnit);
  }

  function appendPulse(text: string, {pulse}: Values): string {
    return pulse
      ? formatter.formatDetails([text, t('measurements.pulse', {pulse})])
      : formatter.isolateLeftToRight(text);
  }

  return {
    formatUnit,
    formatType: type => t(`measurements.types.${type}`),
    formatValue: values => formatter.isolateLeftToRight(formatNumbers(values)),
    formatUnitAndPulse: values => appendPulse(formatUnit(values.type), values),
    formatMeasurement: values =>
      appendPulse(
        `${formatNumbers(values)} ${formatUnit(values.type)}`,
        values,
      ),
    formatMeasuredDate: measuredAt =>
      toClinicDate(measuredAt, timezone) === today
        ? t('measurements.today')
        : formatter.formatInstantDate(measuredAt),
  };
}
