import {registerRequestSchema, type RegisterRequest} from '@chartwren/domain';
import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {CredentialField} from '../../components/auth/CredentialField';
import {VerifiedForm} from '../../components/auth/VerifiedForm';
import {FormTextField} from '../../components/common/FormTextField';
import type {AuthScreenProps} from '../../routes/types';
import {useRuntime} from '../../shared/hooks/account/useRuntime';
import {useDiscardPrompt} from '../../shared/hooks/useDiscardPrompt';
import {useFormRequest} from '../../shared/hooks/useFormRequest';

export function CreateAccountScreen({
  route,
}: AuthScreenProps<'CreateAccount'>): ReactElement {
  const {t} = useTranslation();
  const {auth} = useRuntime();
  const {control, formState, handleSubmit, setFocus, setValue, watch} = useForm(
    {
      resolver: zodResolver(registerRequestSchema),
      defaultValues: {
        email: route.params?.email ?? '',
        code: '',
        display_name: '',
        password: '',
      },
    },
  );
  const createAccount = useFormRequest((request: RegisterRequest) =>
    auth.createAccount(request),
  );
  const submitForm = handleSubmit(createAccount.run);
  useDiscardPrompt(formState.isDirty);

  return (
    <VerifiedForm
      purpose="createAccount"
      email={watch('email')}
      onEmailChange={email => setValue('email', email)}
      request={createAccount}
      onSubmit={submitForm}>
      <CredentialField
        kind="verificationCode"
        control={control}
        name="code"
        label={t('auth.code.label')}
      />
      <FormTextField
        control={control}
        name="display_name"
        label={t('auth.createAccount.name')}
        hint={t('auth.createAccount.nameHint')}
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <CredentialField
        kind="newPassword"
        control={control}
        name="password"
        label={t('auth.password')}
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
    </VerifiedForm>
  );
}
