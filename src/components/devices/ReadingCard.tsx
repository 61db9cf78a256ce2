import type {MeasurementValues} from '@chartwren/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ReadingResult} from '../../services/bluetooth/batchResult';
import {useReading} from '../../shared/hooks/devices/useReadings';
import type {ReadingTargets} from '../../shared/hooks/devices/useReadingTargets';
import {Card} from '../common/Card';
import {Notice} from '../common/Notice';
import {ReadingAssignment} from './ReadingAssignment';
import {ReadingValues} from './ReadingValues';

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
  return (
    <Card>
      <ReadingValues
        values={values}
        measuredAt={reading?.measured_at ?? result.measuredAt}
      />
      {reading?.state !== 'assigned' && result.storageError !== undefined && (
        <Notice tone="danger" message={t('devices.reading.storageFailed')} />
      )}
      {reading && (
        <ReadingAssignment
          reading={reading}
          targets={targets}
          onUndone={onUndone}
        />
      )}
    </Card>
  );
}
