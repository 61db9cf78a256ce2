import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {useMemo, type PropsWithChildren, type ReactElement} from 'react';
import {StatusBar, useColorScheme, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {BackgroundCover} from '../components/auth/BackgroundCover';
import {LoadingState} from '../components/common/LoadingState';
import {OverlayProvider} from '../components/overlays/OverlayProvider';
import {AccessNotGrantedScreen} from '../screens/Auth/AccessNotGrantedScreen';
import {LockScreen} from '../screens/Auth/LockScreen';
import {StartupFailureScreen} from '../screens/Auth/StartupFailureScreen';
import {AccountProvider} from '../shared/hooks/account/useAccount';
import {useRuntime} from '../shared/hooks/account/useRuntime';
import {useIsRightToLeft} from '../shared/hooks/useIsRightToLeft';
import {useAppSelector} from '../shared/redux/hooks';
import type {SessionState} from '../shared/redux/sessionSlice';
import {createStyles, useColors} from '../styles';
import {AppNavigator} from './AppNavigator';
import {AuthNavigator} from './AuthNavigator';

/** Shows the screens of the current session state. */
export function RootNavigator(): ReactElement {
  const styles = useStyles();
  const isDark = useColorScheme() === 'dark';
  const session = useAppSelector(state => state.session);
  return (
    <SafeAreaView edges={['left', 'right']} style={styles.root}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {session.status === 'ready' ? (
        <AccountScreens />
      ) : (
        <OverlayProvider key={session.status}>
          <AccessScreens session={session} />
        </OverlayProvider>
      )}
    </SafeAreaView>
  );
}

function AccessScreens({session}: {session: SessionState}): ReactElement {
  const styles = useStyles();
  switch (session.status) {
    case 'signed_out':
      return (
        <ThemedNavigationContainer>
          <AuthNavigator />
        </ThemedNavigationContainer>
      );
    case 'no_access':
      return <AccessNotGrantedScreen identity={session.identity} />;
    case 'failed':
      return (
        <StartupFailureScreen key={session.failure} failure={session.failure} />
      );
    default:
      return (
        <View style={styles.loading}>
          <LoadingState />
        </View>
      );
  }
}

/** The screens stay mounted under the lock, so unsaved input survives it. */
function AccountScreens(): ReactElement {
  const styles = useStyles();
  const account = useRuntime().sessions.getAccount();
  const isLocked = useAppSelector(state => state.lock.status !== 'unlocked');
  return (
    <AccountProvider value={account}>
      <OverlayProvider isHidden={isLocked}>
        <ThemedNavigationContainer>
          <AppNavigator />
        </ThemedNavigationContainer>
      </OverlayProvider>
      <BackgroundCover />
      {isLocked && (
        <View style={styles.lock}>
          <OverlayProvider>
            <LockScreen />
          </OverlayProvider>
        </View>
      )}
    </AccountProvider>
  );
}

function ThemedNavigationContainer({
  children,
}: PropsWithChildren): ReactElement {
  const {background} = useColors();
  const direction = useIsRightToLeft() ? 'rtl' : 'ltr';
  const theme = useMemo(
    () => ({...DefaultTheme, colors: {...DefaultTheme.colors, background}}),
    [background],
  );
  return (
    <NavigationContainer direction={direction} theme={theme}>
      {children}
    </NavigationContainer>
  );
}

const useStyles = createStyles(colors => ({
  root: {flex: 1, backgroundColor: colors.background},
  loading: {flex: 1, justifyContent: 'center'},
  lock: {position: 'absolute', top: 0, bottom: 0, start: 0, end: 0},
}));
