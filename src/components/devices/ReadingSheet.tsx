import type {ReactElement} from 'react';
import {useReading} from '../../shared/hooks/devices/useReadings';
import type {ReadingTargets} from '../../shared/hooks/devices/useReadingTargets';
import {BottomSheet} from '../common/BottomSheet';
import {ReadingAssignment} from './ReadingAssignment';
import {ReadingValues} from './ReadingValues';

type Props = {
  readingId: string;
  targets: ReadingTargets;
  onClose: () => void;
};

/** Stays open after a save, so that a tap on the wrong patient can be seen and undone. */
export function ReadingSheet({
  readingId,
  targets,
  onClose,
}: Props): ReactElement | null {
  const {data: reading} = useReading(readingId);
  if (!reading || reading.state === 'dismissed') {
    return null;
  }
  return (
    <BottomSheet title={reading.device_name} onClose={onClose}>
      <ReadingValues values={reading} measuredAt={reading.measured_at} />
      <ReadingAssignment reading={reading} targets={targets} />
    </BottomSheet>
  );
}
