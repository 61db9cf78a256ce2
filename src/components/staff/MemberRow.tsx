import {staffRoleSchema, type StaffMember} from '@chartwren/domain';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Mail from 'lucide-react-native/icons/mail';
import ShieldUser from 'lucide-react-native/icons/shield-user';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {useCurrentMember} from '../../shared/hooks/account/useCurrentMember';
import {useStaffActions} from '../../shared/hooks/staff/useStaffActions';
import {useFormatter} from '../../shared/hooks/useFormatter';
import {useRequestAction} from '../../shared/hooks/useRequestAction';
import {useColors} from '../../styles';
import {ActionSheet, type SheetAction} from '../common/ActionSheet';
import {Icon} from '../common/Icon';
import {IconCircle} from '../common/IconCircle';
import {ListRow} from '../common/ListRow';

const ROLE_ICONS = {head: ShieldUser, doctor: Stethoscope, staff: UserRound};
const STATUS_TONES = {
  active: 'primary',
  invited: 'warning',
  revoked: 'neutral',
} as const;

type Props = {member: StaffMember; onInviteAgain: () => void};

export function MemberRow({member, onInviteAgain}: Props): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  const staffId = useCurrentMember().id;
  const {formatDetails} = useFormatter();
  const staffActions = useStaffActions();
  const resend = useRequestAction(staffActions.inviteMember);
  const setRole = useRequestAction(staffActions.setRole);
  const revoke = useRequestAction(staffActions.revokeMember);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const {status, role, invited_email: email} = member;

  function listActions(): SheetAction[] {
    if (status === 'revoked') {
      return [
        {label: t('staff.invite.again'), icon: Mail, onPress: onInviteAgain},
      ];
    }
    const resendActions =
      status === 'invited' && email
        ? [
            {
              label: t('staff.invite.resend'),
              icon: Mail,
              onPress: () => resend.run({email, role}),
            },
          ]
        : [];
    const roleActions = staffRoleSchema.options
      .filter(newRole => newRole !== role)
      .map(newRole => ({
        label: t(`staff.setRole.${newRole}`),
        icon: ROLE_ICONS[newRole],
        onPress: () => setRole.run(member, newRole),
      }));
    const revokeAction = {
      label: t(`staff.revoke.${status}.label`),
      icon: UserRoundX,
      isDestructive: true,
      onPress: () => revoke.run(member),
    };
    return [...resendActions, ...roleActions, revokeAction];
  }

  return (
    <>
      <ListRow
        title={member.display_name}
        subtitle={formatDetails([
          t(`staff.roles.${role}`),
          member.id === staffId && t('staff.you'),
        ])}
        leading={
          <IconCircle
            icon={status === 'invited' ? Mail : ROLE_ICONS[role]}
            tone={STATUS_TONES[status]}
          />
        }
        trailing={
          resend.isRunning || setRole.isRunning || revoke.isRunning ? (
            <ActivityIndicator
              aria-label={t('common.loading')}
              color={colors.accent}
            />
          ) : (
            <Icon icon={EllipsisVertical} color="textSecondary" />
          )
        }
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <ActionSheet
          title={member.display_name}
          actions={listActions()}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
