import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useClinic} from '../../shared/hooks/account/useClinic';
import {useCurrentMember} from '../../shared/hooks/account/useCurrentMember';
import {useFormatter} from '../../shared/hooks/useFormatter';
import {useAppSelector} from '../../shared/redux/hooks';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';

export function ProfileCard(): ReactElement {
  const {t} = useTranslation();
  const {formatDetails, isolateLeftToRight} = useFormatter();
  const member = useCurrentMember();
  const clinic = useClinic();
  const identity = useAppSelector(({session}) =>
    session.status === 'ready' ? session.identity : null,
  );
  return (
    <Card>
      <View>
        <AppText variant="title">{member.display_name}</AppText>
        <AppText>
          {formatDetails([t(`staff.roles.${member.role}`), clinic.name])}
        </AppText>
      </View>
      {identity && (
        <View>
          <AppText variant="caption" color="textSecondary">
            {isolateLeftToRight(identity.email)}
          </AppText>
          <AppText variant="caption" color="textSecondary" selectable>
            {t('settings.accountId', {
              accountId: isolateLeftToRight(identity.account_id),
            })}
          </AppText>
        </View>
      )}
    </Card>
  );
}
