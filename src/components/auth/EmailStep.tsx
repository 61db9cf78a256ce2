import {verificationCodeRequestSchema} from '@chartwren/domain';
import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useSendCode} from '../../shared/hooks/account/useSendCode';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {Card} from '../common/Card';
import {RequestErrorNotice} from '../common/RequestErrorNotice';
import {Screen} from '../common/Screen';
import {CredentialField} from './CredentialField';

const formSchema = verificationCodeRequestSchema.pick({email: true});

type Props = {
  title: string;
  intro: string;
  initialEmail: string;
  onCodeSent: (email: string) => void;
};

/** The first step of Create account and Forgot password: it e-mails a code. */
export function EmailStep({
  title,
  intro,
  initialEmail,
  onCodeSent,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {email: initialEmail},
  });
  const sendCode = useSendCode(onCodeSent);
  const submitForm = handleSubmit(({email}) => sendCode.run(email));

  return (
    <Screen
      title={title}
      footer={
        <>
          <RequestErrorNotice error={sendCode.error} />
          <Button
            label={t('auth.code.send')}
            isLoading={sendCode.isRunning}
            onPress={submitForm}
          />
        </>
      }>
      <Card>
        <AppText>{intro}</AppText>
        <CredentialField
          kind="email"
          control={control}
          name="email"
          label={t('auth.email')}
          returnKeyType="send"
          onSubmitEditing={submitForm}
        />
      </Card>
    </Screen>
  );
}
