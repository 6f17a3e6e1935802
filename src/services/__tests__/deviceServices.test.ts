import AsyncStorage from '@react-native-async-storage/async-storage';

import { sortCardsByLastEdit } from '@/cards';
import { buildCard } from '@test/factories';
import { VERSION_1_CARDS } from '@test/fixtures/version1/expectedCards';
import version1Records from '@test/fixtures/version1/storage.json';

import { deviceServices } from '../deviceServices';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const { cardStore, settingsStorage } = deviceServices;

beforeEach(() => AsyncStorage.clear());

describe('the stores on AsyncStorage', () => {
  it('open the cards of the version 1 fixture', async () => {
    await AsyncStorage.multiSet(Object.entries(version1Records));

    expect(sortCardsByLastEdit((await cardStore.list()).cards)).toEqual(VERSION_1_CARDS);
  });

  it('open the settings of the version 1 fixture', async () => {
    await AsyncStorage.multiSet(Object.entries(version1Records));

    expect(await settingsStorage.load()).toMatchObject({
      theme: 'dark',
      textSize: 'large',
      paperSize: 'a4',
    });
  });

  it('write the version 1 format', async () => {
    await Promise.all(VERSION_1_CARDS.map(cardStore.save));
    await settingsStorage.update({ theme: 'dark', textSize: 'large', paperSize: 'a4' });

    const records = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(Object.fromEntries(records)).toEqual(version1Records);
  });

  it('remove the key of a deleted card', async () => {
    const card = buildCard();
    await cardStore.save(card);

    await cardStore.remove(card.id);

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });
});
