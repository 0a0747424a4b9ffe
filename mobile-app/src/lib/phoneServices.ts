import { Platform } from 'react-native';
import { SystemDayPicker } from './dates/SystemDayPicker';
import { portableServices } from './portableServices';
import { phonePrinting } from './printing/phonePrinting';
import type { Services } from './services';
import { secureVault } from './storage/secureVault';

function modelName(): string {
  if (Platform.OS === 'android') return `${Platform.constants.Brand} ${Platform.constants.Model}`;
  return Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone';
}

export function phoneServices(serverUrl: string): Services {
  return {
    ...portableServices(serverUrl),
    ...phonePrinting,
    vault: secureVault,
    DayPicker: SystemDayPicker,
    deviceName: modelName(),
  };
}
