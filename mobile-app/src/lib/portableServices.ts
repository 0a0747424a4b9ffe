import AsyncStorage from '@react-native-async-storage/async-storage';
import { uuid } from 'expo-modules-core';
import { httpTransport } from './api/httpTransport';
import { pickDocument } from './files/pickDocument';
import { deviceLanguage } from './i18n/deviceLanguage';
import type { Services } from './services';
import { socketIoOpener } from './socket/socketIo';

/** The real services that need no phone. */
export function portableServices(serverUrl: string) {
  return {
    serverUrl,
    transport: httpTransport(serverUrl),
    openSocket: socketIoOpener(serverUrl),
    storage: AsyncStorage,
    pickFile: pickDocument,
    clock: () => new Date(),
    newId: uuid.v4,
    deviceLanguage: deviceLanguage(),
  } satisfies Partial<Services>;
}
