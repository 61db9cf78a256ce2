import {QueryClientProvider} from '@tanstack/react-query';
import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {I18nextProvider} from 'react-i18next';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';
import {RootNavigator} from './routes/RootNavigator';
import {UnexpectedErrorScreen} from './screens/Auth/UnexpectedErrorScreen';
import type {AppServices} from './services/interfaces';
import {usePreferences} from './shared/hooks/account/usePreferences';
import {RuntimeProvider} from './shared/hooks/account/useRuntime';
import {useStartedRuntime} from './shared/hooks/account/useStartedRuntime';
import {ServicesProvider} from './shared/hooks/useServices';
import {createI18n} from './shared/i18n/createI18n';
import {createQueryClient} from './shared/query/queryClient';

type Props = {services: AppServices};

export function App({services}: Props): ReactElement | null {
  const [queryClient] = useState(createQueryClient);
  const runtime = useStartedRuntime(services, queryClient);
  if (!runtime) {
    return null;
  }
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesProvider value={services}>
          <RuntimeProvider value={runtime}>
            <StoreProvider store={runtime.store}>
              <QueryClientProvider client={queryClient}>
                <LanguageProvider>
                  <ErrorBoundary FallbackComponent={UnexpectedErrorScreen}>
                    <RootNavigator />
                  </ErrorBoundary>
                </LanguageProvider>
              </QueryClientProvider>
            </StoreProvider>
          </RuntimeProvider>
        </ServicesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function LanguageProvider({children}: PropsWithChildren): ReactElement {
  const {language} = usePreferences();
  const [i18n] = useState(() => createI18n(language));

  useEffect(() => {
    if (i18n.language !== language) {
      i18n.changeLanguage(language);
    }
  }, [i18n, language]);

  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
