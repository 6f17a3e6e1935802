// Metro does not tree-shake: zod/v3 adds 0.14 MB of bytecode, zod and zod/mini over 0.7 MB.
import { z } from 'zod/v3';

import { lengthTargetSchema } from './lengthTarget';
import { MAX_BODY_LENGTH } from './limits';
import { titleSchema } from './title';

/** An id appears in storage keys and routes, so it is restricted to URL-safe characters. */
const CARD_ID_PATTERN = /^[\w-]{1,64}$/;

/** zod's datetime() compiles a regular expression on every call, which slows down start-up. */
const timestampSchema = z
  .string()
  .regex(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(?:\.\d+)?Z$/)
  .refine((timestamp) => !Number.isNaN(Date.parse(timestamp)));

export const cardSchema = z.object({
  id: z.string().regex(CARD_ID_PATTERN),
  title: titleSchema,
  body: z.string().max(MAX_BODY_LENGTH),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  target: lengthTargetSchema.optional(),
});

export type Card = z.infer<typeof cardSchema>;

export type CardContent = Pick<Card, 'title' | 'body' | 'target'>;

/** Throws if `content` is not valid for a card. */
export function buildNewCard(id: string, content: CardContent, creationDate: Date): Card {
  const timestamp = creationDate.toISOString();
  return cardSchema.parse({ ...content, id, createdAt: timestamp, updatedAt: timestamp });
}
