import {useFormRequest, type FormRequest} from '../useFormRequest';
import {useLanguage} from '../useLanguage';
import {useRuntime} from './useRuntime';

/** E-mails a verification code in the app's language. */
export function useSendCode(
  onCodeSent: (email: string) => void,
): FormRequest<[email: string]> {
  const {auth} = useRuntime();
  const language = useLanguage();
  return useFormRequest(async (email: string) => {
    await auth.api.requestVerificationCode({email, language});
    onCodeSent(email);
  });
}
