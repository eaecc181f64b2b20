import {useFonts} from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import {useEffect} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {CrashScreen} from './src/features/crash';
import RootNavigator from './src/navigation/RootNavigator';
import {ServicesContext} from './src/services/ServicesContext';
import {persistSession, restoreSession} from './src/services/session';
import {useSessionStore} from './src/store/sessionStore';
import {FONT_SOURCES} from './src/theme/fonts';
import ThemeProvider from './src/theme/ThemeProvider';

SplashScreen.preventAutoHideAsync();

const App = ({services}) => {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const isSessionRestored = useSessionStore(state => state.isRestored);
  const userId = useSessionStore(state => state.user?.id);

  useEffect(() => {
    restoreSession(services.tokenStorage);
    return persistSession(services.tokenStorage);
  }, [services]);

  useEffect(() => {
    if (!isSessionRestored) {
      return;
    }
    services.crashReporter.setUserId(userId);
    if (!userId) {
      services.push.cancelReminders();
    }
  }, [services, isSessionRestored, userId]);

  if (!isSessionRestored || !(areFontsLoaded || fontError)) {
    return null;
  }
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <ThemeProvider>
            <ErrorBoundary
              FallbackComponent={CrashScreen}
              onError={error => services.crashReporter.recordError(error)}>
              {/* The key discards all cached data and screen state when the account changes. */}
              <RootNavigator key={userId} userId={userId} />
            </ErrorBoundary>
          </ThemeProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

export default App;
