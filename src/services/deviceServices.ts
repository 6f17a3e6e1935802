import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { Services } from '.';
import { clipboard } from './clipboard';
import { fileService } from './files/fileService';
import { haptics } from './haptics';
import { pdfExporter } from './pdfExporter';
import { createKeyValueCardStore } from './storage/createKeyValueCardStore';
import { createKeyValueSettingsStore } from './storage/createKeyValueSettingsStore';
import { textSharer } from './textSharer';

export const deviceServices: Services = {
  cardStore: createKeyValueCardStore(AsyncStorage),
  settingsStore: createKeyValueSettingsStore(AsyncStorage),
  pdfExporter,
  clipboard,
  textSharer,
  files: fileService,
  haptics,
  createId: randomUUID,
};
