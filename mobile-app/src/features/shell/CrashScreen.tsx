import { router, type ErrorBoundaryProps } from 'expo-router';
import { Screen } from '../../components/Screen';
import { ErrorCard } from '../../components/States';
import { useStrings } from '../../lib/i18n/useStrings';
import { shellStrings } from './strings';

/** Takes the place of a screen that could not be drawn, which would otherwise close the app. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  return (
    <Screen
      root={!router.canGoBack()}
      title="Divit"
      subtitle={useStrings(shellStrings)('recordsSafe')}
    >
      <ErrorCard error={error} onRetry={retry} />
    </Screen>
  );
}
