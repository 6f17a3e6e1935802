import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { Services } from '.';
import { clipboard } from './clipboard';
import { fileService } from './files/fileService';
import { haptics } from './haptics';
import { pdfExporter } from './pdfExporter';
import { createKeyValueCardStore } from './storage/createKeyValueCardStore';
import { createKeyValueSettingsStorage } from './storage/createKeyValueSettingsStorage';
import { textSharer } from './textSharer';

export const deviceServices: Services = {
  cardStore: createKeyValueCardStore(AsyncStorage),
  settingsStorage: createKeyValueSettingsStorage(AsyncStorage),
  pdfExporter,
  clipboard,
  textSharer,
  files: fileService,
  haptics,
  createId: randomUUID,
};
