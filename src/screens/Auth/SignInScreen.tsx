import {loginRequestSchema, type LoginRequest} from '@chartwren/domain';
import {zodResolver} from '@hookform/resolvers/zod';
import {useIsFocused} from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {BrandScreen} from '../../components/auth/BrandScreen';
import {CredentialField} from '../../components/auth/CredentialField';
import {AppText} from '../../components/common/AppText';
import {Button} from '../../components/common/Button';
import {Icon} from '../../components/common/Icon';
import {Notice} from '../../components/common/Notice';
import {RequestErrorNotice} from '../../components/common/RequestErrorNotice';
import type {AuthScreenProps} from '../../routes/types';
import {useRuntime} from '../../shared/hooks/account/useRuntime';
import {useFormRequest} from '../../shared/hooks/useFormRequest';
import {useAppSelector} from '../../shared/redux/hooks';
import {spacing} from '../../styles';

export function SignInScreen({
  navigation,
}: AuthScreenProps<'SignIn'>): ReactElement {
  const {t} = useTranslation();
  const {auth} = useRuntime();
  const isFocused = useIsFocused();
  const lastSession = useAppSelector(({session}) =>
    session.status === 'signed_out' ? session : null,
  );
  const {control, handleSubmit, getValues, setFocus} = useForm({
    resolver: zodResolver(loginRequestSchema),
    defaultValues: {email: lastSession?.email ?? '', password: ''},
  });
  const signIn = useFormRequest((request: LoginRequest) =>
    auth.signIn(request),
  );
  const submitForm = handleSubmit(signIn.run);

  function openScreen(name: 'CreateAccount' | 'ResetPassword'): void {
    navigation.navigate(name, {email: getValues('email')});
  }

  return (
    <BrandScreen isFocused={isFocused} footer={<AccessNotice />}>
      {lastSession?.notice && (
        <Notice
          tone="warning"
          message={t(`auth.signIn.${lastSession.notice}`)}
        />
      )}
      <CredentialField
        kind="email"
        control={control}
        name="email"
        label={t('auth.email')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <CredentialField
        kind="password"
        control={control}
        name="password"
        label={t('auth.password')}
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <RequestErrorNotice error={signIn.error} />
      <Button
        label={t('auth.signIn.submit')}
        isLoading={signIn.isRunning}
        onPress={submitForm}
        style={styles.submit}
      />
      <View style={styles.links}>
        <Button
          variant="link"
          label={t('auth.createAccount.title')}
          onPress={() => openScreen('CreateAccount')}
        />
        <Button
          variant="link"
          label={t('auth.resetPassword.title')}
          onPress={() => openScreen('ResetPassword')}
        />
      </View>
    </BrandScreen>
  );
}

function AccessNotice(): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={styles.notice}>
      <Icon icon={ShieldCheck} color="textSecondary" />
      <AppText variant="caption" color="textSecondary">
        {t('auth.signIn.notice')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  submit: {marginTop: spacing.xs},
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginVertical: -spacing.sm,
  },
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
  },
});
