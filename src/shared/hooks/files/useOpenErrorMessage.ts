import {useTranslation} from 'react-i18next';
import {hasErrorCode} from '../../../services/api/errors';
import {FileOpenError} from '../../../services/files/fileErrors';
import {toSyncFailure} from '../../../services/sync/syncErrors';

/** Returns a function that explains why a file did not open. */
export function useOpenErrorMessage(): (error: unknown) => string {
  const {t} = useTranslation();
  return error => {
    if (error instanceof FileOpenError) {
      return t(`files.openErrors.${error.reason}`);
    }
    return hasErrorCode(error, 'not_uploaded')
      ? t('files.openErrors.not_uploaded')
      : t(`sync.reasons.${toSyncFailure(error)}`);
  };
}
