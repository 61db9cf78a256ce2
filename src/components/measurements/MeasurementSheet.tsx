import {
  GLUCOSE_UNITS,
  MEASUREMENT_FIELDS,
  measurementTypeSchema,
  type MeasurementType,
} from '@chartwren/domain';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useMeasurementForm} from '../../shared/hooks/measurements/useMeasurementForm';
import {usePatient} from '../../shared/hooks/patients/usePatient';
import {usePatientFormatter} from '../../shared/hooks/patients/usePatientFormatter';
import {spacing} from '../../styles';
import {AppText} from '../common/AppText';
import {BottomSheet} from '../common/BottomSheet';
import {Button} from '../common/Button';
import {ChipGroup} from '../common/ChipGroup';
import {SegmentedControl} from '../common/SegmentedControl';
import {MeasurementInput} from './MeasurementInput';

const TYPES = measurementTypeSchema.options;
const UNIT_OPTIONS = GLUCOSE_UNITS.map(unit => ({value: unit, label: unit}));
const MIN_INPUT_WIDTH = 130;

type Props = {
  patientId: string;
  visitId?: string;
  initialType?: MeasurementType;
  onClose: () => void;
};

/** Manual entry of a measurement. */
export function MeasurementSheet({
  patientId,
  visitId,
  initialType = 'bp',
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {formatNameAndBirthDate} = usePatientFormatter();
  const {fontScale} = useWindowDimensions();
  const {data: patient} = usePatient(patientId);
  const {control, hasInput, isSaving, setFocus, submitForm} =
    useMeasurementForm({patientId, visitId, initialType, onAllSaved: onClose});
  const {field: typeField} = useController({control, name: 'type'});
  const {field: unitField} = useController({control, name: 'glucose_unit'});
  const fields = MEASUREMENT_FIELDS[typeField.value];

  return (
    <BottomSheet
      title={t('measurements.add')}
      isDirty={hasInput}
      onClose={onClose}
      footer={
        <Button
          label={t('measurements.form.save')}
          isLoading={isSaving}
          onPress={submitForm}
        />
      }>
      {patient && (
        <AppText variant="bodyStrong">
          {formatNameAndBirthDate(patient)}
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
                  nextField ? setFocus(nextField) : submitForm()
                }
              />
            </View>
          );
        })}
      </View>
      {typeField.value === 'glucose' && (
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
