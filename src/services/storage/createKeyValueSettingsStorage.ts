import {
  DEFAULT_SETTINGS,
  hasNewerSchemaVersion,
  parseSettingsRecord,
  type Settings,
} from '@/cards';

import type { SettingsStorage } from '..';
import { createTaskQueue } from '../createTaskQueue';
import type { KeyValueStorage } from './keyValueStorage';

const SETTINGS_KEY = 'settings';

export function createKeyValueSettingsStorage(storage: KeyValueStorage): SettingsStorage {
  const enqueueTask = createTaskQueue();

  async function readSettings(): Promise<Settings> {
    const json = await storage.getItem(SETTINGS_KEY);
    return json === null ? DEFAULT_SETTINGS : parseSettingsRecord(json);
  }

  return {
    load: () => enqueueTask(readSettings),
    update: (changes) =>
      enqueueTask(async () => {
        const storedSettings = await readSettings();
        if (hasNewerSchemaVersion(storedSettings)) {
          throw new Error(
            `Cannot overwrite settings with newer schemaVersion ${storedSettings.schemaVersion}`,
          );
        }
        const settings = { ...storedSettings, ...changes };
        await storage.setItem(SETTINGS_KEY, JSON.stringify(settings));
        return settings;
      }),
  };
}
