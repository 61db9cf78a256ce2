import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {isStorageFullError} from '../../services/database/storageErrors';
import {useToast} from './useToast';

/** Returns a function that tells the user that a local write failed. */
export function useErrorToast(): (error: unknown) => void {
  const {t} = useTranslation();
  const showToast = useToast();
  return useCallback(
    error => {
      const isDiskFull = isStorageFullError(error);
      showToast(
        t(isDiskFull ? 'common.errors.diskFull' : 'common.errors.actionFailed'),
        'danger',
      );
    },
    [showToast, t],
  );
}
