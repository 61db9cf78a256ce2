import {API_ERROR_CODES} from '@chartwren/domain';
import {useTranslation} from 'react-i18next';
import {ApiError, NetworkError} from '../../services/api/errors';

/** Returns a function that explains a failed API request to the user. */
export function useRequestErrorMessage(): (error: unknown) => string {
  const {t} = useTranslation();
  return error => {
    if (error instanceof NetworkError) {
      return t(`auth.networkErrors.${error.reason}`);
    }
    if (error instanceof ApiError) {
      const knownCode = API_ERROR_CODES.find(code => code === error.code);
      return t(`auth.apiErrors.${knownCode ?? 'internal_error'}`);
    }
    return t('common.errors.actionFailed');
  };
}
