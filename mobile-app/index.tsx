import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { App } from './src/App';
import { configuredServerUrl } from './src/config/serverUrl';
import { NoServerScreen } from './src/features/shell/NoServerScreen';
import { phoneServices } from './src/lib/phoneServices';

void preventAutoHideAsync();

const serverUrl = configuredServerUrl();
const services = serverUrl ? phoneServices(serverUrl) : null;

registerRootComponent(() => (services ? <App services={services} /> : <NoServerScreen />));
