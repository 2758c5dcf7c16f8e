import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DialogHost } from './src/components/DialogHost';
import { ToastHost } from './src/components/ToastHost';
import './src/i18n';
import { Root } from './src/navigation/Root';
import { GestureRoot } from './src/platform/GestureRoot';
import { followAppState } from './src/platform/appState';
import { ServicesContext, type Services } from './src/services';
import { restoreSession } from './src/stores/session';
import { restoreSettings } from './src/stores/settings';
import { ThemeContext, useChosenTheme } from './src/theme/useTheme';

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }) {
  const [ready, setReady] = useState(false);
  const theme = useChosenTheme();

  useEffect(() => followAppState(), []);
  useEffect(() => {
    // Storage that can't be read leaves the defaults, and the sign-in screen.
    void Promise.allSettled([restoreSettings(services.storage), restoreSession(services)]).then(() => {
      setReady(true);
      SplashScreen.hide();
    });
  }, [services]);

  if (!ready) return null;
  return (
    <ServicesContext value={services}>
      <ThemeContext value={theme}>
        <GestureRoot>
          <SafeAreaProvider>
            <Root />
            <DialogHost />
            <ToastHost />
            <StatusBar style="light" />
          </SafeAreaProvider>
        </GestureRoot>
      </ThemeContext>
    </ServicesContext>
  );
}
