import { i18n } from '@divit/domain/i18n/strings';
import { useSelector } from '@legendapp/state/react';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import type { Services } from './lib/services';
import { Session } from './lib/session/session';
import { SessionContext } from './providers/session';
import { routeFiles } from './routeFiles';
import { FONT_FILES } from './theme/typeScale';

export function App({ services }: { services: Services }) {
  const [session] = useState(() => new Session(services));
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const started = useSelector(session.started$);
  const ready = started && (fontsLoaded || fontError !== null);

  useEffect(() => {
    void session.start();
    return () => session.stop();
  }, [session]);

  useEffect(() => {
    if (ready) hideSplash();
  }, [ready]);

  if (!ready) return null;
  return (
    <SessionContext value={session}>
      <I18nextProvider i18n={i18n}>
        <GestureHandlerRootView>
          <ExpoRoot context={routeFiles} />
        </GestureHandlerRootView>
      </I18nextProvider>
    </SessionContext>
  );
}
