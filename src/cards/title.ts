import { z } from 'zod/v3';

import { countGraphemes, truncateGraphemes } from '@/text';

import { MAX_TITLE_LENGTH } from './limits';

function isWithinTitleLimit(title: string): boolean {
  // A cluster has at least one code unit, so most titles need no segmentation at start-up.
  return title.length <= MAX_TITLE_LENGTH || countGraphemes(title) <= MAX_TITLE_LENGTH;
}

export const titleSchema = z
  .string()
  .trim()
  .min(1, 'Enter a title')
  .refine(isWithinTitleLimit, `Use ${MAX_TITLE_LENGTH} characters or fewer`);

/** Shortens `title` as far as needed for the result to stay within MAX_TITLE_LENGTH. */
export function appendTitleSuffix(title: string, suffix: string): string {
  const maxBaseLength = MAX_TITLE_LENGTH - countGraphemes(suffix);
  return truncateGraphemes(title, maxBaseLength).trimEnd() + suffix;
}
