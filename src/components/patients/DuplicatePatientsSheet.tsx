import type {Patient} from '@chartwren/domain';
import {Fragment, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {BottomSheet} from '../common/BottomSheet';
import {Button} from '../common/Button';
import {ButtonRow} from '../common/ButtonRow';
import {Notice} from '../common/Notice';
import {PatientBanner} from './PatientBanner';

type Props = {
  patients: Patient[];
  onOpenChart: (patient: Patient) => void;
  /** Set when the new patient was being added for a booking. */
  onBook?: (patient: Patient) => void;
  onSaveAnyway: () => void;
  onClose: () => void;
};

export function DuplicatePatientsSheet({
  patients,
  onOpenChart,
  onBook,
  onSaveAnyway,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <BottomSheet title={t('patients.duplicates.title')} onClose={onClose}>
      <Notice tone="warning" message={t('patients.duplicates.message')}>
        {/* Away from the form's Save button, so a double tap cannot skip the warning. */}
        <Button
          variant="link"
          label={t('patients.duplicates.saveAnyway')}
          onPress={onSaveAnyway}
        />
      </Notice>
      {patients.map(patient => (
        <Fragment key={patient.id}>
          <PatientBanner patient={patient} />
          <ButtonRow>
            <Button
              variant={onBook ? 'secondary' : 'primary'}
              label={t('common.openChart')}
              onPress={() => onOpenChart(patient)}
            />
            {onBook && (
              <Button
                label={t('patients.chart.book')}
                onPress={() => onBook(patient)}
              />
            )}
          </ButtonRow>
        </Fragment>
      ))}
    </BottomSheet>
  );
}
