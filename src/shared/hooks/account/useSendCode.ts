import type {Action} from '../useAction';
import {useFormRequest} from '../useFormRequest';
import {useLanguage} from '../useLanguage';
import {useRuntime} from './useRuntime';

/** E-mails a verification code in the app's language. */
export function useSendCode(
  onCodeSent: (email: string) => void,
): Action<[email: string]> & {error: unknown} {
  const {auth} = useRuntime();
  const language = useLanguage();
  return useFormRequest(async (email: string) => {
    await auth.requestVerificationCode({email, language});
    onCodeSent(email);
  });
}
