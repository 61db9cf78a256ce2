import {MAX_PRESCRIPTION_DAYS} from '@chartwren/domain';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useDrugCompletions} from '../../shared/hooks/prescriptions/useDrugCompletions';
import type {PrescriptionFormApi} from '../../shared/hooks/prescriptions/usePrescriptionForm';
import {Card} from '../common/Card';
import {FormTextField} from '../common/FormTextField';
import {PrescriptionTextField} from './PrescriptionTextField';

const FREQUENCIES = [
  'onceDaily',
  'twiceDaily',
  'threeTimesDaily',
  'atNight',
  'asNeeded',
] as const;

type Props = {form: PrescriptionFormApi};

export function PrescriptionFields({form}: Props): ReactElement {
  const {t} = useTranslation();
  const drug = useWatch({control: form.control, name: 'drug'});
  const drugNames = useDrugCompletions(drug);
  const frequencies = FREQUENCIES.map(key =>
    t(`prescriptions.frequencies.${key}`),
  );

  return (
    <Card>
      <PrescriptionTextField form={form} name="drug" suggestions={drugNames} />
      <PrescriptionTextField form={form} name="dose" />
      <PrescriptionTextField
        form={form}
        name="frequency"
        suggestions={frequencies}
      />
      <FormTextField
        control={form.control}
        name="duration_days"
        label={t('prescriptions.form.duration')}
        hint={t('prescriptions.form.durationHint')}
        suffix={t('prescriptions.form.durationUnit')}
        inputMode="numeric"
        translateError={() =>
          t('prescriptions.form.invalidDuration', {max: MAX_PRESCRIPTION_DAYS})
        }
      />
    </Card>
  );
}
