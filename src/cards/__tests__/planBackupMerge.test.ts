import { buildCard } from '@test/factories';

import { planBackupMerge, type Card } from '..';

const backupCard = buildCard({ body: 'First draft' });
const IDENTICAL_PLAN = { missingCards: [], conflictCopies: [], identicalCardCount: 1 };

function planMerge(backupCards: Card[], cards: Card[], unreadableCardIds: string[] = []) {
  const cardsById = new Map(cards.map((card) => [card.id, card]));
  return planBackupMerge({ backupCards, cardsById, unreadableCardIds, createId: () => 'new-id' });
}

describe('planBackupMerge', () => {
  it('adds a missing card unchanged', () => {
    expect(planMerge([backupCard], [buildCard()]).missingCards).toEqual([backupCard]);
  });

  it('skips a card that differs only in its edit date', () => {
    const card = { ...backupCard, updatedAt: '2027-01-01T00:00:00.000Z' };

    expect(planMerge([backupCard], [card])).toEqual(IDENTICAL_PLAN);
  });

  it.each<Partial<Card>>([
    { body: 'Second draft' },
    { title: 'Renamed' },
    { target: { kind: 'goal', unit: 'words', amount: 500 } },
  ])('keeps both versions after the change %j', (changes) => {
    expect(planMerge([backupCard], [{ ...backupCard, ...changes }]).conflictCopies).toEqual([
      { ...backupCard, id: 'new-id', title: 'Essay (from backup)' },
    ]);
  });

  it('recognizes the conflict copy from an earlier restore', () => {
    const editedCard = { ...backupCard, body: 'Second draft' };
    const { conflictCopies } = planMerge([backupCard], [editedCard]);

    expect(planMerge([backupCard], [editedCard, ...conflictCopies])).toEqual(IDENTICAL_PLAN);
  });

  it('does not reuse the id of an unreadable record', () => {
    expect(planMerge([backupCard], [], [backupCard.id]).missingCards).toEqual([
      { ...backupCard, id: 'new-id' },
    ]);
  });

  it('recognizes a card restored earlier beside its unreadable record', () => {
    const { missingCards } = planMerge([backupCard], [], [backupCard.id]);

    expect(planMerge([backupCard], missingCards, [backupCard.id])).toEqual(IDENTICAL_PLAN);
  });

  it('restores a card whose content equals that of another card in the backup', () => {
    const otherCard = { ...backupCard, id: 'other-id' };

    expect(planMerge([backupCard, otherCard], [otherCard]).missingCards).toEqual([backupCard]);
  });

  it('keeps both of two backup cards that share an id', () => {
    const otherCard = { ...backupCard, body: 'Other text' };

    expect(planMerge([backupCard, otherCard], []).missingCards).toEqual([
      backupCard,
      { ...otherCard, id: 'new-id' },
    ]);
  });
});
