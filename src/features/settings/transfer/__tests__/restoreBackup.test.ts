import {
  MAX_BACKUP_BYTE_COUNT,
  MAX_BODY_LENGTH,
  serializeBackup,
  sortCardsByLastEdit,
  type Card,
} from '@/cards';
import type { PickedFile } from '@/services';
import { createCardListStore } from '@/store/cardList/createCardListStore';
import { buildCard, buildPickedFile } from '@test/factories';
import { createLoadedCardList } from '@test/fakes/createLoadedCardList';

import { backUpCards, restoreBackup } from '..';

const card = buildCard({ body: 'First draft' });

function buildBackupFile(cards: Card[]): PickedFile {
  return buildPickedFile('backup.json', serializeBackup(cards, new Date()));
}

async function setUpRestore(file: PickedFile | undefined, cards: Card[] = []) {
  const { services, store } = await createLoadedCardList(cards);
  services.files.pickBackupFile.mockResolvedValue(file);
  return { services, store, restore: () => restoreBackup(services, store) };
}

describe('restoreBackup', () => {
  it('restores a backup of 1,000 cards exactly', async () => {
    const cards = Array.from({ length: 1000 }, (_, index) =>
      buildCard({
        title: `Card ${index} 🎉`,
        body: index % 50 === 0 ? '猫'.repeat(MAX_BODY_LENGTH) : ` "${index}"\r\n\tمرحبا \\ 👩‍👩‍👧\n`,
        updatedAt: new Date(Date.UTC(2026, 5, 1, 0, index)).toISOString(),
        ...(index % 3 === 0 && { target: { kind: 'goal', unit: 'letters', amount: index + 1 } }),
      }),
    );
    const source = await createLoadedCardList(cards);
    await backUpCards(source.services, source.store);
    const [fileName = '', bytes = ''] = source.services.files.shareBackupFile.mock.lastCall ?? [];
    const { services, restore } = await setUpRestore(buildPickedFile(fileName, bytes));

    expect(await restore()).toMatchObject({ tone: 'success', title: '1,000 cards restored' });
    expect(sortCardsByLastEdit((await services.cardStore.list()).cards)).toEqual(
      sortCardsByLastEdit(cards),
    );
  });

  it('says what it added, kept twice and skipped', async () => {
    const unchangedCard = buildCard({ title: 'Unchanged' });
    const file = buildBackupFile([card, unchangedCard, buildCard({ title: 'Missing' })]);
    const { restore } = await setUpRestore(file, [{ ...card, body: 'Edited' }, unchangedCard]);

    expect(await restore()).toEqual({
      tone: 'success',
      title: '2 cards restored',
      details: [
        '1 card had changed since the backup, so you now have both versions. Look for “(from backup)” in the title.',
        '1 card was already here.',
        'Nothing was replaced or deleted.',
      ],
    });
  });

  it('keeps both versions of a changed card', async () => {
    const editedCard = { ...card, body: 'Edited' };
    const { services, restore } = await setUpRestore(buildBackupFile([card]), [editedCard]);

    await restore();

    expect((await services.cardStore.list()).cards).toEqual([
      editedCard,
      { ...card, id: expect.any(String), title: 'Essay (from backup)' },
    ]);
  });

  it('adds nothing when repeated', async () => {
    const file = buildBackupFile([card, buildCard({ title: 'Missing' })]);
    const { store, restore } = await setUpRestore(file, [{ ...card, body: 'Edited' }]);
    await restore();

    expect(await restore()).toMatchObject({
      title: 'Nothing new to restore',
      details: ['2 cards were already here.'],
    });
    expect(store.getState().cardsById.size).toBe(3);
  });

  it('restores a card beside its unreadable record', async () => {
    const { services } = await setUpRestore(buildBackupFile([card]));
    services.storage.records.set(`card:${card.id}`, '{');
    const store = createCardListStore(services);
    await store.getState().loadCards();

    await restoreBackup(services, store);

    expect(await services.cardStore.list()).toEqual({
      cards: [{ ...card, id: expect.any(String) }],
      unreadableCardIds: [card.id],
    });
  });

  it('reports a card that could not be saved', async () => {
    const { services, restore } = await setUpRestore(buildBackupFile([card, buildCard()]));
    services.cardStore.save.mockRejectedValueOnce(new Error('Disk full'));

    expect(await restore()).toMatchObject({
      tone: 'warning',
      details: expect.arrayContaining([expect.stringContaining("1 card couldn't be saved.")]),
    });
  });

  it('adds a card that could not be saved on the next attempt', async () => {
    const { services, restore } = await setUpRestore(buildBackupFile([card, buildCard()]));
    services.cardStore.save.mockRejectedValueOnce(new Error('Disk full'));
    await restore();

    expect(await restore()).toMatchObject({ tone: 'success', title: '1 card restored' });
  });

  it('reports an invalid card and restores the others', async () => {
    const json = JSON.stringify({ format: 'inktally-backup', schemaVersion: 1, cards: [{}, card] });
    const { restore } = await setUpRestore(buildPickedFile('backup.json', json));

    expect(await restore()).toMatchObject({
      tone: 'warning',
      title: '1 card restored',
      details: expect.arrayContaining(["1 card in the backup couldn't be read."]),
    });
  });

  it('refuses a file over the size limit without reading it', async () => {
    const file = { ...buildBackupFile([card]), byteCount: MAX_BACKUP_BYTE_COUNT + 1 };
    const { restore } = await setUpRestore(file);

    expect((await restore())?.details).toEqual([
      '“backup.json” is larger than 50 MB, the most a backup can hold.',
    ]);
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  it.each([
    ['Just text', "isn't an Inktally backup"],
    ['{"format":"inktally-backup","schemaVersion":2}', 'was made by a newer version'],
  ])('refuses the content %j by name and cause', async (content, cause) => {
    const { restore } = await setUpRestore(buildPickedFile('notes.json', content));

    expect(await restore()).toMatchObject({
      tone: 'error',
      details: [expect.stringContaining(`“notes.json” ${cause}`)],
    });
  });

  it('reports a file that cannot be read', async () => {
    const readBytes = () => Promise.reject(new Error('Native failure'));
    const { restore } = await setUpRestore({ name: 'backup.json', byteCount: 1, readBytes });

    expect(await restore()).toMatchObject({ tone: 'error', title: "Couldn't restore" });
  });

  it('has nothing to report on cancel', async () => {
    const { restore } = await setUpRestore(undefined);

    expect(await restore()).toBeNull();
  });
});
