import {useState, type ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {AppointmentFormControl} from '../../../shared/hooks/schedule/useAppointmentForm';
import {useClinicians} from '../../../shared/hooks/schedule/useClinicians';
import {SelectField} from '../../common/SelectField';
import {ClinicianSheet} from '../ClinicianSheet';

type Props = {control: AppointmentFormControl};

/** Renders nothing in a one-person clinic. */
export function ClinicianField({control}: Props): ReactElement | null {
  const {t} = useTranslation();
  const {hasSeveralClinicians, getMemberName} = useClinicians();
  const {field} = useController({control, name: 'staff_id'});
  const [isOpen, setIsOpen] = useState(false);
  if (!hasSeveralClinicians) {
    return null;
  }
  const label = t('schedule.form.clinician');
  return (
    <>
      <SelectField
        label={label}
        text={getMemberName(field.value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ClinicianSheet
          title={label}
          selectedStaffId={field.value}
          onSelect={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
