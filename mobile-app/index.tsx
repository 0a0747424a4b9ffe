import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { App } from './src/App';
import { configuredServerUrl } from './src/config/serverUrl';
import { phoneServices } from './src/lib/phoneServices';

void preventAutoHideAsync();

const services = phoneServices(configuredServerUrl());

registerRootComponent(() => <App services={services} />);
