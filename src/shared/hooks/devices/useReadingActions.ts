import {useTranslation} from 'react-i18next';
import type {ReadingTarget} from '../../../services/database/repositories/ReadingRepository';
import {useAccount} from '../account/useAccount';
import {useConfirm} from '../useConfirm';

interface ReadingActions {
  assignReading(readingId: string, target: ReadingTarget): Promise<void>;
  undoAssignment(readingId: string): Promise<void>;
  /** Asks for confirmation first. */
  dismissReadings(readingIds: string[]): Promise<void>;
}

export function useReadingActions(): ReadingActions {
  const {t} = useTranslation();
  const {readings} = useAccount().repositories;
  const confirm = useConfirm();

  async function dismissReadings(readingIds: string[]): Promise<void> {
    const isConfirmed = await confirm({
      title: t('devices.unassigned.dismissTitle', {count: readingIds.length}),
      message: t('devices.unassigned.dismissMessage'),
      confirmLabel: t('devices.unassigned.dismiss'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await readings.dismiss(readingIds);
    }
  }

  return {
    assignReading: (readingId, target) => readings.assign(readingId, target),
    undoAssignment: readingId => readings.undoAssignment(readingId),
    dismissReadings,
  };
}
