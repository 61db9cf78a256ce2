import type {
  InviteRequest,
  StaffMember,
  StaffMemberReply,
  StaffRole,
} from '@chartwren/domain';
import {useQueryClient} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {hasErrorCode} from '../../../services/api/errors';
import {useAccount} from '../account/useAccount';
import {useConfirm} from '../useConfirm';
import {useFormatter} from '../useFormatter';
import {useLanguage} from '../useLanguage';
import {useToast} from '../useToast';
import {STAFF_QUERY_KEY} from './useStaffRefresh';

/** Each function announces its success, and rejects with the API's error. */
interface StaffActions {
  inviteMember(request: InviteRequest): Promise<void>;
  setRole(member: StaffMember, role: StaffRole): Promise<void>;
  revokeMember(member: StaffMember): Promise<void>;
}

export function useStaffActions(): StaffActions {
  const {t} = useTranslation();
  const {api, repositories, staffId} = useAccount();
  const {isolateText} = useFormatter();
  const queryClient = useQueryClient();
  const language = useLanguage();
  const confirm = useConfirm();
  const showToast = useToast();

  async function storeReply(reply: StaffMemberReply): Promise<StaffMember> {
    await repositories.staff.storeMembers([reply.staff_member]);
    return reply.staff_member;
  }

  function refreshMembers(): void {
    queryClient.invalidateQueries({queryKey: STAFF_QUERY_KEY});
  }

  async function inviteMember(request: InviteRequest): Promise<void> {
    try {
      const member = await storeReply(
        await api.staff.inviteMember(request, language),
      );
      const outcome = member.status === 'active' ? 'granted' : 'sent';
      const name = isolateText(member.display_name);
      showToast(t(`staff.invite.${outcome}`, {name}));
    } catch (error) {
      // The server keeps an invitation whose e-mail failed.
      if (hasErrorCode(error, 'mail_failed')) {
        refreshMembers();
      }
      throw error;
    }
  }

  async function setRole(member: StaffMember, role: StaffRole): Promise<void> {
    const isConfirmed =
      member.id !== staffId ||
      (await confirm({
        title: t('staff.setRole.selfTitle'),
        message: t('staff.setRole.selfMessage'),
        confirmLabel: t('staff.setRole.confirm'),
      }));
    if (isConfirmed) {
      await storeReply(await api.staff.setRole(member.id, role));
      showToast(t('staff.setRole.done'));
    }
  }

  async function revokeMember(member: StaffMember): Promise<void> {
    const status = member.status === 'invited' ? 'invited' : 'active';
    const name = isolateText(member.display_name);
    const isConfirmed = await confirm({
      title: t(`staff.revoke.${status}.title`, {name}),
      message: t(`staff.revoke.${status}.message`),
      confirmLabel: t(`staff.revoke.${status}.label`),
      isDestructive: true,
    });
    if (isConfirmed) {
      await storeReply(await api.staff.revokeMember(member.id));
      showToast(t(`staff.revoke.${status}.done`));
      // For a head who revoked their own access, this request erases the phone.
      refreshMembers();
    }
  }

  return {inviteMember, setRole, revokeMember};
}
