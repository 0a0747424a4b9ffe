import type { Clock } from '@divit/domain/dates/days';
import type { Language } from '@divit/domain/i18n/language';
import type { ComponentType } from 'react';
import type { Transport } from './api/transport';
import type { DayPickerProps } from './dates/dayPicker';
import type { PickFile } from './files/pickedFile';
import type { PaperServices } from './printing/printing';
import type { OpenSocket } from './socket/liveSocket';
import type { KeyValueStore, Vault } from './storage/stores';

/** What signing in and syncing need. None of it involves a screen. */
export type CoreServices = {
  serverUrl: string;
  transport: Transport;
  openSocket: OpenSocket;
  storage: KeyValueStore;
  vault: Vault;
  clock: Clock;
  newId: () => string;
  deviceLanguage: Language;
  deviceName: string;
  /** Deletes the files that printing, sharing and picking left behind. */
  clearFiles: () => Promise<void>;
};

/** Everything outside the app's own code. An entry point builds it and hands it to `App`. */
export type Services = CoreServices &
  PaperServices & { pickFile: PickFile; DayPicker: ComponentType<DayPickerProps> };
