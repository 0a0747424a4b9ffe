import { useSelector } from '@legendapp/state/react';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { useColorScheme } from 'react-native';
import { OverlayOutlet } from '../../components/OverlayOutlet';
import { ToastTimer } from '../../components/Toast';
import { createOverlays, OverlayContext } from '../../providers/overlays';
import { useSession } from '../../providers/session';
import { DARK, LIGHT } from '../../theme/palette';
import { PaletteContext } from '../../theme/theme';
import { PlainStack } from './PlainStack';

export function RootFrame() {
  const session = useSession();
  const signedIn = useSelector(() => session.desk.get() !== null);
  const [overlays] = useState(createOverlays);

  // A question or a toast can name a pupil, and a session can end while one is open.
  useEffect(() => {
    if (signedIn) return;
    overlays.question.get()?.answer(false);
    overlays.note.set(null);
  }, [signedIn, overlays]);

  return (
    <PaletteContext value={useColorScheme() === 'dark' ? DARK : LIGHT}>
      <OverlayContext value={overlays}>
        <StatusBar style={signedIn ? 'auto' : 'light'} />
        <PlainStack>
          <Stack.Screen name="index" />
          <Stack.Protected guard={signedIn}>
            <Stack.Screen name="(app)" />
          </Stack.Protected>
          <Stack.Protected guard={!signedIn}>
            <Stack.Screen name="(auth)" />
          </Stack.Protected>
        </PlainStack>
        <OverlayOutlet />
        <ToastTimer />
      </OverlayContext>
    </PaletteContext>
  );
}
