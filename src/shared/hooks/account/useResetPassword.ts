import type {ResetPasswordRequest} from '@chartwren/domain';
import {useTranslation} from 'react-i18next';
import {useFormRequest, type FormRequest} from '../useFormRequest';
import {useToast} from '../useToast';
import {useRuntime} from './useRuntime';

export function useResetPassword(
  onReset: () => void,
): FormRequest<[ResetPasswordRequest]> {
  const {t} = useTranslation();
  const {auth} = useRuntime();
  const showToast = useToast();

  return useFormRequest(async (request: ResetPasswordRequest) => {
    await auth.api.resetPassword(request);
    showToast(t('auth.resetPassword.done'));
    onReset();
  });
}
