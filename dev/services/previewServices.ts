import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { Services } from '@/services';
import { clipboard } from '@/services/clipboard';
import { createKeyValueCardStore } from '@/services/storage/createKeyValueCardStore';
import { createKeyValueSettingsStorage } from '@/services/storage/createKeyValueSettingsStorage';

import { browserFileService } from './browserFileService';
import { browserPdfExporter } from './browserPdfExporter';
import { browserTextSharer } from './browserTextSharer';

const VIBRATION_DURATION_MS = 10;

export const previewServices: Services = {
  cardStore: createKeyValueCardStore(AsyncStorage),
  settingsStorage: createKeyValueSettingsStorage(AsyncStorage),
  pdfExporter: browserPdfExporter,
  clipboard,
  textSharer: browserTextSharer,
  files: browserFileService,
  haptics: {
    triggerFeedback() {
      // Chromium logs an error for a vibration before the first user gesture.
      if ('vibrate' in navigator && navigator.userActivation.hasBeenActive) {
        navigator.vibrate(VIBRATION_DURATION_MS);
      }
    },
  },
  createId: randomUUID,
};
