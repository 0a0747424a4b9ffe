import { networkInterfaces } from 'node:os';
import { runOrExplain, StartupError } from '@divit/backend/config/startupError';
import { runExpo } from './expo';
import { announce, stopTogether } from './launch';
import { freePort } from './ports';
import { startRealStack } from './realStack';

function addressOnThisNetwork(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const address = addresses.find((one) => one?.family === 'IPv4' && !one.internal)?.address;
  if (!address)
    throw new StartupError('This computer is on no network. Join the phone’s, or set HOST.');
  return address;
}

await runOrExplain(async () => {
  const host = process.env.HOST || addressOnThisNetwork();
  const port = await freePort('APP_PORT');
  const stack = await startRealStack(host, []);
  const environment = { EXPO_PUBLIC_SERVER_URL: stack.url, REACT_NATIVE_PACKAGER_HOSTNAME: host };
  stopTogether(
    stack,
    runExpo('mobile-app', ['start', '--go', '--port', String(port)], environment),
  );
  announce(`exp://${host}:${port} (open it in Expo Go)`, stack);
});
