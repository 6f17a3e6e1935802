import { createStore, type StoreApi } from 'zustand/vanilla';

import { DEFAULT_SETTINGS, type Settings, type SettingsChanges } from '@/cards';
import type { Services } from '@/services';

export interface SettingsState {
  isLoaded: boolean;
  settings: Settings;
  /** Never rejects: unreadable settings fall back to the defaults. */
  loadSettings(): Promise<void>;
  /** Rejects, and leaves `settings` unchanged, if the changes cannot be stored. */
  updateSettings(changes: SettingsChanges): Promise<void>;
}

export function createSettingsStore({
  settingsStorage,
}: Pick<Services, 'settingsStorage'>): StoreApi<SettingsState> {
  return createStore<SettingsState>()((set) => ({
    isLoaded: false,
    settings: DEFAULT_SETTINGS,

    async loadSettings() {
      const settings = await settingsStorage.load().catch(() => DEFAULT_SETTINGS);
      set({ isLoaded: true, settings });
    },

    async updateSettings(changes) {
      set({ settings: await settingsStorage.update(changes) });
    },
  }));
}
