import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {PatientListItem} from '../../services/database/repositories/searchPatients';
import {useReadingActions} from '../../shared/hooks/devices/useReadingActions';
import {
  getReadingTarget,
  type ReadingTargets,
} from '../../shared/hooks/devices/useReadingTargets';
import {useAction} from '../../shared/hooks/useAction';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {ButtonRow} from '../common/ButtonRow';
import {Divider} from '../common/Divider';
import {Notice} from '../common/Notice';
import {PatientRow} from '../patients/PatientRow';
import {PatientPickerSheet} from './PatientPickerSheet';

type Props = {
  readingId: string;
  targets: ReadingTargets;
};

/** Returns today's in-progress patients, followed by the screen's patient. */
function listSuggestedPatients({
  patient,
  inProgressPatients,
}: ReadingTargets): PatientListItem[] {
  const isListed = inProgressPatients.some(({id}) => id === patient?.id);
  return patient && !isListed
    ? [...inProgressPatients, patient]
    : inProgressPatients;
}

/** Asks to whose chart an unassigned reading belongs. */
export function ReadingPatientPrompt({
  readingId,
  targets,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {assignReading, dismissReadings} = useReadingActions();
  const assign = useAction((patient: PatientListItem) =>
    assignReading(readingId, getReadingTarget(targets, patient.id)),
  );
  const dismiss = useAction(() => dismissReadings([readingId]));
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const visitPatient = targets.isVisitOpen ? targets.patient : null;
  const suggestedPatients = listSuggestedPatients(targets);

  return (
    <>
      {visitPatient ? (
        <>
          <Notice tone="warning" message={t('devices.reading.notSavedYet')} />
          <Button
            label={t('devices.reading.saveTo', {name: visitPatient.full_name})}
            onPress={() => assign.run(visitPatient)}
          />
        </>
      ) : (
        <>
          <Divider />
          <AppText role="heading" variant="heading">
            {t('devices.reading.whichPatient')}
          </AppText>
          {suggestedPatients.map(patient => (
            <PatientRow
              key={patient.id}
              patient={patient}
              onSelect={assign.run}
            />
          ))}
        </>
      )}
      <ButtonRow>
        <Button
          variant="secondary"
          label={t(
            suggestedPatients.length > 0
              ? 'devices.reading.anotherPatient'
              : 'devices.reading.choosePatient',
          )}
          onPress={() => setIsPickerOpen(true)}
        />
        <Button
          variant="danger"
          label={t('devices.unassigned.dismiss')}
          onPress={dismiss.run}
        />
      </ButtonRow>
      {isPickerOpen && (
        <PatientPickerSheet
          inProgressPatients={targets.inProgressPatients}
          onSelect={assign.run}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
