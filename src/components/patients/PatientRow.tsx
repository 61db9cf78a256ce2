import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {PatientListItem} from '../../services/database/repositories/searchPatients';
import {useFormatter} from '../../shared/hooks/useFormatter';
import {ListRow} from '../common/ListRow';
import {PatientAvatar} from './PatientAvatar';

type Props = {
  patient: PatientListItem;
  onSelect: (patient: PatientListItem) => void;
};

export function PatientRow({patient, onSelect}: Props): ReactElement {
  const {t} = useTranslation();
  const {formatDate, formatDetails, isolateText} = useFormatter();
  const {full_name, birth_date, record_number} = patient;
  return (
    <ListRow
      title={full_name}
      subtitle={formatDetails([
        formatDate(birth_date),
        record_number &&
          t('patients.recordNumber', {
            recordNumber: isolateText(record_number),
          }),
      ])}
      leading={<PatientAvatar name={full_name} />}
      onPress={() => onSelect(patient)}
    />
  );
}
