import { DEFAULT_SETTINGS } from '@/cards';
import { createFakeServices } from '@test/fakes/createFakeServices';

import { createSettingsStore } from '../createSettingsStore';

describe('createSettingsStore', () => {
  it('loads the changes of an earlier run', async () => {
    const services = createFakeServices();
    await createSettingsStore(services).getState().updateSettings({ theme: 'dark' });
    const store = createSettingsStore(services);

    await store.getState().loadSettings();

    expect(store.getState()).toMatchObject({ isLoaded: true, settings: { theme: 'dark' } });
  });

  it('falls back to the defaults if storage cannot be read', async () => {
    const services = createFakeServices();
    services.storage.shouldFailReads = true;
    const store = createSettingsStore(services);

    await store.getState().loadSettings();

    expect(store.getState()).toMatchObject({ isLoaded: true, settings: DEFAULT_SETTINGS });
  });

  it('keeps both of two concurrent changes', async () => {
    const store = createSettingsStore(createFakeServices());
    const { updateSettings } = store.getState();

    await Promise.all([updateSettings({ theme: 'dark' }), updateSettings({ paperSize: 'a4' })]);

    expect(store.getState().settings).toMatchObject({ theme: 'dark', paperSize: 'a4' });
  });

  it('rejects and keeps the settings if the write fails', async () => {
    const services = createFakeServices();
    services.storage.shouldFailWrites = true;
    const store = createSettingsStore(services);

    await expect(store.getState().updateSettings({ theme: 'dark' })).rejects.toThrow();
    expect(store.getState().settings).toEqual(DEFAULT_SETTINGS);
  });
});
