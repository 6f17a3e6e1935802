import { DEFAULT_SETTINGS } from '@/cards';
import { createFakeStorage } from '@test/fakes/createFakeStorage';

import { createKeyValueSettingsStorage } from '../createKeyValueSettingsStorage';

function setUpSettingsStore(json: string) {
  const storage = createFakeStorage();
  storage.records.set('settings', json);
  return { storage, settingsStorage: createKeyValueSettingsStorage(storage) };
}

describe('createKeyValueSettingsStorage', () => {
  it('loads the defaults on a fresh install', async () => {
    expect(await createKeyValueSettingsStorage(createFakeStorage()).load()).toEqual({
      schemaVersion: 1,
      listSort: 'updated',
      theme: 'system',
      textSize: 'medium',
      paperSize: 'letter',
    });
  });

  it.each(['{', 'null', '[]'])('loads the defaults for the record %j', async (json) => {
    expect(await setUpSettingsStore(json).settingsStorage.load()).toEqual(DEFAULT_SETTINGS);
  });

  it('keeps the valid fields beside an invalid one', async () => {
    const { settingsStorage } = setUpSettingsStore('{"theme":"sepia","paperSize":"a4"}');

    expect(await settingsStorage.load()).toEqual({ ...DEFAULT_SETTINGS, paperSize: 'a4' });
  });

  it('does not overwrite a record with a newer schemaVersion', async () => {
    const json = '{"schemaVersion":2,"font":"serif"}';
    const { storage, settingsStorage } = setUpSettingsStore(json);

    await expect(settingsStorage.update({ theme: 'dark' })).rejects.toThrow('schemaVersion 2');
    expect(storage.records.get('settings')).toBe(json);
  });
});
