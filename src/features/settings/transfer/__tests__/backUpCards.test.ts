import { MAX_BACKUP_BYTE_COUNT, MAX_BODY_LENGTH, parseBackup } from '@/cards';
import { createCardListStore } from '@/store/cardList/createCardListStore';
import { buildCard } from '@test/factories';
import { createFakeServices, type FakeServices } from '@test/fakes/createFakeServices';
import { createLoadedCardList } from '@test/fakes/createLoadedCardList';

import { backUpCards } from '..';

const card = buildCard({ body: 'Draft' });

function parseSharedBackup(services: FakeServices) {
  return parseBackup(services.files.shareBackupFile.mock.lastCall?.[1] ?? new Uint8Array());
}

// An edit starts the autosave timer, which must not outlive the test.
beforeEach(() => jest.useFakeTimers());

describe('backUpCards', () => {
  it('has nothing to report after a complete backup', async () => {
    const { services, store } = await createLoadedCardList([card]);

    expect(await backUpCards(services, store)).toBeNull();
  });

  it('names the file after the date', async () => {
    const { services, store } = await createLoadedCardList([card]);

    await backUpCards(services, store);

    expect(services.files.shareBackupFile.mock.lastCall?.[0]).toMatch(
      /^Inktally backup \d{4}-\d\d-\d\d \d\d\.\d\d\.json$/,
    );
  });

  it('includes edits that could not be saved', async () => {
    const { services, store } = await createLoadedCardList([card]);
    services.storage.shouldFailWrites = true;
    store.getState().updateCardBody(card.id, 'Unsaved');
    await store.getState().savePendingChanges();

    await backUpCards(services, store);

    expect(parseSharedBackup(services)).toMatchObject({ cards: [{ body: 'Unsaved' }] });
  });

  it('warns that unreadable cards are left out', async () => {
    const services = createFakeServices([card]);
    services.storage.records.set('card:corrupt', '{');
    const store = createCardListStore(services);
    await store.getState().loadCards();

    expect(await backUpCards(services, store)).toEqual({
      tone: 'warning',
      title: 'The backup is incomplete',
      details: ["1 card couldn't be opened, so can't be backed up."],
    });
  });

  it('writes no file without cards', async () => {
    const { services, store } = await createLoadedCardList();

    expect(await backUpCards(services, store)).toMatchObject({ title: 'Nothing to back up' });
    expect(services.files.shareBackupFile).not.toHaveBeenCalled();
  });

  it('writes no file before the cards are loaded', async () => {
    const services = createFakeServices([card]);

    expect(await backUpCards(services, createCardListStore(services))).toMatchObject({
      tone: 'error',
    });
    expect(services.files.shareBackupFile).not.toHaveBeenCalled();
  });

  it('writes no file that is too large to restore', async () => {
    const body = '猫'.repeat(MAX_BODY_LENGTH);
    const cardCount = Math.ceil(MAX_BACKUP_BYTE_COUNT / Buffer.byteLength(body));
    const { services, store } = await createLoadedCardList(
      Array.from({ length: cardCount }, () => buildCard({ body })),
    );

    const report = await backUpCards(services, store);

    expect(report?.details[0]).toBe(
      'Your cards add up to more than 50 MB, the most a backup can hold.',
    );
    expect(services.files.shareBackupFile).not.toHaveBeenCalled();
  });

  it('reports a failure to write or share the file', async () => {
    const { services, store } = await createLoadedCardList([card]);
    services.files.shareBackupFile.mockRejectedValue(new Error('Disk full'));

    expect(await backUpCards(services, store)).toMatchObject({
      tone: 'error',
      title: "Couldn't back up",
    });
  });
});
