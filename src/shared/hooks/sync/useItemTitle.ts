import {useTranslation} from 'react-i18next';
import {useFormatter} from '../useFormatter';
import type {SyncItem} from './useSyncSections';

/** Returns a title such as "Prescription for Mara Lindqvist". */
export function useItemTitle({table, op, patient}: SyncItem): string {
  const {t} = useTranslation();
  const {isolateText} = useFormatter();
  const name = isolateText(patient?.full_name ?? t('sync.unknownPatient'));
  if (op === 'delete') {
    return t('sync.deletedPatient', {name});
  }
  return op === 'update'
    ? t(`sync.changedRow.${table}`, {name})
    : t(`sync.newRow.${table}`, {name});
}
