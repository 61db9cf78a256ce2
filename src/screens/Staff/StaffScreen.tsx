import CloudOff from 'lucide-react-native/icons/cloud-off';
import ShieldUser from 'lucide-react-native/icons/shield-user';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/common/Button';
import {Card} from '../../components/common/Card';
import {DividedList} from '../../components/common/DividedList';
import {EmptyState} from '../../components/common/EmptyState';
import {Notice} from '../../components/common/Notice';
import {Screen} from '../../components/common/Screen';
import {InviteSheet} from '../../components/staff/InviteSheet';
import {MemberRow} from '../../components/staff/MemberRow';
import {useCurrentMember} from '../../shared/hooks/account/useCurrentMember';
import {useStaffMembers} from '../../shared/hooks/account/useStaffMembers';
import {useStaffRefresh} from '../../shared/hooks/staff/useStaffRefresh';
import {useRequestErrorMessage} from '../../shared/hooks/useRequestErrorMessage';
import {useAppSelector} from '../../shared/redux/hooks';

const SECTION_STATUSES = ['active', 'invited', 'revoked'] as const;

export function StaffScreen(): ReactElement {
  const {t} = useTranslation();
  // A head can lose the role while this screen is open.
  return useCurrentMember().role === 'head' ? (
    <StaffList />
  ) : (
    <Screen title={t('staff.title')}>
      <EmptyState icon={ShieldUser} title={t('staff.headOnly')} />
    </Screen>
  );
}

function StaffList(): ReactElement {
  const {t} = useTranslation();
  const members = useStaffMembers();
  const [inviteEmail, setInviteEmail] = useState<string | null>(null);
  const sections = SECTION_STATUSES.map(status => ({
    status,
    members: members.filter(member => member.status === status),
  })).filter(section => section.members.length > 0);

  return (
    <Screen
      title={t('staff.title')}
      footer={
        <Button
          icon={UserRoundPlus}
          label={t('staff.invite.title')}
          onPress={() => setInviteEmail('')}
        />
      }>
      <RefreshNotice />
      {sections.map(section => (
        <Card
          key={section.status}
          title={t(`staff.sections.${section.status}`)}>
          <DividedList>
            {section.members.map(member => (
              <MemberRow
                key={member.id}
                member={member}
                onInviteAgain={() => setInviteEmail(member.invited_email ?? '')}
              />
            ))}
          </DividedList>
        </Card>
      ))}
      {inviteEmail !== null && (
        <InviteSheet
          initialEmail={inviteEmail}
          onClose={() => setInviteEmail(null)}
        />
      )}
    </Screen>
  );
}

/** Refreshes the list from the server, and says why if it cannot. */
function RefreshNotice(): ReactElement | null {
  const {t} = useTranslation();
  const isOnline = useAppSelector(state => state.sync.isOnline);
  const refresh = useStaffRefresh(isOnline);
  const getErrorMessage = useRequestErrorMessage();
  if (!isOnline) {
    return (
      <Notice tone="warning" icon={CloudOff} message={t('staff.offline')} />
    );
  }
  return refresh.isError ? (
    <Notice tone="warning" message={getErrorMessage(refresh.error)}>
      <Button
        variant="link"
        label={t('common.retry')}
        onPress={() => refresh.refetch()}
      />
    </Notice>
  ) : null;
}
