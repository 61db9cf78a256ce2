import {
  acceptInvitationRequestSchema,
  type AcceptInvitationRequest,
} from '@chartwren/domain';
import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useRuntime} from '../../shared/hooks/account/useRuntime';
import {useFormRequest} from '../../shared/hooks/useFormRequest';
import {BottomSheet} from '../common/BottomSheet';
import {Button} from '../common/Button';
import {RequestErrorNotice} from '../common/RequestErrorNotice';
import {CredentialField} from './CredentialField';

type Props = {email: string; onClose: () => void};

export function InvitationCodeSheet({email, onClose}: Props): ReactElement {
  const {t} = useTranslation();
  const {auth} = useRuntime();
  const {control, handleSubmit, formState} = useForm({
    resolver: zodResolver(acceptInvitationRequestSchema),
    defaultValues: {code: ''},
  });
  const accept = useFormRequest((request: AcceptInvitationRequest) =>
    auth.acceptInvitation(request),
  );
  const submitForm = handleSubmit(accept.run);

  return (
    <BottomSheet
      title={t('auth.noAccess.enterCode')}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          label={t('auth.noAccess.join')}
          isLoading={accept.isRunning}
          onPress={submitForm}
        />
      }>
      <CredentialField
        kind="groupedCode"
        control={control}
        name="code"
        label={t('auth.noAccess.invitationCode')}
        hint={t('auth.noAccess.invitationHint', {email})}
        autoFocus
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <RequestErrorNotice error={accept.error} />
    </BottomSheet>
  );
}
