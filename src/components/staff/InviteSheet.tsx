import {
  emailSchema,
  groupedCodeSchema,
  INVITATION_LIFETIME_DAYS,
  staffRoleSchema,
  type InviteRequest,
} from '@chartwren/domain';
import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {hasErrorCode} from '../../services/api/errors';
import {useStaffActions} from '../../shared/hooks/staff/useStaffActions';
import {useFormRequest} from '../../shared/hooks/useFormRequest';
import {CredentialField} from '../auth/CredentialField';
import {AppText} from '../common/AppText';
import {BottomSheet} from '../common/BottomSheet';
import {Button} from '../common/Button';
import {ChipGroup} from '../common/ChipGroup';
import {Notice} from '../common/Notice';
import {RequestErrorNotice} from '../common/RequestErrorNotice';
import {SegmentedControl} from '../common/SegmentedControl';

const formSchema = z.discriminatedUnion('method', [
  z.object({
    method: z.literal('email'),
    recipient: emailSchema,
    role: staffRoleSchema,
  }),
  z.object({
    method: z.literal('account'),
    recipient: groupedCodeSchema,
    role: staffRoleSchema,
  }),
]);

type FormValues = z.infer<typeof formSchema>;

const METHODS = ['email', 'account'] as const;

function toInviteRequest({method, recipient, role}: FormValues): InviteRequest {
  return method === 'email'
    ? {role, email: recipient}
    : {role, account_id: recipient};
}

type Props = {initialEmail: string; onClose: () => void};

export function InviteSheet({initialEmail, onClose}: Props): ReactElement {
  const {t} = useTranslation();
  const {inviteMember} = useStaffActions();
  const {control, formState, handleSubmit, setValue, watch} =
    useForm<FormValues>({
      resolver: zodResolver(formSchema),
      defaultValues: {method: 'email', recipient: initialEmail, role: 'doctor'},
    });
  const [method, role] = watch(['method', 'role']);
  const invite = useFormRequest(async (values: FormValues) => {
    await inviteMember(toInviteRequest(values));
    onClose();
  });
  const hasMailFailed =
    method === 'email' && hasErrorCode(invite.error, 'mail_failed');

  return (
    <BottomSheet
      title={t('staff.invite.title')}
      isDirty={formState.isDirty && !hasMailFailed}
      onClose={onClose}
      footer={
        <>
          {hasMailFailed ? (
            <Notice tone="danger" message={t('staff.invite.mailFailed')} />
          ) : (
            <RequestErrorNotice error={invite.error} />
          )}
          <Button
            label={t(
              hasMailFailed
                ? 'staff.invite.resend'
                : `staff.invite.${method}.submit`,
            )}
            isLoading={invite.isRunning}
            onPress={handleSubmit(invite.run)}
          />
        </>
      }>
      <SegmentedControl
        options={METHODS.map(value => ({
          value,
          label: t(`staff.invite.${value}.tab`),
        }))}
        value={method}
        onChange={value =>
          setValue('method', value, {shouldValidate: formState.isSubmitted})
        }
      />
      <CredentialField
        kind={method === 'email' ? 'email' : 'groupedCode'}
        control={control}
        name="recipient"
        label={t(method === 'email' ? 'auth.email' : 'auth.noAccess.accountId')}
        hint={t(`staff.invite.${method}.hint`, {
          days: INVITATION_LIFETIME_DAYS,
        })}
        autoComplete="off"
      />
      <ChipGroup
        label={t('staff.role')}
        options={staffRoleSchema.options.map(value => ({
          value,
          label: t(`staff.roles.${value}`),
        }))}
        value={role}
        onChange={value => setValue('role', value)}
      />
      <AppText variant="caption" color="textSecondary">
        {t('staff.roleHint')}
      </AppText>
    </BottomSheet>
  );
}
