import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { usePalette } from '../../theme/theme';

/** A stack whose screens draw their own heads. */
export function PlainStack({ children }: { children?: ReactNode }) {
  const contentStyle = { backgroundColor: usePalette().page };
  return <Stack screenOptions={{ headerShown: false, contentStyle }}>{children}</Stack>;
}
