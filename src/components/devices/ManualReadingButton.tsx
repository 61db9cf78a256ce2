import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ReadingTargets} from '../../shared/hooks/devices/useReadingTargets';
import {Button} from '../common/Button';
import {MeasurementSheet} from '../measurements/MeasurementSheet';
import {PatientPickerSheet} from './PatientPickerSheet';

/** Opens manual entry, after the patient picker if the screen has no patient. */
export function ManualReadingButton({
  targets,
}: {
  targets: ReadingTargets;
}): ReactElement {
  const {t} = useTranslation();
  const [entry, setEntry] = useState<{patientId?: string} | null>(null);
  const closeEntry = (): void => setEntry(null);
  return (
    <>
      <Button
        variant="secondary"
        icon={KeyboardIcon}
        label={t('devices.enterByHand')}
        onPress={() => setEntry({patientId: targets.patient?.id})}
      />
      {entry && !entry.patientId && (
        <PatientPickerSheet
          inProgressPatients={targets.inProgressPatients}
          onSelect={patient => setEntry({patientId: patient.id})}
          onClose={closeEntry}
        />
      )}
      {entry?.patientId && (
        <MeasurementSheet
          patientId={entry.patientId}
          visitId={targets.visitId ?? undefined}
          onClose={closeEntry}
        />
      )}
    </>
  );
}
