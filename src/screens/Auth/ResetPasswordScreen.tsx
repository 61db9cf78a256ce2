import {resetPasswordRequestSchema} from '@chartwren/domain';
import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {CredentialField} from '../../components/auth/CredentialField';
import {VerifiedForm} from '../../components/auth/VerifiedForm';
import type {AuthScreenProps} from '../../routes/types';
import {useResetPassword} from '../../shared/hooks/account/useResetPassword';
import {useDiscardPrompt} from '../../shared/hooks/useDiscardPrompt';

export function ResetPasswordScreen({
  navigation,
  route,
}: AuthScreenProps<'ResetPassword'>): ReactElement {
  const {t} = useTranslation();
  const {control, formState, handleSubmit, setValue, watch} = useForm({
    resolver: zodResolver(resetPasswordRequestSchema),
    defaultValues: {email: route.params?.email ?? '', code: '', password: ''},
  });
  const markSaved = useDiscardPrompt(formState.isDirty);
  const resetPassword = useResetPassword(() => {
    markSaved();
    navigation.popTo('SignIn');
  });
  const submitForm = handleSubmit(resetPassword.run);

  return (
    <VerifiedForm
      purpose="resetPassword"
      email={watch('email')}
      onEmailChange={email => setValue('email', email)}
      request={resetPassword}
      onSubmit={submitForm}>
      <CredentialField
        kind="verificationCode"
        control={control}
        name="code"
        label={t('auth.code.label')}
      />
      <CredentialField
        kind="newPassword"
        control={control}
        name="password"
        label={t('auth.resetPassword.newPassword')}
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
    </VerifiedForm>
  );
}
