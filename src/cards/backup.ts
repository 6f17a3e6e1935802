import { z } from 'zod/v3';

import { cardSchema, type Card } from './card';
import { decodeUtf8 } from './decodeUtf8';
import { parseJson } from './parseJson';

const BACKUP_FORMAT = 'inktally-backup';

/** Raise this for any change to the file or the Card fields, and keep reading earlier versions. */
const BACKUP_SCHEMA_VERSION = 1;

/** The two fields that every version of the format has. */
const headerSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  schemaVersion: z.number().int().min(1),
});

/** Cards are validated one by one, so that an invalid card does not block the others. */
const contentSchema = z.object({ cards: z.array(z.unknown()) });

export type BackupFailure = 'notUtf8Text' | 'notBackup' | 'damaged' | 'newerVersion';

export type BackupParseResult =
  { cards: Card[]; invalidCardCount: number } | { failure: BackupFailure };

/** Throws for an invalid card, so that no backup is written that could not be restored. */
export function serializeBackup(cards: readonly Card[], exportDate: Date): Uint8Array<ArrayBuffer> {
  const backup = {
    format: BACKUP_FORMAT,
    schemaVersion: BACKUP_SCHEMA_VERSION,
    exportedAt: exportDate.toISOString(),
    cards: cards.map((card) => cardSchema.parse(card)),
  };
  return new TextEncoder().encode(JSON.stringify(backup, null, 2));
}

export function parseBackup(bytes: Uint8Array): BackupParseResult {
  const json = decodeUtf8(bytes);
  if (json === undefined) {
    return { failure: 'notUtf8Text' };
  }

  const backup = parseJson(json);
  const header = headerSchema.safeParse(backup);
  if (!header.success) {
    return { failure: 'notBackup' };
  }
  if (header.data.schemaVersion > BACKUP_SCHEMA_VERSION) {
    return { failure: 'newerVersion' };
  }

  const content = contentSchema.safeParse(backup);
  if (!content.success) {
    return { failure: 'damaged' };
  }
  const cards = content.data.cards.flatMap((entry) => cardSchema.safeParse(entry).data ?? []);
  return { cards, invalidCardCount: content.data.cards.length - cards.length };
}
