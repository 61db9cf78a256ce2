import type {MeasurementValues} from '@chartwren/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ReadingResult} from '../../services/bluetooth/batchResult';
import {useReading} from '../../shared/hooks/devices/useReadings';
import type {ReadingTargets} from '../../shared/hooks/devices/useReadingTargets';
import {Card} from '../common/Card';
import {Notice} from '../common/Notice';
import {ReadingPatientPrompt} from './ReadingPatientPrompt';
import {ReadingValues} from './ReadingValues';
import {SavedReadingStatus} from './SavedReadingStatus';

type Props = {
  result: ReadingResult;
  values: MeasurementValues;
  targets: ReadingTargets;
  onUndone: () => void;
};

/** A reading that has just arrived, and what became of it. */
export function ReadingCard({
  result,
  values,
  targets,
  onUndone,
}: Props): ReactElement | null {
  const {t} = useTranslation();
  const {data: reading} = useReading(result.readingId);
  if (reading?.state === 'dismissed') {
    return null;
  }
  const patientId = reading?.patient_id;
  return (
    <Card>
      <ReadingValues values={values} measuredAt={result.measuredAt} />
      {patientId && (
        <SavedReadingStatus
          readingId={result.readingId}
          patientId={patientId}
          onUndone={onUndone}
        />
      )}
      {!patientId && result.storageError !== undefined && (
        <Notice tone="danger" message={t('devices.reading.storageFailed')} />
      )}
      {reading?.state === 'unassigned' && (
        <ReadingPatientPrompt readingId={reading.id} targets={targets} />
      )}
    </Card>
  );
}
