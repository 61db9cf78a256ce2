import {VERIFICATION_CODE_LIFETIME_MINUTES} from '@chartwren/domain';
import Mail from 'lucide-react-native/icons/mail';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useSendCode} from '../../shared/hooks/account/useSendCode';
import {useToast} from '../../shared/hooks/useToast';
import {Button} from '../common/Button';
import {Notice} from '../common/Notice';
import {RequestErrorNotice} from '../common/RequestErrorNotice';

type Props = {email: string; onChangeEmail: () => void};

export function CodeSentNotice({email, onChangeEmail}: Props): ReactElement {
  const {t} = useTranslation();
  const showToast = useToast();
  const sendCode = useSendCode(() => showToast(t('auth.code.resent')));
  const minutes = VERIFICATION_CODE_LIFETIME_MINUTES;
  return (
    <>
      <Notice icon={Mail} message={t('auth.code.sent', {email, minutes})}>
        <Button
          variant="link"
          label={t('auth.code.resend')}
          isLoading={sendCode.isRunning}
          onPress={() => sendCode.run(email)}
        />
        <Button
          variant="link"
          label={t('auth.code.changeEmail')}
          onPress={onChangeEmail}
        />
      </Notice>
      <RequestErrorNotice error={sendCode.error} />
    </>
  );
}
