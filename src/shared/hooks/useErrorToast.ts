import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {useToast} from './useToast';

/** Matches SQLite's message for SQLITE_FULL and the system's for ENOSPC. */
const DISK_FULL_PATTERN = /disk is full|no space left/i;

/** Returns a function that tells the user that a local write failed. */
export function useErrorToast(): (error: unknown) => void {
  const {t} = useTranslation();
  const showToast = useToast();
  return useCallback(
    error => {
      const isDiskFull = DISK_FULL_PATTERN.test(String(error));
      showToast(
        t(isDiskFull ? 'common.errors.diskFull' : 'common.errors.actionFailed'),
        'danger',
      );
    },
    [showToast, t],
  );
}
