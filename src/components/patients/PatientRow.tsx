import type {Patient} from '@chartwren/domain';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {usePatientFormatter} from '../../shared/hooks/patients/usePatientFormatter';
import {useFormatter} from '../../shared/hooks/useFormatter';
import {ListRow} from '../common/ListRow';
import {PatientAvatar} from './PatientAvatar';

type Props = {
  patient: Patient;
  onSelect: (patient: Patient) => void;
  trailing?: ReactNode;
};

export function PatientRow({patient, onSelect, trailing}: Props): ReactElement {
  const {t} = useTranslation();
  const {formatDate, formatDetails, isolateText} = useFormatter();
  const {formatAge} = usePatientFormatter();
  const {full_name, birth_date, record_number} = patient;
  return (
    <ListRow
      title={full_name}
      subtitle={formatDetails([
        formatDate(birth_date),
        formatAge(birth_date),
        record_number &&
          t('patients.recordNumber', {
            recordNumber: isolateText(record_number),
          }),
      ])}
      leading={<PatientAvatar name={full_name} />}
      trailing={trailing}
      onPress={() => onSelect(patient)}
    />
  );
}
