import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { DialogHost } from './components/ui/DialogHost';
import { Notices } from './components/ui/Notices';
import { reportCrash } from './crashReports/crashReports';
import { forgetAddress } from './navigation/linking';
import { SignedIn } from './navigation/SignedIn';
import { CrashScreen } from './screens/CrashScreen';
import { PasswordScreen } from './screens/PasswordScreen';
import { SignInScreen } from './screens/SignInScreen';
import { restoreSession, useSession } from './store/session';
import { FONT_FILES, PaletteProvider } from './theme';

SplashScreen.preventAutoHideAsync();

function showCrash(error) {
  SplashScreen.hide();
  reportCrash(error);
}

function CurrentScreen() {
  const { ready, account, passwordPrompt } = useSession();
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const canShow = ready && Boolean(hasFonts || fontError);

  useEffect(() => {
    if (canShow) SplashScreen.hide();
  }, [canShow]);

  if (!canShow) return null;
  if (!account) return <SignInScreen />;
  return passwordPrompt ? <PasswordScreen /> : <SignedIn key={account} />;
}

export function App() {
  useEffect(() => {
    restoreSession();
  }, []);

  return (
    <SafeAreaProvider>
      <PaletteProvider>
        <StatusBar style="auto" />
        <ErrorBoundary FallbackComponent={CrashScreen} onError={showCrash} onReset={forgetAddress}>
          <CurrentScreen />
          <Notices />
          <DialogHost />
        </ErrorBoundary>
      </PaletteProvider>
    </SafeAreaProvider>
  );
}
