import type {AccountIdentity} from '@chartwren/domain';
import Share2 from 'lucide-react-native/icons/share-2';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {BrandScreen} from '../../components/auth/BrandScreen';
import {InvitationCodeSheet} from '../../components/auth/InvitationCodeSheet';
import {StatusMessage} from '../../components/auth/StatusMessage';
import {AppText} from '../../components/common/AppText';
import {Button} from '../../components/common/Button';
import {Notice} from '../../components/common/Notice';
import {useRuntime} from '../../shared/hooks/account/useRuntime';
import {useAction} from '../../shared/hooks/useAction';
import {useRequestAction} from '../../shared/hooks/useRequestAction';
import {useServices} from '../../shared/hooks/useServices';
import {createStyles, radius, spacing} from '../../styles';

type Props = {identity: AccountIdentity};

export function AccessNotGrantedScreen({identity}: Props): ReactElement {
  const {t} = useTranslation();
  const {auth} = useRuntime();
  const [isStillDenied, setIsStillDenied] = useState(false);
  const [isCodeSheetOpen, setIsCodeSheetOpen] = useState(false);
  const signOut = useAction(() => auth.signOut());
  const checkAgain = useRequestAction(async () => {
    setIsStillDenied(false);
    const isMember = await auth.checkMembership();
    setIsStillDenied(!isMember);
  });
  const {email} = identity;

  return (
    <BrandScreen
      footer={
        <View>
          <AppText variant="caption" color="textSecondary" isCentered>
            {t('auth.noAccess.signedInAs', {email})}
          </AppText>
          <Button
            variant="link"
            label={t('settings.signOut.label')}
            onPress={signOut.run}
          />
        </View>
      }>
      <StatusMessage
        title={t('auth.noAccess.title')}
        message={t('auth.noAccess.message')}
      />
      <AccountIdentifier accountId={identity.account_id} />
      <Button
        label={t('auth.noAccess.checkAgain')}
        isLoading={checkAgain.isRunning}
        onPress={checkAgain.run}
      />
      {isStillDenied && (
        <Notice tone="warning" message={t('auth.noAccess.unchanged')} />
      )}
      <Button
        variant="secondary"
        label={t('auth.noAccess.enterCode')}
        onPress={() => setIsCodeSheetOpen(true)}
      />
      {isCodeSheetOpen && (
        <InvitationCodeSheet
          email={email}
          onClose={() => setIsCodeSheetOpen(false)}
        />
      )}
    </BrandScreen>
  );
}

function AccountIdentifier({accountId}: {accountId: string}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {sharing} = useServices().files;
  const share = useAction(() =>
    sharing.shareText(t('auth.noAccess.shareText', {accountId})),
  );
  return (
    <View style={styles.identifier}>
      <View>
        <AppText variant="caption" color="textSecondary">
          {t('auth.noAccess.accountId')}
        </AppText>
        <AppText variant="title" selectable style={styles.accountId}>
          {accountId}
        </AppText>
      </View>
      <Button
        variant="link"
        icon={Share2}
        label={t('auth.noAccess.share')}
        onPress={share.run}
      />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  identifier: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.background,
  },
  accountId: {letterSpacing: 1, writingDirection: 'ltr'},
}));
