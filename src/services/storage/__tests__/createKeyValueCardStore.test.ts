import { buildCard } from '@test/factories';
import { createFakeStorage } from '@test/fakes/createFakeStorage';

import { createKeyValueCardStore } from '../createKeyValueCardStore';

const card = buildCard({ body: 'Draft' });
const otherCard = buildCard({ id: 'other' });

async function setUpCardStore() {
  const storage = createFakeStorage();
  const cardStore = createKeyValueCardStore(storage);
  await cardStore.save(card);
  return { storage, cardStore };
}

describe('createKeyValueCardStore', () => {
  it('reads a record without a schemaVersion as version 1', async () => {
    const { storage, cardStore } = await setUpCardStore();
    storage.records.set('card:other', JSON.stringify(otherCard));

    expect(await cardStore.list()).toEqual({ cards: [card, otherCard], unreadableCardIds: [] });
  });

  it('ignores keys that are not cards', async () => {
    const { storage, cardStore } = await setUpCardStore();
    storage.records.set('settings', '{}');

    expect(await cardStore.list()).toEqual({ cards: [card], unreadableCardIds: [] });
  });

  it.each([
    ['truncated JSON', '{"id":"other","title":"Es'],
    ['an empty value', ''],
    ['null', 'null'],
    ['a missing field', JSON.stringify({ ...otherCard, body: undefined })],
    ['an invalid date', JSON.stringify({ ...otherCard, updatedAt: '2027-13-01T00:00:00.000Z' })],
    ['the id of another card', JSON.stringify(card)],
    ['a newer schemaVersion', JSON.stringify({ ...otherCard, schemaVersion: 2 })],
  ])('skips and preserves a record with %s', async (_, json) => {
    const { storage, cardStore } = await setUpCardStore();
    storage.records.set('card:other', json);

    expect(await cardStore.list()).toEqual({ cards: [card], unreadableCardIds: ['other'] });
    expect(storage.records.get('card:other')).toBe(json);
  });

  it('skips only the record that rejects multiGet', async () => {
    const { storage, cardStore } = await setUpCardStore();
    await cardStore.save(otherCard);
    storage.unreadableKeys.add('card:other');

    expect(await cardStore.list()).toEqual({ cards: [card], unreadableCardIds: ['other'] });
  });

  it('rejects if the keys cannot be listed', async () => {
    const { storage, cardStore } = await setUpCardStore();
    storage.shouldFailReads = true;

    await expect(cardStore.list()).rejects.toThrow('getAllKeys');
  });

  it('does not replace a record with one that could not be read back', async () => {
    const { cardStore } = await setUpCardStore();

    await expect(cardStore.save({ ...card, title: '' })).rejects.toThrow();
    expect((await cardStore.list()).cards).toEqual([card]);
  });
});
