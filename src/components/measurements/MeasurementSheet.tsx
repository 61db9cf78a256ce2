import {
  GLUCOSE_UNITS,
  MEASUREMENT_FIELDS,
  measurementFormSchema,
  measurementTypeSchema,
  type MeasurementFormValues,
  type MeasurementType,
  type MeasurementValues,
} from '@chartwren/domain';
import {zodResolver} from '@hookform/resolvers/zod';
import {useEffect, type ReactElement} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useAccount} from '../../shared/hooks/account/useAccount';
import {usePreferences} from '../../shared/hooks/account/usePreferences';
import {usePatient} from '../../shared/hooks/patients/usePatient';
import {useAction} from '../../shared/hooks/useAction';
import {useFormatter} from '../../shared/hooks/useFormatter';
import {useToast} from '../../shared/hooks/useToast';
import {spacing} from '../../styles';
import {AppText} from '../common/AppText';
import {BottomSheet} from '../common/BottomSheet';
import {Button} from '../common/Button';
import {ChipGroup} from '../common/ChipGroup';
import {SegmentedControl} from '../common/SegmentedControl';
import {MeasurementInput} from './MeasurementInput';

const TYPES = measurementTypeSchema.options;
const UNIT_OPTIONS = GLUCOSE_UNITS.map(unit => ({value: unit, label: unit}));
const BLANK_FIELDS = {
  systolic: '',
  diastolic: '',
  pulse: '',
  weight_kg: '',
  glucose_mmol: '',
};
const MIN_INPUT_WIDTH = 130;

type Props = {
  patientId: string;
  visitId?: string;
  initialType?: MeasurementType;
  onClose: () => void;
};

function findTypeWithInput(
  form: MeasurementFormValues,
): MeasurementType | undefined {
  return TYPES.find(type =>
    MEASUREMENT_FIELDS[type].some(field => form[field].trim() !== ''),
  );
}

/** Manual entry of a measurement. */
export function MeasurementSheet({
  patientId,
  visitId,
  initialType = 'bp',
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {repositories} = useAccount();
  const {glucoseUnit} = usePreferences();
  const {formatDate, formatDetails} = useFormatter();
  const {fontScale} = useWindowDimensions();
  const showToast = useToast();
  const {data: patient} = usePatient(patientId);
  const {control, formState, handleSubmit, reset, setFocus, trigger, watch} =
    useForm({
      resolver: zodResolver(measurementFormSchema),
      defaultValues: {
        ...BLANK_FIELDS,
        type: initialType,
        glucose_unit: glucoseUnit,
      },
    });
  const {field: typeField} = useController({control, name: 'type'});
  const {field: unitField} = useController({control, name: 'glucose_unit'});
  const form = watch();
  const fields = MEASUREMENT_FIELDS[form.type];

  // The diastolic value and the glucose unit each decide another field's error.
  useEffect(() => {
    if (formState.isSubmitted) {
      trigger();
    }
  }, [form.diastolic, form.glucose_unit, formState.isSubmitted, trigger]);

  /** Stays open on another type if that type has unsaved input. */
  function showRemainingInputOrClose(): void {
    const remaining = {
      ...form,
      ...Object.fromEntries(fields.map(field => [field, ''])),
    };
    const nextType = findTypeWithInput(remaining);
    if (nextType) {
      reset({...remaining, type: nextType});
    } else {
      onClose();
    }
  }

  const save = useAction(async (values: MeasurementValues) => {
    await repositories.measurements.createManual({
      ...values,
      patient_id: patientId,
      visit_id: visitId ?? null,
    });
    showToast(t('measurements.form.saved'));
    showRemainingInputOrClose();
  });
  const submit = handleSubmit(save.run);

  return (
    <BottomSheet
      title={t('measurements.add')}
      isDirty={findTypeWithInput(form) !== undefined}
      onClose={onClose}
      footer={
        <Button
          label={t('measurements.form.save')}
          isLoading={save.isRunning}
          onPress={submit}
        />
      }>
      {patient && (
        <AppText variant="bodyStrong">
          {formatDetails([patient.full_name, formatDate(patient.birth_date)])}
        </AppText>
      )}
      <SegmentedControl
        options={TYPES.map(type => ({
          value: type,
          label: t(`measurements.types.${type}`),
        }))}
        value={typeField.value}
        onChange={typeField.onChange}
      />
      <View style={styles.inputs}>
        {fields.map((field, index) => {
          const nextField = fields.at(index + 1);
          return (
            <View
              key={field}
              style={[styles.input, {flexBasis: MIN_INPUT_WIDTH * fontScale}]}>
              <MeasurementInput
                control={control}
                field={field}
                autoFocus={index === 0}
                enterKeyHint={nextField ? 'next' : 'done'}
                onSubmitEditing={() =>
                  nextField ? setFocus(nextField) : submit()
                }
              />
            </View>
          );
        })}
      </View>
      {form.type === 'glucose' && (
        <ChipGroup
          label={t('measurements.form.unit')}
          options={UNIT_OPTIONS}
          value={unitField.value}
          onChange={unitField.onChange}
        />
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  inputs: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md},
  input: {flexGrow: 1, flexShrink: 1},
});
