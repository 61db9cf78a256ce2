import {
  getGlucoseLimits,
  getMeasurementUnit,
  MEASUREMENT_LIMITS,
  type MeasurementField,
  type MeasurementFormValues,
  type MeasurementValues,
} from '@chartwren/domain';
import type {ReactElement} from 'react';
import {useWatch, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {TextInputProps} from 'react-native';
import {FormTextField} from '../common/FormTextField';

type Props = Pick<
  TextInputProps,
  'autoFocus' | 'enterKeyHint' | 'onSubmitEditing'
> & {
  control: Control<MeasurementFormValues, unknown, MeasurementValues>;
  field: MeasurementField;
};

/** One number field of the measurement form, with its unit and range message. */
export function MeasurementInput({
  control,
  field,
  ...inputProps
}: Props): ReactElement {
  const {t} = useTranslation();
  const [type, glucoseUnit] = useWatch({
    control,
    name: ['type', 'glucose_unit'],
  });
  const unit =
    field === 'pulse'
      ? t('measurements.form.pulseUnit')
      : getMeasurementUnit(type, glucoseUnit);
  const limits =
    field === 'glucose_mmol'
      ? getGlucoseLimits(glucoseUnit)
      : MEASUREMENT_LIMITS[field];
  const messageByCode: Partial<Record<string, string>> = {
    out_of_range: t('measurements.form.outOfRange', {...limits, unit}),
    systolic_not_above_diastolic: t(
      'measurements.form.systolicNotAboveDiastolic',
    ),
  };

  return (
    <FormTextField
      {...inputProps}
      control={control}
      name={field}
      label={t(`measurements.fields.${field}`)}
      suffix={unit}
      inputMode={type === 'bp' ? 'numeric' : 'decimal'}
      submitBehavior="submit"
      translateError={code => messageByCode[code]}
    />
  );
}
