import { z } from 'zod/v3';

import { cardSchema, type Card } from './card';
import { parseJson } from './parseJson';

/** Raise this for any change to the Card fields, and keep reading every earlier version. */
const CARD_SCHEMA_VERSION = 1;

const supportedVersionSchema = z.object({
  schemaVersion: z.literal(CARD_SCHEMA_VERSION).optional(),
});

/** Throws for an invalid card, so that no record is written that could not be read back. */
export function serializeCardRecord(card: Card): string {
  return JSON.stringify({ schemaVersion: CARD_SCHEMA_VERSION, ...cardSchema.parse(card) });
}

/** Returns undefined if the record is corrupt, invalid or from a newer schema version. */
export function parseCardRecord(json: string): Card | undefined {
  const record = parseJson(json);
  if (!supportedVersionSchema.safeParse(record).success) {
    return undefined;
  }
  return cardSchema.safeParse(record).data;
}
