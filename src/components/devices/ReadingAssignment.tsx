import type {ReactElement} from 'react';
import type {Reading} from '../../services/database/repositories/ReadingRepository';
import type {ReadingTargets} from '../../shared/hooks/devices/useReadingTargets';
import {ReadingPatientPrompt} from './ReadingPatientPrompt';
import {SavedReadingStatus} from './SavedReadingStatus';

type Props = {
  reading: Reading;
  targets: ReadingTargets;
  onUndone?: () => void;
};

/** Names the chart that holds `reading` and offers Undo, or asks for a chart. */
export function ReadingAssignment({
  reading,
  targets,
  onUndone,
}: Props): ReactElement {
  return reading.patient_id ? (
    <SavedReadingStatus
      readingId={reading.id}
      patientId={reading.patient_id}
      onUndone={onUndone}
    />
  ) : (
    <ReadingPatientPrompt readingId={reading.id} targets={targets} />
  );
}
