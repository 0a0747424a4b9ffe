import '@expo/metro-runtime';
import { i18n } from '@divit/domain/i18n/strings';
import { App } from '@divit/mobile-app/src/App';
import { portableServices } from '@divit/mobile-app/src/lib/portableServices';
import type { Services } from '@divit/mobile-app/src/lib/services';
import { registerRootComponent } from 'expo';
import { router } from 'expo-router';
import { BrowserDayPicker } from './browser/BrowserDayPicker';
import { browserPrinting } from './browser/browserPrinting';
import { browserVault } from './browser/browserVault';

const services: Services = {
  ...portableServices(process.env.EXPO_PUBLIC_SERVER_URL || location.origin),
  ...browserPrinting,
  vault: browserVault,
  DayPicker: BrowserDayPicker,
  deviceName: 'Browser',
};

document.title = 'Divit';
i18n.on('languageChanged', (language) => (document.documentElement.lang = language));
// Lets tests, benchmarks and the browser's console open any screen without a reload.
Object.assign(globalThis, { router });

registerRootComponent(() => <App services={services} />);
