import type { Card } from './card';

function compareDescending(first: string, second: string): number {
  if (first === second) {
    return 0;
  }
  return first < second ? 1 : -1;
}

/** Newest first. Ties are ordered by id, so the order does not depend on the storage order. */
export function sortCardsByLastEdit(cards: Iterable<Card>): Card[] {
  return Array.from(cards).sort(
    (first, second) =>
      compareDescending(first.updatedAt, second.updatedAt) ||
      compareDescending(first.id, second.id),
  );
}
