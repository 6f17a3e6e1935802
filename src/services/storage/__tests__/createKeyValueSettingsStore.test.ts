import { DEFAULT_SETTINGS } from '@/cards';
import { createFakeStorage } from '@test/fakes/createFakeStorage';

import { createKeyValueSettingsStore } from '../createKeyValueSettingsStore';

function setUpSettingsStore(json: string) {
  const storage = createFakeStorage();
  storage.records.set('settings', json);
  return { storage, settingsStore: createKeyValueSettingsStore(storage) };
}

describe('createKeyValueSettingsStore', () => {
  it('loads the defaults on a fresh install', async () => {
    expect(await createKeyValueSettingsStore(createFakeStorage()).load()).toEqual({
      schemaVersion: 1,
      listSort: 'updated',
      theme: 'system',
      textSize: 'medium',
      paperSize: 'letter',
    });
  });

  it.each(['{', 'null', '[]'])('loads the defaults for the record %j', async (json) => {
    expect(await setUpSettingsStore(json).settingsStore.load()).toEqual(DEFAULT_SETTINGS);
  });

  it('keeps the valid fields beside an invalid one', async () => {
    const { settingsStore } = setUpSettingsStore('{"theme":"sepia","paperSize":"a4"}');

    expect(await settingsStore.load()).toEqual({ ...DEFAULT_SETTINGS, paperSize: 'a4' });
  });

  it('does not overwrite a record with a newer schemaVersion', async () => {
    const json = '{"schemaVersion":2,"font":"serif"}';
    const { storage, settingsStore } = setUpSettingsStore(json);

    await expect(settingsStore.update({ theme: 'dark' })).rejects.toThrow('schemaVersion 2');
    expect(storage.records.get('settings')).toBe(json);
  });
});
