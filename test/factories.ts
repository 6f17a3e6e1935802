import { randomUUID } from 'node:crypto';

import type { Card } from '@/cards';
import type { PickedFile } from '@/services';

export function buildCard(overrides: Partial<Card> = {}): Card {
  return {
    id: randomUUID(),
    title: 'Essay',
    body: '',
    createdAt: '2026-01-05T09:00:00.000Z',
    updatedAt: '2026-01-05T09:00:00.000Z',
    ...overrides,
  };
}

/** String content is encoded as UTF-8. */
export function buildPickedFile(name: string, content: string | Uint8Array): PickedFile {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return { name, byteCount: bytes.length, readBytes: jest.fn(async () => bytes) };
}
