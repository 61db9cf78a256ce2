import {sexSchema} from '@chartwren/domain';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {PatientForm} from '../../shared/hooks/patients/usePatientForm';
import {Card} from '../common/Card';
import {ChipGroup} from '../common/ChipGroup';
import {FormTextField} from '../common/FormTextField';
import {BirthDateField} from './BirthDateField';
import {NoKnownAllergiesField} from './NoKnownAllergiesField';
import {TextListField} from './TextListField';

type Props = {form: PatientForm; autoFocus?: boolean};

export function PatientFormFields({
  form: {control, setFocus},
  autoFocus,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {field: sexField} = useController({control, name: 'sex'});
  return (
    <>
      <Card>
        <FormTextField
          control={control}
          name="full_name"
          label={t('patients.fields.full_name')}
          autoFocus={autoFocus}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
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
          autoComplete="off"
        />
        <FormTextField
          control={control}
          name="record_number"
          label={t('patients.form.recordNumber')}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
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
    </>
  );
}
