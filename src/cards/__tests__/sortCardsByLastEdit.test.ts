import { buildCard } from '@test/factories';

import { sortCardsByLastEdit } from '..';

describe('sortCardsByLastEdit', () => {
  it('puts the newest edit first', () => {
    const olderCard = buildCard({ updatedAt: '2026-12-31T23:59:59.999Z' });
    const newerCard = buildCard({ updatedAt: '2027-01-01T00:00:00.000Z' });

    expect(sortCardsByLastEdit([olderCard, newerCard])).toEqual([newerCard, olderCard]);
  });

  it('orders cards with the same date independently of the input order', () => {
    const cards = [buildCard(), buildCard(), buildCard()];

    expect(sortCardsByLastEdit([...cards].reverse())).toEqual(sortCardsByLastEdit(cards));
  });
});
