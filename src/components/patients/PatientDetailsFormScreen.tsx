import {sexSchema, type PatientDetails} from '@chartwren/domain';
import type {PropsWithChildren, ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {PatientForm} from '../../shared/hooks/patients/usePatientForm';
import type {Action} from '../../shared/hooks/useAction';
import {Button} from '../common/Button';
import {Card} from '../common/Card';
import {ChipGroup} from '../common/ChipGroup';
import {FormTextField} from '../common/FormTextField';
import {Screen} from '../common/Screen';
import {BirthDateField} from './BirthDateField';
import {NoKnownAllergiesField} from './NoKnownAllergiesField';
import {TextListField} from './TextListField';

const UNASSISTED_INPUT = {autoComplete: 'off', autoCorrect: false} as const;

type Props = PropsWithChildren<{
  title: string;
  form: PatientForm;
  save: Action<[PatientDetails]>;
  autoFocus?: boolean;
}>;

export function PatientDetailsFormScreen({
  title,
  form,
  save,
  autoFocus,
  children,
}: Props): ReactElement {
  const {control, handleSubmit, setFocus} = form;
  const {t} = useTranslation();
  const {field: sexField} = useController({control, name: 'sex'});
  return (
    <Screen
      title={title}
      footer={
        <Button
          label={t('patients.form.save')}
          isLoading={save.isRunning}
          onPress={handleSubmit(save.run)}
        />
      }>
      <Card>
        <FormTextField
          control={control}
          name="full_name"
          label={t('patients.fields.full_name')}
          autoFocus={autoFocus}
          autoCapitalize="words"
          {...UNASSISTED_INPUT}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('birth_date')}
        />
        <BirthDateField control={control} />
        <ChipGroup
          label={t('patients.fields.sex')}
          options={sexSchema.options.map(sex => ({
            value: sex,
            label: t(`patients.sex.${sex}`),
          }))}
          value={sexField.value}
          onChange={sexField.onChange}
        />
        <FormTextField
          control={control}
          name="phone"
          label={t('patients.form.phone')}
          inputMode="tel"
          {...UNASSISTED_INPUT}
        />
        <FormTextField
          control={control}
          name="record_number"
          label={t('patients.form.recordNumber')}
          autoCapitalize="characters"
          {...UNASSISTED_INPUT}
        />
      </Card>
      <Card title={t('patients.fields.allergies')}>
        <TextListField
          control={control}
          name="allergies"
          label={t('patients.form.addAllergy')}
        />
        <NoKnownAllergiesField control={control} />
      </Card>
      <Card title={t('patients.fields.conditions')}>
        <TextListField
          control={control}
          name="conditions"
          label={t('patients.form.addCondition')}
        />
      </Card>
      {children}
    </Screen>
  );
}
